import type {PortalPair} from '@/models/portalLink';

import {
  buildPortalStep,
  buildRoute,
  buildShortcutRoute,
  buildUnlinkedPortalStep,
  DIRECT_ROUTE_ID,
} from './buildRoute';
import {getPortalAlignment} from './portalAlignment';
import {
  findShortestCrossing,
  findShortestShortcut,
  listPortalExits,
  type PortalSide,
} from './portalSearch';
import type {Route, RouteRequest} from './route';

/** A Nether shortcut is preselected when it is at least 25% shorter than the direct route. */
const MAX_SHORTCUT_DISTANCE_RATIO = 0.75;

export function isRouteAligned(route: Route): boolean {
  return route.steps.every(
    step => step.kind === 'travel' || step.linkStatus === 'aligned',
  );
}

function hasRequiredSaving(shortcut: Route, directRoute: Route): boolean {
  return (
    shortcut.totalDistance <=
    directRoute.totalDistance * MAX_SHORTCUT_DISTANCE_RATIO
  );
}

function isPreferredShortcut(shortcut: Route, directRoute: Route): boolean {
  return isRouteAligned(shortcut) && hasRequiredSaving(shortcut, directRoute);
}

function planShortcut(
  request: Required<RouteRequest>,
  portalPairs: PortalPair[],
): Route | null {
  const {player, target} = request;
  const shortcut = findShortestShortcut(player, target, portalPairs);
  return shortcut && buildShortcutRoute(request, shortcut);
}

function planOverworldRoutes(request: Required<RouteRequest>): Route[] {
  const directRoute = buildRoute(request, []);
  const shortcut = planShortcut(request, request.portalPairs);
  if (!shortcut) {
    return [directRoute];
  }
  if (isRouteAligned(shortcut) || !hasRequiredSaving(shortcut, directRoute)) {
    return [directRoute, shortcut];
  }
  // A misaligned pair is never preselected, so it must not displace a usable shortcut.
  const alignedPairs = request.portalPairs.filter(
    pair => getPortalAlignment(pair, request.edition) === 'aligned',
  );
  const alignedShortcut = planShortcut(request, alignedPairs);
  return alignedShortcut && isPreferredShortcut(alignedShortcut, directRoute)
    ? [directRoute, shortcut, alignedShortcut]
    : [directRoute, shortcut];
}

function planCrossDimensionRoute(
  request: Required<RouteRequest>,
  entrySide: PortalSide,
): Route {
  const {player, target, portalPairs, edition} = request;
  const exits = listPortalExits(player, entrySide, portalPairs);
  const crossing = findShortestCrossing(exits, target);
  return buildRoute(request, [
    crossing
      ? buildPortalStep(crossing.pair, entrySide, edition)
      : buildUnlinkedPortalStep(target),
  ]);
}

/** Returns the routes to the target, shortest first. There is no route into or out of the End. */
export function planRoutes({
  player,
  target,
  portalPairs,
  edition = 'java',
}: RouteRequest): Route[] {
  const request = {player, target, portalPairs, edition};
  if (player.dimension === 'overworld' && target.dimension === 'overworld') {
    return planOverworldRoutes(request).sort(
      (first, second) => first.totalDistance - second.totalDistance,
    );
  }
  if (player.dimension === target.dimension) {
    return [buildRoute(request, [])];
  }
  if (player.dimension === 'end' || target.dimension === 'end') {
    return [];
  }
  return [planCrossDimensionRoute(request, player.dimension)];
}

/** Returns the route to preselect from the result of planRoutes. */
export function selectDefaultRoute(routes: Route[]): Route | null {
  const directRoute = routes.find(route => route.id === DIRECT_ROUTE_ID);
  if (!directRoute) {
    return routes[0] ?? null;
  }
  return (
    routes.find(route => isPreferredShortcut(route, directRoute)) ?? directRoute
  );
}
