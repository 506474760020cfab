import {formatCount} from '@/domain/format/numbers';

import type {GuidanceNotice} from '../guidance';
import type {Waypoint} from '../route';

export const NO_POSITION_NOTICE: GuidanceNotice = {
  kind: 'no-position',
  title: 'Where are you?',
  message: 'Go live, scan or type your coordinates.',
};

/** Explains why there is no route: exactly one of player and target is in the End. */
export function describeMissingRoute(target: Waypoint): GuidanceNotice {
  return target.dimension === 'end'
    ? {
        kind: 'target-in-end',
        title: 'Target is in the End',
        message: 'Go through an End portal, then update your position.',
      }
    : {
        kind: 'player-in-end',
        title: 'Leave the End first',
        message:
          'Take the exit portal on the main island, then update your position.',
      };
}

export function describeOpeningWithinRadius(
  target: Waypoint,
  arrivalRadius: number,
): GuidanceNotice {
  return {
    kind: 'within-radius',
    title: 'Already there?',
    message: `Your last position is within ${formatCount(arrivalRadius, 'block')} of ${target.name}. Update your position to start.`,
  };
}
