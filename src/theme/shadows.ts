/** Style objects, because styled-components converts `box-shadow` to properties that Android ignores. */
export const SHADOWS = {
  card: {boxShadow: '0 2px 8px rgba(0, 0, 0, 0.14)'},
  button: {boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)'},
  sheet: {boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.12)'},
};
