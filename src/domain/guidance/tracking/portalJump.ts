import type {CoordinateReading} from '@/models/coordinateReading';
import type {HorizontalPoint, WorldPoint} from '@/models/coordinates';
import type {Dimension} from '@/models/dimension';
import type {PortalPair} from '@/models/portalLink';

import {calculateDistance} from '../distance';
import {convertThroughPortal, NETHER_SCALE} from '../netherScale';
import {OPPOSITE_SIDES} from '../portalSearch';

/** The most blocks between the two ends of a jump and the two portals, combined. */
const MAX_LINKED_OFFSET = 48;
/** In Nether blocks. The game finds or creates the exit within 16 blocks on each axis. */
const MAX_SCALED_OFFSET = 24;
/** A portal explains a jump only when the unexplained offset is small relative to the jump. */
const MAX_OFFSET_RATIO = 0.3;
/** Nearer the origin, a player often travels to about the converted coordinates without a portal. */
const MIN_UNOBSERVED_JUMP_DISTANCE = 500;
/** Every End portal leads to this platform. */
const END_PLATFORM = {x: 100, y: 49, z: 0};
const END_PLATFORM_RADIUS = 4;
/** End gateways are on a circle around the origin, and teleport within the End. */
const END_GATEWAY_CIRCLE_RADIUS = 96;
const MAX_END_GATEWAY_OFFSET = 16;
/** Beyond the range of an ender pearl. A misread changes only one axis. */
const MIN_RESPAWN_AXIS_DISTANCE = 64;

function isExplainedJump(
  jumpDistance: number,
  offset: number,
  maxOffset: number,
): boolean {
  return offset < Math.min(maxOffset, jumpDistance * MAX_OFFSET_RATIO);
}

/** Whether origin and destination are at the two ends of a linked pair. */
export function isLinkedPortalJump(
  origin: WorldPoint,
  destination: HorizontalPoint,
  portalPairs: PortalPair[],
): boolean {
  const entrySide = origin.dimension;
  if (entrySide === 'end') {
    return false;
  }
  const jumpDistance = calculateDistance(origin, destination);
  return portalPairs.some(pair => {
    const offset =
      calculateDistance(origin, pair[entrySide]) +
      calculateDistance(destination, pair[OPPOSITE_SIDES[entrySide]]);
    return isExplainedJump(jumpDistance, offset, MAX_LINKED_OFFSET);
  });
}

/** Whether destination is origin ÷ 8 from the Overworld, or origin × 8 from the Nether. */
function isScaledJump(
  origin: WorldPoint,
  destination: HorizontalPoint,
): boolean {
  const scale = origin.dimension === 'nether' ? NETHER_SCALE : 1;
  return isExplainedJump(
    calculateDistance(origin, destination),
    calculateDistance(convertThroughPortal(origin), destination),
    MAX_SCALED_OFFSET * scale,
  );
}

/** Whether a jump from origin implies a portal even though the player's path was not observed. */
export function isPortalJumpUnambiguous(origin: WorldPoint): boolean {
  return (
    origin.dimension !== 'end' &&
    calculateDistance(origin, convertThroughPortal(origin)) >=
      MIN_UNOBSERVED_JUMP_DISTANCE
  );
}

function isOnEndPlatform(reading: CoordinateReading): boolean {
  return (
    reading.y !== null &&
    Math.abs(reading.y - END_PLATFORM.y) <= 1 &&
    calculateDistance(reading, END_PLATFORM) <= END_PLATFORM_RADIUS
  );
}

function isNearEndGateway({x, z}: HorizontalPoint): boolean {
  return (
    Math.abs(Math.hypot(x, z) - END_GATEWAY_CIRCLE_RADIUS) <=
    MAX_END_GATEWAY_OFFSET
  );
}

/** Whether a teleport is a return to the spawn point, after a death or through the End's exit portal. */
export function isRespawnJump(
  origin: WorldPoint,
  destination: HorizontalPoint,
): boolean {
  const isGatewayJump =
    origin.dimension === 'end' && [origin, destination].some(isNearEndGateway);
  const axisDistance = Math.min(
    Math.abs(destination.x - origin.x),
    Math.abs(destination.z - origin.z),
  );
  return !isGatewayJump && axisDistance >= MIN_RESPAWN_AXIS_DISTANCE;
}

/** Returns the dimension after a jump that a portal explains, else null. */
export function inferPortalDimension(
  origin: WorldPoint,
  destination: CoordinateReading,
  portalPairs: PortalPair[],
): Dimension | null {
  if (origin.dimension === 'end') {
    return null;
  }
  if (
    isLinkedPortalJump(origin, destination, portalPairs) ||
    isScaledJump(origin, destination)
  ) {
    return OPPOSITE_SIDES[origin.dimension];
  }
  const isEndPortalJump =
    isOnEndPlatform(destination) &&
    calculateDistance(origin, destination) >= MIN_UNOBSERVED_JUMP_DISTANCE;
  return isEndPortalJump ? 'end' : null;
}
