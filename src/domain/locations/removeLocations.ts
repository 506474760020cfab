import type {Database} from '@/models/database';

/** Removes the locations and every record that references one of them. */
export function removeLocations(
  database: Database,
  locationIds: ReadonlySet<string>,
) {
  const {activeTrip} = database;
  return {
    locations: database.locations.filter(({id}) => !locationIds.has(id)),
    locationTags: database.locationTags.filter(
      ({locationId}) => !locationIds.has(locationId),
    ),
    screenshots: database.screenshots.filter(
      ({locationId}) => !locationIds.has(locationId),
    ),
    portalLinks: database.portalLinks.filter(
      link =>
        !locationIds.has(link.overworldLocationId) &&
        !locationIds.has(link.netherLocationId),
    ),
    activeTrip:
      activeTrip && locationIds.has(activeTrip.targetLocationId)
        ? null
        : activeTrip,
  };
}
