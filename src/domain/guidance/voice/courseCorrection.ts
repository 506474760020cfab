import {calculateRelativeTurn} from '../angles';
import {calculateDistance} from '../distance';
import type {VoiceContext} from './voiceContext';
import type {VoiceState} from './voiceState';
import {MAX_STRAIGHT_DEG} from '../text/directionText';
import {CONFIRMATION_COUNT} from '../tracking/track';

/** Larger than MAX_STRAIGHT_DEG, so that a facing at the cue boundary is never corrected. */
const MIN_OFF_COURSE_DEG = 20;
/** The time to hear a correction, turn, and move far enough to show the new direction. */
const CORRECTION_INTERVAL_MS = 5000;
const MAX_CORRECTION_INTERVAL_MS = 40_000;
/** A player who has not moved this many blocks since the last correction is not travelling. */
const MIN_CORRECTION_MOVEMENT = 4;
const APPROACH_DISTANCE = 64;
const MIN_OVERSHOOT_DEG = 90;

/** Records whether the player is on course, and the direction of the final approach. */
export function observeCourse(
  voice: VoiceState,
  {turnDeg, distance, bearingDeg}: VoiceContext,
): VoiceState {
  const angleDeg = Math.abs(turnDeg ?? 0);
  const isOnCourse = turnDeg !== null && angleDeg <= MAX_STRAIGHT_DEG;
  const isApproaching = distance <= APPROACH_DISTANCE;
  return {
    ...voice,
    offCourseCount:
      angleDeg > MIN_OFF_COURSE_DEG ? voice.offCourseCount + 1 : 0,
    correctionCount: isOnCourse ? 0 : voice.correctionCount,
    approachBearingDeg:
      voice.approachBearingDeg ?? (isApproaching ? bearingDeg : null),
  };
}

export function hasOvershot(
  {approachBearingDeg}: VoiceState,
  {bearingDeg, turnDeg}: VoiceContext,
): boolean {
  return (
    approachBearingDeg !== null &&
    Math.abs(turnDeg ?? 0) > MIN_OVERSHOOT_DEG &&
    Math.abs(calculateRelativeTurn(bearingDeg, approachBearingDeg)) >
      MIN_OVERSHOOT_DEG
  );
}

/** Doubles with each ignored correction, as a player on a detour knows the way back. */
function getCorrectionInterval(
  voice: VoiceState,
  context: VoiceContext,
): number {
  const ignoredCount = hasOvershot(voice, context)
    ? 0
    : Math.max(0, voice.correctionCount - 1);
  return Math.min(
    MAX_CORRECTION_INTERVAL_MS,
    CORRECTION_INTERVAL_MS * 2 ** ignoredCount,
  );
}

export function isCorrectionDue(
  voice: VoiceState,
  context: VoiceContext,
): boolean {
  const {pose, source, timestamp} = context;
  const requiredCount = source === 'live' ? CONFIRMATION_COUNT : 1;
  const hasMoved =
    voice.correctionPoint === null ||
    calculateDistance(voice.correctionPoint, pose) >= MIN_CORRECTION_MOVEMENT;
  return (
    voice.offCourseCount >= requiredCount &&
    hasMoved &&
    timestamp - voice.spokenAt >= getCorrectionInterval(voice, context)
  );
}
