import {getPortalPairs} from '@/domain/locations/getPortalPairs';
import {findPlayerPosition} from '@/domain/worlds/findPlayerPosition';
import {getWorldEdition} from '@/domain/worlds/getWorldEdition';
import type {Database} from '@/models/database';
import type {Location} from '@/models/location';

import {createTrip} from './createTrip';
import type {TripState} from './trip';

/** Creates a trip from the stored position. An unfinished trip to the same target keeps its travel mode and route. */
export function createStoredTrip(
  database: Database,
  target: Location,
  timestamp: number,
): TripState {
  const {activeTrip, playerPositions, settings, worlds} = database;
  const resumedTrip =
    activeTrip?.targetLocationId === target.id ? activeTrip : null;
  return createTrip({
    target,
    portalPairs: getPortalPairs(database, target.worldId),
    edition: getWorldEdition(worlds, target.worldId),
    arrivalRadius: settings.arrivalRadius,
    travelMode: resumedTrip?.travelMode ?? settings.travelMode,
    selectedRouteId: resumedTrip?.selectedRouteId ?? null,
    position: findPlayerPosition(playerPositions, target.worldId),
    timestamp,
  });
}
