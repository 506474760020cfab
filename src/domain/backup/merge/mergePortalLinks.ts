import {getPortalIds} from '@/domain/locations/portalLinks';
import type {Location} from '@/models/location';
import type {PortalLink} from '@/models/portalLink';

import {indexById} from '../indexById';
import {isValidPortalLink} from '../isValidPortalLink';
import type {MergeContext} from './MergeContext';

/**
 * A link remains when its side won at least one of its portals, and both are
 * still portals in `mergedLocations`. Of two links to one portal, the device's remains.
 */
export function mergePortalLinks(
  {device, backup, winnerIds, createId}: MergeContext,
  mergedLocations: Location[],
): PortalLink[] {
  const locationsById = indexById(mergedLocations);
  const deviceLinks = device.portalLinks.filter(
    link =>
      getPortalIds(link).some(id => !winnerIds.has(id)) &&
      isValidPortalLink(link, locationsById),
  );
  const deviceLinkIds = new Set(deviceLinks.map(link => link.id));
  const linkedPortalIds = new Set(deviceLinks.flatMap(getPortalIds));
  const backupLinks = backup.portalLinks
    .filter(
      link =>
        getPortalIds(link).some(id => winnerIds.has(id)) &&
        getPortalIds(link).every(id => !linkedPortalIds.has(id)) &&
        isValidPortalLink(link, locationsById),
    )
    .map(link =>
      deviceLinkIds.has(link.id) ? {...link, id: createId()} : link,
    );
  return deviceLinks.concat(backupLinks);
}
