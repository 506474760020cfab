import {formatInteger} from '@/domain/format/numbers';
import type {HorizontalPoint} from '@/models/coordinates';

import {normalizeSignedDegrees} from '../angles';
import {getCompassDirection} from '../compassDirections';

export const MAX_STRAIGHT_DEG = 15;
const MAX_TURN_DEG = 135;

/** Returns "Straight ahead", "Turn right 45°" or "Turn around". A positive turnDeg is right. */
export function formatTurnCue(
  turnDeg: number,
  formatAngle = (angleDeg: number) => `${angleDeg}°`,
): string {
  const angleDeg = Math.round(Math.abs(turnDeg));
  if (angleDeg <= MAX_STRAIGHT_DEG) {
    return 'Straight ahead';
  }
  if (angleDeg > MAX_TURN_DEG) {
    return 'Turn around';
  }
  return `Turn ${turnDeg > 0 ? 'right' : 'left'} ${formatAngle(angleDeg)}`;
}

/** Formats yawDeg as F3 shows it, in (-180, 180] with one decimal: "−143.1". */
export function formatYaw(yawDeg: number): string {
  // Rounding first keeps the result from being "−0.0" or "−180.0".
  const roundedDeg = Math.round(yawDeg * 10) / 10;
  return normalizeSignedDegrees(roundedDeg).toFixed(1).replace('-', '−');
}

/** Returns "NW 116.9°" or "S 0°". */
export function formatFacing(yawDeg: number): string {
  const yawText = formatYaw(yawDeg).replace(/\.0$/, '');
  return `${getCompassDirection(yawDeg).abbreviation} ${yawText}°`;
}

/** Returns "Northeast". */
export function formatDirectionName(yawDeg: number): string {
  const {name} = getCompassDirection(yawDeg);
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Returns "X down 76 · Z down 232", without an axis that needs no change. */
export function formatAxisChanges(
  origin: HorizontalPoint,
  destination: HorizontalPoint,
): string {
  return [
    {label: 'X', delta: destination.x - origin.x},
    {label: 'Z', delta: destination.z - origin.z},
  ]
    .filter(({delta}) => delta !== 0)
    .map(
      ({label, delta}) =>
        `${label} ${delta > 0 ? 'up' : 'down'} ${formatInteger(Math.abs(delta))}`,
    )
    .join(' · ');
}
