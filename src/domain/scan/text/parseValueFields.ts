import type {ParsedPosition} from './parsedPosition';

export const UNKNOWN_Y = '~';

/** The game writes no leading zeros, unlike dates and digit groups. */
const PLAIN_NUMBER = /^-?(?:0|[1-9]\d*)(?:\.\d+)?$/;
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/;
const POINT_GROUPED_INTEGER = /^-?[1-9]\d{0,2}\.\d{3}$/;

export function hasThousandsSeparator(field: string): boolean {
  return GROUPED_NUMBER.test(field);
}

function hasDecimalComma(field: string): boolean {
  return field.includes(',') && !hasThousandsSeparator(field);
}

/** Returns what replaces the commas in the fields, or null when their role is ambiguous. */
function getCommaReplacement(x: string, y: string, z: string): string | null {
  if ([x, y, z].some(hasDecimalComma)) {
    return x.includes(',') && z.includes(',') ? '.' : null;
  }
  return y.includes(',') ? null : '';
}

/** Parses three fields whose commas are all decimal separators or all thousands separators. */
export function parseValueFields(fields: string[]): ParsedPosition | null {
  const [xField = '', yField = '', zField = ''] = fields;
  const commaReplacement = getCommaReplacement(xField, yField, zField);
  if (fields.length !== 3 || commaReplacement === null) {
    return null;
  }
  const [x = '', y = '', z = ''] = fields.map(field =>
    field.replace(/,/g, commaReplacement),
  );
  const hasY = y !== UNKNOWN_Y;
  const isValid = (hasY ? [x, y, z] : [x, z]).every(value =>
    PLAIN_NUMBER.test(value),
  );
  // Text without Y comes from a map, where "1.234" is 1234 in many locales.
  const isAmbiguous =
    !hasY && [x, z].some(value => POINT_GROUPED_INTEGER.test(value));
  return isValid && !isAmbiguous
    ? {x: Number(x), y: hasY ? Number(y) : null, z: Number(z)}
    : null;
}
