import {match} from 'ts-pattern';

import {
  formatCoordinate,
  formatCoordinates,
  formatCount,
} from '@/domain/format/numbers';

import type {PortalStep, RouteStep} from '../route';

export function formatStepTitle(step: RouteStep): string {
  if (step.kind === 'travel') {
    return `Go to ${step.destination.name}`;
  }
  const entersNether = step.exit.dimension === 'nether';
  if (step.linkStatus === 'unlinked') {
    return `Build a portal to the ${entersNether ? 'Nether' : 'Overworld'}`;
  }
  return entersNether ? 'Enter the Nether' : 'Exit to the Overworld';
}

export function formatStepCaption(step: RouteStep): string {
  if (step.kind === 'travel') {
    return `${formatCount(step.distance, 'block')} · ${formatCoordinates(step.destination)}`;
  }
  return step.linkStatus === 'unlinked'
    ? `You come out near ${formatCoordinates(step.exit)}`
    : `You come out at ${step.exit.name}, ${formatCoordinates(step.exit)}`;
}

export function formatPortalWarning({
  entry,
  linkStatus,
}: PortalStep): string | null {
  return match(linkStatus)
    .with('aligned', () => null)
    .with(
      'one-way',
      () => 'These portals line up only on the way into the Nether',
    )
    .with(
      'misaligned',
      () => 'These portals don’t line up; you may come out elsewhere',
    )
    .with(
      'unlinked',
      () =>
        `No linked portal; build one at ${formatCoordinate(entry.x)} ${formatCoordinate(entry.z)}`,
    )
    .exhaustive();
}
