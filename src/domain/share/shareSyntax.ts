export const FIELD_SEPARATOR = '·';
export const TAG_PREFIX = '#';

/** A field carries its label only where its position alone would be ambiguous. */
export const NAME_LABEL = 'Name:';
export const BIOME_LABEL = 'Biome:';
export const NOTES_LABEL = 'Notes:';

export const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;

/** Matches " — X Y Z (Dimension)", with any dash that a messaging app substitutes. */
export const POSITION_PATTERN =
  /\s[—–-]\s+([-−–]?\d\S*)\s+([-−–]?\d\S*)\s+([-−–]?\d\S*)\s+\(([^()]+)\)/;

/**
 * Matches the sender of a copied chat message: "[9:41 PM] Alex: ",
 * "1/9/27, 21:41 - Alex: ", "<Alex> " or the quote marker "> ".
 */
export const CHAT_SENDER_PATTERN =
  /^(?:\[[^\]]{0,20}\d:\d\d[^\]]{0,20}\] [^:—]+:|[\d/.]{6,10},? \d+:\d\d[^-]{0,4}- [^:—]+:|<\w{3,16}>|>) /;
