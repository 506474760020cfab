import type {WorldPoint} from '@/models/coordinates';

import {convertToScreen, type ScreenPoint, type Viewport} from './viewport';

/** A straight part of a route. Both ends are in one dimension. */
export interface RouteLeg {
  start: WorldPoint;
  end: WorldPoint;
}

export function listRoutePoints(legs: RouteLeg[]): WorldPoint[] {
  return legs.flatMap(leg => [leg.start, leg.end]);
}

/**
 * Projects the part of leg that is nearest to the screen. An entire leg can be
 * billions of points long, and 32-bit floats would then displace the line.
 */
export function clipRouteLeg(
  viewport: Viewport,
  leg: RouteLeg,
): [ScreenPoint, ScreenPoint] {
  'worklet';
  const start = convertToScreen(viewport, leg.start);
  const end = convertToScreen(viewport, leg.end);
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  if (length === 0) {
    return [start, end];
  }
  const unitX = (end.x - start.x) / length;
  const unitY = (end.y - start.y) / length;
  const centerOffset =
    (viewport.width / 2 - start.x) * unitX +
    (viewport.height / 2 - start.y) * unitY;
  const diagonal = Math.hypot(viewport.width, viewport.height);

  function getPointAt(offset: number): ScreenPoint {
    const distance = Math.min(length, Math.max(0, offset));
    return {x: start.x + unitX * distance, y: start.y + unitY * distance};
  }

  return [
    getPointAt(centerOffset - diagonal),
    getPointAt(centerOffset + diagonal),
  ];
}
