import {calculateDistance} from '@/domain/guidance/distance';
import {
  getPortalAlignment,
  type PortalAlignment,
} from '@/domain/guidance/portalAlignment';
import type {WorldPoint} from '@/models/coordinates';
import type {Database} from '@/models/database';
import type {Location} from '@/models/location';
import type {Edition} from '@/models/world';

import {indexPartnerIds, orderByDimension} from './portalLinks';
import {getPartnerPoint} from './portalPartner';

const ALIGNMENT_RANKS: Record<PortalAlignment, number> = {
  aligned: 0,
  'one-way': 1,
  misaligned: 2,
};

/** An Overworld or Nether portal, stored or not. */
export type PortalPoint = WorldPoint & Pick<Location, 'id' | 'worldId'>;

export interface PortalCandidate {
  location: Location;
  alignment: PortalAlignment;
  /** Blocks from the converted coordinates, in the candidate's dimension. */
  offset: number;
  /** Linking this candidate removes its link to a third portal. */
  isLinkedElsewhere: boolean;
}

/** Returns the portals of the opposite dimension, best aligned first. */
export function listPortalCandidates(
  {locations, portalLinks}: Pick<Database, 'locations' | 'portalLinks'>,
  portal: PortalPoint,
  edition: Edition,
): PortalCandidate[] {
  const partnerPoint = getPartnerPoint(portal);
  const partnerIds = indexPartnerIds(portalLinks);
  return locations
    .filter(
      location =>
        location.category === 'portal' &&
        location.dimension === partnerPoint.dimension &&
        location.worldId === portal.worldId,
    )
    .map(location => ({
      location,
      alignment: getPortalAlignment(
        orderByDimension(portal, location),
        edition,
      ),
      offset: calculateDistance(partnerPoint, location),
      isLinkedElsewhere:
        (partnerIds.get(location.id) ?? portal.id) !== portal.id,
    }))
    .sort(
      (first, second) =>
        ALIGNMENT_RANKS[first.alignment] - ALIGNMENT_RANKS[second.alignment] ||
        first.offset - second.offset,
    );
}
