import {formatCoordinates, formatCount} from '@/domain/format/numbers';
import type {WorldPoint} from '@/models/coordinates';

import {DIRECT_ROUTE_ID} from './buildRoute';
import type {GuidanceStep, RouteGuidance, RouteOption} from './guidance';
import {isRouteAligned} from './planRoutes';
import type {Route, RouteStep} from './route';
import {
  getRemainingSteps,
  isAtPortal,
  type RouteProgress,
} from './routeProgress';
import {
  formatPortalWarning,
  formatStepCaption,
  formatStepTitle,
} from './text/stepText';
import {formatDuration} from './text/timeText';

interface MeasuredRoute {
  route: Route;
  /** The sum of the rounded remaining legs, so that the displayed figures add up. */
  distance: number;
}

function measureRoute(
  route: Route,
  stepIndex: number,
  player: WorldPoint,
): MeasuredRoute {
  const distance = getRemainingSteps(route, stepIndex, player)
    .filter(step => step.kind === 'travel')
    .reduce((sum, step) => sum + Math.round(step.distance), 0);
  return {route, distance};
}

function describeStep(step: RouteStep, speed: number): GuidanceStep {
  const text = {title: formatStepTitle(step), caption: formatStepCaption(step)};
  if (step.kind === 'portal') {
    return {
      ...text,
      kind: 'portal',
      dimension: step.exit.dimension,
      durationText: null,
      warning: formatPortalWarning(step),
    };
  }
  return {
    ...text,
    kind: 'travel',
    dimension: step.destination.dimension,
    durationText: formatDuration(Math.round(step.distance) / speed),
    warning: null,
  };
}

function describeSteps(
  {route, leg}: RouteProgress,
  player: WorldPoint,
  speed: number,
): GuidanceStep[] {
  const completedSteps = route.steps.slice(0, leg.stepIndex).map(step => ({
    ...describeStep(step, speed),
    caption: formatCoordinates(
      step.kind === 'travel' ? step.destination : step.exit,
    ),
    durationText: null,
    warning: null,
  }));
  const remainingSteps = getRemainingSteps(route, leg.stepIndex, player).map(
    step => describeStep(step, speed),
  );
  return [...completedSteps, ...remainingSteps].map((step, index) =>
    index === route.steps.length - 1 ? {...step, kind: 'destination'} : step,
  );
}

function formatOptionCaption(
  {route, distance}: MeasuredRoute,
  isFastest: boolean,
): string {
  const distanceText = formatCount(distance, 'block');
  if (!isRouteAligned(route)) {
    return `${distanceText} · may not link`;
  }
  return isFastest ? `${distanceText} · fastest` : distanceText;
}

function describeOptions(
  current: MeasuredRoute,
  alternatives: MeasuredRoute[],
  speed: number,
): RouteOption[] {
  if (alternatives.length === 0) {
    return [];
  }
  return [current, ...alternatives]
    .sort((first, second) => first.distance - second.distance)
    .map((option, index) => ({
      id: option.route.id,
      title:
        option.route.id === DIRECT_ROUTE_ID
          ? 'Overworld only'
          : 'Through the Nether',
      durationText: formatDuration(option.distance / speed),
      caption: formatOptionCaption(option, index === 0),
      isSelected: option === current,
    }));
}

/** Returns the blocks that the best aligned Nether route saves over the direct route, or 0. */
function calculateNetherSaving(options: MeasuredRoute[]): number {
  const direct = options.find(({route}) => route.id === DIRECT_ROUTE_ID);
  const alignedDistances = options
    .filter(({route}) => isRouteAligned(route))
    .map(({distance}) => distance);
  return direct ? direct.distance - Math.min(...alignedDistances) : 0;
}

function formatProgress(
  route: Route,
  stepIndex: number,
  savingSeconds: number,
): string {
  const isDirect = route.id === DIRECT_ROUTE_ID;
  const stepText = isDirect
    ? 'Direct route'
    : `Step ${stepIndex + 1} of ${route.steps.length}`;
  if (savingSeconds < 1) {
    return stepText;
  }
  const verb = isDirect ? 'would save' : 'saves';
  return `${stepText} · the Nether ${verb} ${formatDuration(savingSeconds)}`;
}

/** Describes the remaining route at `speed` blocks per second. */
export function describeRoute(
  progress: RouteProgress,
  player: WorldPoint,
  speed: number,
): Omit<RouteGuidance, 'isEtaMeasured'> {
  const {route, leg} = progress;
  const current = measureRoute(route, leg.stepIndex, player);
  const alternatives = progress.alternatives.map(alternative =>
    measureRoute(alternative, 0, player),
  );
  const saving = calculateNetherSaving([current, ...alternatives]);
  const hasReachedPortal = isAtPortal(progress, player);
  const currentStepIndex = leg.stepIndex + (hasReachedPortal ? 1 : 0);
  return {
    route,
    etaText: formatDuration(current.distance / speed),
    steps: describeSteps(progress, player, speed),
    currentStepIndex,
    progressText: formatProgress(route, currentStepIndex, saving / speed),
    isAtPortal: hasReachedPortal,
    routeOptions: describeOptions(current, alternatives, speed),
  };
}
