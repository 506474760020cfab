import type {ChangeContext, Database, DatabaseChanges} from '@/models/database';

/** Counts a visit and ends the trip. `updatedAt` stays, so that a visit does not override an edit during a merge. */
export function recordArrival(
  database: Database,
  locationId: string,
  {timestamp}: ChangeContext,
): DatabaseChanges {
  return {
    locations: database.locations.map(location =>
      location.id === locationId
        ? {...location, useCount: location.useCount + 1, lastUsedAt: timestamp}
        : location,
    ),
    activeTrip: null,
  };
}
