import type {WorldPoint} from '@/models/coordinates';

/** Overworld blocks per Nether block. */
export const NETHER_SCALE = 8;

/** Converts a Nether point to the Overworld, and an Overworld point to the Nether. Y is unscaled. */
export function convertThroughPortal({
  x,
  y,
  z,
  dimension,
}: WorldPoint): WorldPoint {
  if (dimension === 'end') {
    throw new RangeError(
      "dimension must be 'overworld' or 'nether', received 'end'",
    );
  }
  if (dimension === 'nether') {
    return {
      x: x * NETHER_SCALE,
      y,
      z: z * NETHER_SCALE,
      dimension: 'overworld',
    };
  }
  return {
    x: Math.floor(x / NETHER_SCALE),
    y,
    z: Math.floor(z / NETHER_SCALE),
    dimension: 'nether',
  };
}
