import {DIMENSION_LABELS} from '@/models/dimension';

import {PORTAL_RADIUS} from '../routeProgress';
import {hasOvershot, isCorrectionDue, observeCourse} from './courseCorrection';
import {findDueMilestone} from './milestones';
import {
  formatDirections,
  formatPortalUtterance,
  formatSpokenDistance,
  joinSentences,
  TRACKING_RECOVERED_UTTERANCE,
} from './utterances';
import type {VoiceContext} from './voiceContext';
import {INITIAL_VOICE_STATE, type VoiceState} from './voiceState';

/** A portal is announced again only after the player has been this many blocks from it. */
const PORTAL_RESET_DISTANCE = 2 * PORTAL_RADIUS;
const MIN_SPOKEN_DISTANCE_INCREASE = 100;

interface Cue {
  text: string;
  changes?: Partial<VoiceState>;
}

/** Returns what to do at the player's position: enter the portal, or turn and go. */
function createInstruction(context: VoiceContext): Cue {
  const {portal, isAtPortal, pose, turnDeg} = context;
  if (portal && isAtPortal) {
    return {
      text: formatPortalUtterance(portal, pose.y),
      changes: {isPortalAnnounced: true},
    };
  }
  return {
    text: formatDirections(context),
    changes: {isAwaitingFacing: turnDeg === null},
  };
}

function createLegCue(voice: VoiceState, context: VoiceContext): Cue {
  const {destination, portal, isAtPortal, isFirstLeg} = context;
  const instruction = createInstruction(context);
  const transition = isFirstLeg
    ? 'New route'
    : `In the ${DIMENSION_LABELS[destination.dimension]}`;
  return {
    text: joinSentences(
      voice.destinationId !== null && transition,
      portal?.linkStatus === 'unlinked' && 'No linked portal',
      !isAtPortal && `Go to ${destination.name}`,
      instruction.text,
    ),
    changes: {
      ...INITIAL_VOICE_STATE,
      ...instruction.changes,
      destinationId: destination.id,
    },
  };
}

function createRecoveryCue(context: VoiceContext): Cue {
  const {text, changes} = createInstruction(context);
  return {text: joinSentences(TRACKING_RECOVERED_UTTERANCE, text), changes};
}

function createCorrectionCue(voice: VoiceState, context: VoiceContext): Cue {
  const isOvershoot = hasOvershot(voice, context);
  return {
    text: joinSentences(
      isOvershoot && `You passed ${context.destination.name}`,
      formatDirections(context),
    ),
    changes: {
      correctionCount: voice.correctionCount + 1,
      correctionPoint: context.pose,
      approachBearingDeg: isOvershoot ? null : voice.approachBearingDeg,
    },
  };
}

/** True once a missing facing is known, and after a respawn, which leaves no facing to correct. */
function isInstructionOutdated(
  voice: VoiceState,
  {turnDeg, distance}: VoiceContext,
): boolean {
  return turnDeg === null
    ? distance - voice.spokenDistance >= MIN_SPOKEN_DISTANCE_INCREASE
    : voice.isAwaitingFacing;
}

/** Returns the most important cue that is due. */
function selectCue(voice: VoiceState, context: VoiceContext): Cue | null {
  const {destination, source, isAtPortal} = context;
  if (voice.destinationId !== destination.id) {
    return createLegCue(voice, context);
  }
  if (source === 'manual') {
    return createInstruction(context);
  }
  if (source === 'live' && voice.isLossAnnounced) {
    return createRecoveryCue(context);
  }
  if (voice.isPortalAnnounced) {
    return null;
  }
  if (isAtPortal || isInstructionOutdated(voice, context)) {
    return createInstruction(context);
  }
  if (isCorrectionDue(voice, context)) {
    return createCorrectionCue(voice, context);
  }
  const milestone = findDueMilestone(voice, context);
  return milestone === null
    ? null
    : {text: `${formatSpokenDistance(milestone)} to go`};
}

/** Returns the next voice state, and the text to speak for this position update, if any. */
export function updateVoice(
  previous: VoiceState,
  context: VoiceContext,
): {voice: VoiceState; text: string | null} {
  const voice = {
    ...observeCourse(previous, context),
    isPortalAnnounced:
      previous.isPortalAnnounced && context.distance <= PORTAL_RESET_DISTANCE,
  };
  const cue = selectCue(voice, context);
  if (!cue) {
    return {voice, text: null};
  }
  return {
    voice: {
      ...voice,
      ...cue.changes,
      spokenAt: context.timestamp,
      spokenDistance: context.distance,
      isLossAnnounced: false,
    },
    text: cue.text,
  };
}
