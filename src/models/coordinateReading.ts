import type {Dimension} from './dimension';

/** Values parsed from game text. A field that the text lacks is null. */
export interface CoordinateReading {
  x: number;
  y: number | null;
  z: number;
  facingDeg: number | null;
  dimension: Dimension | null;
  biome: string | null;
}
