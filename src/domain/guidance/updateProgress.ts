import type {WorldPoint} from '@/models/coordinates';

import {buildRouteFromId, buildTravelStep, DIRECT_ROUTE_ID} from './buildRoute';
import {calculateSegmentDistance} from './distance';
import {isRouteAligned, planRoutes, selectDefaultRoute} from './planRoutes';
import type {Route, RouteRequest} from './route';
import {
  getRemainingDistance,
  listLegs,
  type RouteLeg,
  type RouteProgress,
} from './routeProgress';

/** Routes are planned again when the player is this many blocks from the current leg. */
const MAX_DEVIATION = 32;
/** A route replaces the current one only when it saves both this fraction and this many blocks. */
const MIN_REROUTE_SAVING_RATIO = 0.1;
const MIN_REROUTE_SAVING = 24;

type RoutePosition = Pick<RouteProgress, 'route' | 'leg'>;

function calculateDeviation(leg: RouteLeg, player: WorldPoint): number {
  return leg.destination.dimension === player.dimension
    ? calculateSegmentDistance(player, leg.origin, leg.destination)
    : Infinity;
}

function startRoute(route: Route | null): RoutePosition | null {
  const leg = route && listLegs(route)[0];
  return leg ? {route, leg} : null;
}

/** Finds the leg of a player who left the current one. Null when no leg is in the player's dimension. */
function continueRoute(
  {route, leg}: RoutePosition,
  player: WorldPoint,
): RoutePosition | null {
  const nearestLeg = listLegs(route).reduce((nearest, candidate) =>
    calculateDeviation(candidate, player) < calculateDeviation(nearest, player)
      ? candidate
      : nearest,
  );
  if (nearestLeg.destination.dimension !== player.dimension) {
    return null;
  }
  const hasChangedLeg =
    leg.destination.dimension !== player.dimension ||
    calculateDeviation(nearestLeg, player) <= MAX_DEVIATION;
  return {route, leg: hasChangedLeg ? nearestLeg : leg};
}

function shouldReroute(
  candidate: Route,
  {route, leg}: RoutePosition,
  player: WorldPoint,
): boolean {
  // A shortcut that avoided a misaligned pair must not switch to it halfway.
  if (leg.stepIndex > 0 && !isRouteAligned(candidate)) {
    return false;
  }
  const remainingDistance = getRemainingDistance(route, leg.stepIndex, player);
  return (
    remainingDistance - candidate.totalDistance >=
    Math.max(MIN_REROUTE_SAVING, remainingDistance * MIN_REROUTE_SAVING_RATIO)
  );
}

function chooseRoute(
  routes: Route[],
  current: RoutePosition | null,
  request: Required<RouteRequest>,
  selectedRouteId: string | null,
): RoutePosition | null {
  if (current?.route.id === selectedRouteId) {
    return current;
  }
  const selectedRoute =
    selectedRouteId === null
      ? null
      : buildRouteFromId(request, selectedRouteId);
  if (selectedRoute) {
    return startRoute(selectedRoute);
  }
  const defaultRoute = selectDefaultRoute(routes);
  if (
    current &&
    defaultRoute &&
    !shouldReroute(defaultRoute, current, request.player)
  ) {
    return current;
  }
  return startRoute(defaultRoute);
}

function listAlternatives(
  {route, leg}: RoutePosition,
  routes: Route[],
): Route[] {
  if (leg.stepIndex > 0) {
    return [];
  }
  // A retained route replaces the newly planned portal routes, which are about as long.
  return routes.some(({id}) => id === route.id)
    ? routes.filter(({id}) => id !== route.id)
    : routes.filter(({id}) => id === DIRECT_ROUTE_ID);
}

/**
 * Returns the progress at request.player. Planning searches all portal pairs,
 * so `previous` is returned unchanged while the player is on its leg.
 */
export function updateProgress(
  previous: RouteProgress | null,
  request: Required<RouteRequest>,
  selectedRouteId: string | null,
): RouteProgress | null {
  const {player} = request;
  if (previous && calculateDeviation(previous.leg, player) <= MAX_DEVIATION) {
    return previous;
  }
  const routes = planRoutes(request);
  const current = previous && continueRoute(previous, player);
  const chosen = chooseRoute(routes, current, request, selectedRouteId);
  return (
    chosen && {
      route: chosen.route,
      leg: {...chosen.leg, ...buildTravelStep(player, chosen.leg.destination)},
      alternatives: listAlternatives(chosen, routes),
    }
  );
}
