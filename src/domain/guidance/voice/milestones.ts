import type {VoiceContext} from './voiceContext';
import type {VoiceState} from './voiceState';

const NEAR_MILESTONES = [50, 100, 200, 500];
const FAR_MILESTONE_SPACING = 1000;
/** A milestone that follows another utterance sooner is skipped. */
const MIN_SILENCE_MS = 12_000;
/** A milestone is out of date once the distance is this fraction below it. */
const MAX_MILESTONE_ERROR_RATIO = 0.15;
const MAX_MILESTONE_ERROR = 100;

/** Returns the round distance that the player just reached, or null when none is due. */
export function findDueMilestone(
  {spokenAt, spokenDistance}: VoiceState,
  {distance, timestamp}: VoiceContext,
): number | null {
  const milestone =
    NEAR_MILESTONES.find(candidate => candidate >= distance) ??
    Math.ceil(distance / FAR_MILESTONE_SPACING) * FAR_MILESTONE_SPACING;
  const maxError = Math.min(
    MAX_MILESTONE_ERROR,
    milestone * MAX_MILESTONE_ERROR_RATIO,
  );
  const isDue =
    milestone - distance <= maxError &&
    spokenDistance - milestone > maxError &&
    timestamp - spokenAt >= MIN_SILENCE_MS;
  return isDue ? milestone : null;
}
