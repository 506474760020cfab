import type {GuidanceStep, RouteGuidance} from '@/domain/guidance/guidance';

export function getNextPortalStep({
  steps,
  currentStepIndex,
}: RouteGuidance): GuidanceStep | undefined {
  return steps.slice(currentStepIndex).find(step => step.kind === 'portal');
}
