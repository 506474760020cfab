import type {WorldPoint} from '@/models/coordinates';
import type {PortalPair} from '@/models/portalLink';
import type {Edition} from '@/models/world';

import {calculateDistance} from './distance';
import {convertThroughPortal} from './netherScale';
import {getPortalAlignment} from './portalAlignment';
import {OPPOSITE_SIDES, type PortalSide, type Shortcut} from './portalSearch';
import type {
  PortalStep,
  Route,
  RouteRequest,
  RouteStep,
  TravelStep,
  Waypoint,
} from './route';
import {clampToWorldBorder} from './worldBorder';

export const DIRECT_ROUTE_ID = 'direct';
const ROUTE_ID_SEPARATOR = '>';
const NEW_PORTAL = {id: 'new-portal', name: 'the portal site'};

export function buildTravelStep(
  origin: WorldPoint,
  destination: Waypoint,
): TravelStep {
  const distance = calculateDistance(origin, destination);
  return {kind: 'travel', origin, destination, distance};
}

export function buildPortalStep(
  pair: PortalPair,
  entrySide: PortalSide,
  edition: Edition,
): PortalStep {
  return {
    kind: 'portal',
    entry: pair[entrySide],
    exit: pair[OPPOSITE_SIDES[entrySide]],
    linkStatus: getPortalAlignment(pair, edition),
  };
}

/** Returns the step through a portal built at the converted coordinates of target. */
export function buildUnlinkedPortalStep(target: WorldPoint): PortalStep {
  const site = convertThroughPortal(target);
  const entry = {
    ...NEW_PORTAL,
    ...site,
    x: clampToWorldBorder(site.x),
    z: clampToWorldBorder(site.z),
  };
  const exit = {...NEW_PORTAL, ...convertThroughPortal(entry)};
  return {kind: 'portal', entry, exit, linkStatus: 'unlinked'};
}

/** Connects the player, portalSteps and the target with travel steps. */
export function buildRoute(
  {player, target}: RouteRequest,
  portalSteps: PortalStep[],
): Route {
  const steps: RouteStep[] = [];
  let origin = player;
  for (const portalStep of portalSteps) {
    steps.push(buildTravelStep(origin, portalStep.entry), portalStep);
    origin = portalStep.exit;
  }
  steps.push(buildTravelStep(origin, target));

  const entryIds = portalSteps.map(step => step.entry.id);
  return {
    id: entryIds.join(ROUTE_ID_SEPARATOR) || DIRECT_ROUTE_ID,
    totalDistance: sumStepDistances(steps),
    steps,
  };
}

/**
 * Rebuilds a selectable route, which connects two Overworld points. Returns null
 * in another dimension, and when one of its portals is no longer linked.
 */
export function buildRouteFromId(
  request: Required<RouteRequest>,
  routeId: string,
): Route | null {
  const {player, target, portalPairs} = request;
  if (player.dimension !== 'overworld' || target.dimension !== 'overworld') {
    return null;
  }
  if (routeId === DIRECT_ROUTE_ID) {
    return buildRoute(request, []);
  }
  const [entryId, exitId] = routeId.split(ROUTE_ID_SEPARATOR);
  const entryPair = portalPairs.find(pair => pair.overworld.id === entryId);
  const exitPair = portalPairs.find(pair => pair.nether.id === exitId);
  return entryPair && exitPair
    ? buildShortcutRoute(request, {entryPair, exitPair})
    : null;
}

export function buildShortcutRoute(
  request: Required<RouteRequest>,
  {entryPair, exitPair}: Shortcut,
): Route {
  return buildRoute(request, [
    buildPortalStep(entryPair, 'overworld', request.edition),
    buildPortalStep(exitPair, 'nether', request.edition),
  ]);
}

export function sumStepDistances(steps: RouteStep[]): number {
  return steps.reduce(
    (sum, step) => (step.kind === 'travel' ? sum + step.distance : sum),
    0,
  );
}
