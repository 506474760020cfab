import type {ActiveTrip} from '@/models/activeTrip';
import type {ChangeContext, Database, DatabaseChanges} from '@/models/database';

import {getChangedCollections} from './getChangedCollections';
import {getLocationDetails, type LocationDetails} from './getLocationDetails';
import {setLocationTags} from './locationTags';
import {unlinkPortal} from './portalLinks';
import {removeLocations} from './removeLocations';

/** Everything that `restoreLocations` needs to undo one deletion. */
export interface LocationDeletion extends LocationDetails {
  /** Index in the locations collection, which breaks ties in sorted lists. */
  index: number;
  /** The active trip, if this location was its target. */
  activeTrip: ActiveTrip | null;
}

/** Returns null when the location does not exist. */
export function prepareDeletion(
  database: Database,
  locationId: string,
): LocationDeletion | null {
  const {locations, activeTrip} = database;
  const details = getLocationDetails(database, locationId);
  if (details === null) {
    return null;
  }
  return {
    ...details,
    index: locations.indexOf(details.location),
    activeTrip: activeTrip?.targetLocationId === locationId ? activeTrip : null,
  };
}

export function deleteLocation(
  database: Database,
  {location}: LocationDeletion,
  context: ChangeContext,
): DatabaseChanges {
  const untagged = setLocationTags(database, location, [], context);
  const unlinked = unlinkPortal(untagged, location.id, context);
  return getChangedCollections(database, {
    ...unlinked,
    ...removeLocations(unlinked, new Set([location.id])),
  });
}
