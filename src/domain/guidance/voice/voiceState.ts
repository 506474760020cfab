import type {HorizontalPoint} from '@/models/coordinates';

/** What has been spoken and observed on the current leg. */
export interface VoiceState {
  /** The destination of the leg whose first instruction was spoken. */
  destinationId: string | null;
  spokenAt: number;
  /** The leg distance at the last utterance. */
  spokenDistance: number;
  /** True after an instruction that had no turn because the facing was unknown. */
  isAwaitingFacing: boolean;
  isPortalAnnounced: boolean;
  /** True between the announcements of lost tracking and of its recovery. */
  isLossAnnounced: boolean;
  /** Consecutive position updates that were off course. */
  offCourseCount: number;
  /** Corrections spoken since the player was last on course. */
  correctionCount: number;
  correctionPoint: HorizontalPoint | null;
  /** The bearing at which the player came near the destination. It reverses on an overshoot. */
  approachBearingDeg: number | null;
}

export const INITIAL_VOICE_STATE: VoiceState = {
  destinationId: null,
  spokenAt: 0,
  spokenDistance: 0,
  isAwaitingFacing: false,
  isPortalAnnounced: false,
  isLossAnnounced: false,
  offCourseCount: 0,
  correctionCount: 0,
  correctionPoint: null,
  approachBearingDeg: null,
};
