import {convertThroughPortal} from '@/domain/guidance/netherScale';
import type {HorizontalPoint, WorldPoint} from '@/models/coordinates';
import type {Dimension} from '@/models/dimension';

import {fitViewport} from './fitViewport';
import {listRoutePoints, type RouteLeg} from './routeLeg';
import type {ScreenSize, Viewport} from './viewport';

const INITIAL_SPAN_BLOCKS = 1024;
const MIN_ROUTE_SPAN_BLOCKS = 128;
const WORLD_CENTER: HorizontalPoint = {x: 0, z: 0};

interface MapSubject {
  dimension: Dimension;
  position: WorldPoint | null;
  /** The legs in `dimension`. */
  routeLegs: RouteLeg[];
}

function getCenter({dimension, position}: MapSubject): HorizontalPoint {
  if (position?.dimension === dimension) {
    return position;
  }
  if (
    position === null ||
    position.dimension === 'end' ||
    dimension === 'end'
  ) {
    return WORLD_CENTER;
  }
  return convertThroughPortal(position);
}

/** Frames the route, or centers on the player, the player's portal equivalent or the world center. */
export function getInitialViewport(
  size: ScreenSize,
  subject: MapSubject,
): Viewport {
  const [firstPoint, ...otherPoints] = listRoutePoints(subject.routeLegs);
  if (firstPoint) {
    return fitViewport(
      size,
      [firstPoint, ...otherPoints],
      MIN_ROUTE_SPAN_BLOCKS,
    );
  }
  const {x, z} = getCenter(subject);
  return {
    x,
    z,
    span: INITIAL_SPAN_BLOCKS,
    width: size.width,
    height: size.height,
  };
}
