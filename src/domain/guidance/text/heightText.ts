import {formatCount, formatInteger} from '@/domain/format/numbers';

/** Returns "↑ 12", "↓ 3" or "Level". A positive heightDifference is above the player. */
export function formatHeightDifference(heightDifference: number): string {
  if (heightDifference === 0) {
    return 'Level';
  }
  const arrow = heightDifference > 0 ? '↑' : '↓';
  return `${arrow} ${formatInteger(Math.abs(heightDifference))}`;
}

/** Returns "46 blocks below you" or "on your level". */
export function describeHeightDifference(heightDifference: number): string {
  if (heightDifference === 0) {
    return 'on your level';
  }
  const side = heightDifference > 0 ? 'above' : 'below';
  return `${formatCount(Math.abs(heightDifference), 'block')} ${side} you`;
}

/** Returns "Home is 5 blocks away, on your level". */
export function formatArrivalMessage(
  targetName: string,
  distance: number,
  heightDifference: number,
): string {
  const distanceText =
    distance === 0 ? 'right here' : `${formatCount(distance, 'block')} away`;
  return `${targetName} is ${distanceText}, ${describeHeightDifference(heightDifference)}`;
}
