// Patterns that Import shares with the coordinate parser.

/** "1/9/27" and "2027/01/09" have the form of a slash-separated triple. */
export const DATE_PATTERN =
  /^(?:[0-3]?\d\/[0-3]?\d\/(?:20)?\d\d|20\d\d\/[01]?\d\/[0-3]?\d)$/;

/** A heading such as "X Z Y", under which unlabelled values are in that order. */
export const XZY_HEADING_PATTERN = /\bx\W{0,9}z\W{0,9}y\b/i;
