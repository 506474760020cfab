import {convertYawToHeading} from './angles';

export const NORTH_YAW_DEG = 180;

/** Clockwise from north. */
export const COMPASS_DIRECTIONS = [
  {abbreviation: 'N', name: 'north', yawDeg: NORTH_YAW_DEG},
  {abbreviation: 'NE', name: 'northeast', yawDeg: 225},
  {abbreviation: 'E', name: 'east', yawDeg: 270},
  {abbreviation: 'SE', name: 'southeast', yawDeg: 315},
  {abbreviation: 'S', name: 'south', yawDeg: 0},
  {abbreviation: 'SW', name: 'southwest', yawDeg: 45},
  {abbreviation: 'W', name: 'west', yawDeg: 90},
  {abbreviation: 'NW', name: 'northwest', yawDeg: 135},
] as const;

type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** Returns the compass direction nearest to yawDeg. */
export function getCompassDirection(yawDeg: number): CompassDirection {
  const index = Math.round(convertYawToHeading(yawDeg) / 45);
  // Index 8 is a heading just below 360, which wraps to north.
  return COMPASS_DIRECTIONS[index] ?? COMPASS_DIRECTIONS[0];
}
