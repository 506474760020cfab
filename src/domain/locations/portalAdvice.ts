import {formatCoordinate} from '@/domain/format/numbers';
import type {PortalAlignment} from '@/domain/guidance/portalAlignment';
import type {WorldPoint} from '@/models/coordinates';
import {DIMENSION_LABELS} from '@/models/dimension';

import type {PortalCandidate} from './listPortalCandidates';
import {getPartnerPoint} from './portalPartner';

const NO_BREAK_SPACE = '\u00a0';

export const ALIGNMENT_LABELS: Record<PortalAlignment, string> = {
  aligned: 'Lined up',
  'one-way': 'One way only',
  misaligned: 'Not lined up',
};

const ALIGNMENT_PROBLEMS = {
  'one-way':
    'These portals line up only on the way into the Nether, so you may come back somewhere else.',
  misaligned:
    'These portals don’t line up in the game, so you may come out somewhere else.',
};

/** Returns the other dimension's label, and "X 17, Z −41" for the converted coordinates. */
export function describePartnerPoint(point: WorldPoint) {
  const {x, z, dimension} = getPartnerPoint(point);
  return {
    dimensionLabel: DIMENSION_LABELS[dimension],
    coordinatesText: `X${NO_BREAK_SPACE}${formatCoordinate(x)}, Z${NO_BREAK_SPACE}${formatCoordinate(z)}`,
  };
}

/** Says what goes wrong and where the partner of `portal` belongs. Null for an aligned pair. */
export function getAlignmentAdvice(
  portal: WorldPoint,
  alignment: PortalAlignment,
): string | null {
  if (alignment === 'aligned') {
    return null;
  }
  const {dimensionLabel, coordinatesText} = describePartnerPoint(portal);
  return `${ALIGNMENT_PROBLEMS[alignment]} Build the ${dimensionLabel} portal at ${coordinatesText}.`;
}

/** Returns what the player must know before linking `portal` to a candidate, or null. */
export function getLinkWarning(
  portal: WorldPoint,
  {location, alignment, isLinkedElsewhere}: PortalCandidate,
): string | null {
  const paragraphs = [
    getAlignmentAdvice(portal, alignment),
    isLinkedElsewhere &&
      `${location.name} is linked to another portal. That link will be removed.`,
  ];
  return paragraphs.filter(Boolean).join('\n\n') || null;
}
