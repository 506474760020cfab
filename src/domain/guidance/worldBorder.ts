import {MAX_HORIZONTAL_COORDINATE} from '@/models/coordinates';

/** Returns the nearest whole coordinate within the world border. Never returns -0. */
export function clampToWorldBorder(coordinate: number): number {
  const clamped = Math.min(
    MAX_HORIZONTAL_COORDINATE,
    Math.max(-MAX_HORIZONTAL_COORDINATE, coordinate),
  );
  return Math.round(clamped) + 0; // -0 + 0 is +0.
}
