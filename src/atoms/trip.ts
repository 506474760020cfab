import {recordArrival} from '@/domain/locations/recordArrival';
import type {ActiveTrip} from '@/models/activeTrip';

import {createChangeAtom} from './commitChanges';

export const saveActiveTripAtom = createChangeAtom(
  (_database, activeTrip: ActiveTrip | null) => ({activeTrip}),
);

export const recordArrivalAtom = createChangeAtom(recordArrival);
