import type {Dimension} from '@/models/dimension';

/** Values as written: neither rounded nor range-checked. */
export interface ParsedPosition {
  x: number;
  y: number | null;
  z: number;
  // Set only by formats that write these beside the coordinates.
  yawDeg?: number;
  dimension?: Dimension | null;
  biome?: string;
}

/**
 * Null when the format is absent. `corrupt` when it is present but its values
 * are misread, in which case no other numbers in the text may replace them.
 */
export type PositionResult = ParsedPosition | 'corrupt' | null;

/** Accepts a decimal point or comma, with the spaces that recognizers insert around it. */
export function parseDecimal(numberText: string): number {
  return Number(numberText.replace(/ ?[.,] ?/, '.'));
}

/** Converts a match whose first three groups are X, Y and Z. Y's group may be unmatched. */
export function convertMatchToPosition(
  match: RegExpMatchArray | null,
): ParsedPosition | null {
  if (match === null) {
    return null;
  }
  const [, x = '', y, z = ''] = match;
  return {
    x: parseDecimal(x),
    y: y === undefined ? null : parseDecimal(y),
    z: parseDecimal(z),
  };
}

/** F3 rounds to three decimals, so 121.000 can lie in block 120. */
export function isValueInBlock(
  value: number,
  blockCoordinate: number,
): boolean {
  return value >= blockCoordinate && value <= blockCoordinate + 1;
}
