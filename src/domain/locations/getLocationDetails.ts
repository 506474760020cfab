import type {Database} from '@/models/database';
import type {Location} from '@/models/location';
import type {Screenshot} from '@/models/screenshot';
import type {Tag} from '@/models/tag';

import {getLocationTags} from './locationTags';
import {indexPartnerIds} from './portalLinks';

/** A location with the records that belong to it. */
export interface LocationDetails {
  location: Location;
  tags: Tag[];
  screenshots: Screenshot[];
  partner: Location | null;
}

export type LocationCollections = Pick<
  Database,
  'locations' | 'tags' | 'locationTags' | 'screenshots' | 'portalLinks'
>;

export function findLocation(
  locations: Location[],
  locationId: string | undefined,
): Location | null {
  return locations.find(location => location.id === locationId) ?? null;
}

/** Returns null when the location does not exist. */
export function getLocationDetails(
  collections: LocationCollections,
  locationId: string,
): LocationDetails | null {
  const {locations, screenshots, portalLinks} = collections;
  const location = findLocation(locations, locationId);
  if (location === null) {
    return null;
  }
  const partnerId = indexPartnerIds(portalLinks).get(locationId);
  return {
    location,
    tags: getLocationTags(collections, locationId),
    screenshots: screenshots.filter(
      screenshot => screenshot.locationId === locationId,
    ),
    partner: findLocation(locations, partnerId),
  };
}
