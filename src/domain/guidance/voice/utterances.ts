import {formatCount} from '@/domain/format/numbers';

import {getCompassDirection} from '../compassDirections';
import type {PortalStep} from '../route';
import type {VoiceContext} from './voiceContext';
import {formatTurnCue} from '../text/directionText';
import {describeHeightDifference} from '../text/heightText';
import {formatStepTitle} from '../text/stepText';

export const TRACKING_LOST_UTTERANCE = 'Tracking lost';
export const TRACKING_RECOVERED_UTTERANCE = 'Tracking again';
export const TRACKING_STOPPED_UTTERANCE = 'Live tracking stopped';

/** A smaller height difference is visible without help. */
const MIN_SPOKEN_HEIGHT = 5;

function roundToMultiple(value: number, multiple: number): number {
  return Math.round(value / multiple) * multiple;
}

/** Joins the sentences that are present. */
export function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join('. ');
}

/** Rounds to two significant digits, which are quick to speak: "1,200 blocks". */
export function formatSpokenDistance(distance: number): string {
  return formatCount(Number(distance.toPrecision(2)), 'block');
}

function formatSpokenHeight(heightDifference: number): string | false {
  return (
    Math.abs(heightDifference) >= MIN_SPOKEN_HEIGHT &&
    `It is ${describeHeightDifference(heightDifference)}`
  );
}

/** Returns "Turn right 45 degrees. 240 blocks", or a compass direction when the facing is unknown. */
export function formatDirections({
  turnDeg,
  bearingDeg,
  distance,
  source,
}: VoiceContext): string {
  if (turnDeg === null) {
    return joinSentences(
      `Head ${getCompassDirection(bearingDeg).name}`,
      formatSpokenDistance(distance),
      source === 'live' && 'Take a few steps',
    );
  }
  return joinSentences(
    formatTurnCue(
      turnDeg,
      angleDeg => `${roundToMultiple(angleDeg, 5)} degrees`,
    ),
    formatSpokenDistance(distance),
  );
}

export function formatPortalUtterance(
  portal: PortalStep,
  playerY: number,
): string {
  if (portal.linkStatus === 'unlinked') {
    return `${formatStepTitle(portal)} here`;
  }
  return joinSentences(
    `You are at ${portal.entry.name}`,
    formatSpokenHeight(portal.entry.y - playerY),
    formatStepTitle(portal),
    portal.linkStatus === 'misaligned' && 'You may come out elsewhere',
  );
}

export function formatArrivalUtterance(heightDifference: number): string {
  return joinSentences('Arrived', formatSpokenHeight(heightDifference));
}
