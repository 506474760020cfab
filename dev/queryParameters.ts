/** The options that the preview was opened with. */
export const queryParameters = new URLSearchParams(location.search);

// Options apply once, so that a reload keeps the data instead of resetting it again.
history.replaceState(null, '', location.pathname);
