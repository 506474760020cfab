import type {Dimension} from '@/models/dimension';
import type {Location} from '@/models/location';
import type {PlayerPose} from '@/models/playerPosition';

import {type Cluster, clusterLocations} from './clusterLocations';
import {listRoutePoints, type RouteLeg} from './routeLeg';
import type {Viewport} from './viewport';

/** Everything that the map shows in one dimension. */
export interface MapContent {
  dimension: Dimension;
  locations: Location[];
  selectedLocation: Location | null;
  player: PlayerPose | null;
  routeLegs: RouteLeg[];
}

/** A location at either end of a route leg keeps its own marker, and precedes the clusters. */
export function clusterContent(
  {locations, routeLegs}: MapContent,
  viewport: Viewport,
): Cluster[] {
  if (routeLegs.length === 0) {
    return clusterLocations(locations, viewport);
  }
  const waypoints = new Set(
    listRoutePoints(routeLegs).flatMap(
      point =>
        locations.find(
          ({x, y, z}) => x === point.x && y === point.y && z === point.z,
        ) ?? [],
    ),
  );
  const otherLocations = locations.filter(location => !waypoints.has(location));
  return [
    ...[...waypoints].flatMap(waypoint =>
      clusterLocations([waypoint], viewport),
    ),
    ...clusterLocations(otherLocations, viewport),
  ];
}
