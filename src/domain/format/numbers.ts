import type {Coordinates} from '@/models/coordinates';

/** Formats a coordinate for display: typographic minus, no thousands separator. */
export function formatCoordinate(value: number): string {
  return String(value).replace('-', '−');
}

/** Returns "120 64 −340". */
export function formatCoordinates({x, y, z}: Coordinates): string {
  return [x, y, z].map(formatCoordinate).join(' ');
}

/** Adds an en space between the values, for coordinates on a line of their own. */
export function formatSpacedCoordinates(coordinates: Coordinates): string {
  return formatCoordinates(coordinates).replaceAll(' ', ' \u2002');
}

/** Rounds a non-negative value and groups its thousands: "3,790". */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 location" or "3,790 blocks". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${Math.round(count) === 1 ? '' : 's'}`;
}
