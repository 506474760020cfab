// Regular expression sources. A number must be delimited on both sides, because
// the digits beside a misread glyph ("1O2", "~169") are a different number.

export const NUMBER_START = String.raw`(?<=^|[\s([{<"“*\x60]|\D[:：,]|[A-Za-z]=)`;
export const NUMBER_END = String.raw`(?=[.,;]?(?:$|[\s)\]}>"”*\x60]))`;
/** Also rejects a further number on the line, which may be the rest of a split one ("-34 1"). */
export const LAST_NUMBER_END = String.raw`${NUMBER_END}(?! -?\d)`;

export const INTEGER = String.raw`-?\d+`;
export const DECIMAL = String.raw`-?\d+(?:\.\d+)?`;
