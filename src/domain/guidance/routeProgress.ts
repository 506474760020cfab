import type {WorldPoint} from '@/models/coordinates';

import {buildTravelStep, sumStepDistances} from './buildRoute';
import {calculateDistance} from './distance';
import type {PortalStep, Route, RouteStep, TravelStep} from './route';

/** Within this many blocks a portal is in sight, whatever the arrival radius. */
export const PORTAL_RADIUS = 8;

export interface RouteLeg extends TravelStep {
  /** The index of this leg in the steps of its route. */
  stepIndex: number;
}

export interface RouteProgress {
  route: Route;
  /** The current leg. Its origin is the position at which routes were last planned. */
  leg: RouteLeg;
  /** The other routes that the player can select. */
  alternatives: Route[];
}

export function listLegs(route: Route): RouteLeg[] {
  return route.steps.flatMap((step, stepIndex) =>
    step.kind === 'travel' ? [{...step, stepIndex}] : [],
  );
}

/** Returns the portal at the end of the current leg, or null on the final leg. */
export function getNextPortal({route, leg}: RouteProgress): PortalStep | null {
  const step = route.steps[leg.stepIndex + 1];
  return step?.kind === 'portal' ? step : null;
}

export function isAtPortal(
  progress: RouteProgress,
  player: WorldPoint,
): boolean {
  const portal = getNextPortal(progress);
  return (
    portal !== null &&
    Math.round(calculateDistance(player, portal.entry)) <= PORTAL_RADIUS
  );
}

/** Returns the steps from stepIndex on, with the first one starting at the player. */
export function getRemainingSteps(
  route: Route,
  stepIndex: number,
  player: WorldPoint,
): RouteStep[] {
  return route.steps
    .slice(stepIndex)
    .map((step, index) =>
      index === 0 && step.kind === 'travel'
        ? buildTravelStep(player, step.destination)
        : step,
    );
}

export function getRemainingDistance(
  route: Route,
  stepIndex: number,
  player: WorldPoint,
): number {
  return sumStepDistances(getRemainingSteps(route, stepIndex, player));
}
