// Each action calls the atoms as its screen does. `index` selects one of the stored records.
import fc from 'fast-check';

import {createId} from '@/atoms/commitChanges';
import {databaseAtom} from '@/atoms/database';
import {
  deleteLocationAtom,
  undoDeletionsAtom,
  undoToastAtom,
} from '@/atoms/deleteLocation';
import {importLocationsAtom} from '@/atoms/importLocations';
import {saveLocationAtom, setPortalPartnerAtom} from '@/atoms/locations';
import {savePlayerPositionAtom} from '@/atoms/playerPosition';
import {MAINTENANCE_DELAY_MS} from '@/atoms/startStorageMaintenance';
import {recordArrivalAtom, saveActiveTripAtom} from '@/atoms/trip';
import {deleteWorldAtom} from '@/atoms/worlds';
import {createStoredTrip} from '@/domain/guidance/createStoredTrip';
import {reduceTrip} from '@/domain/guidance/reduceTrip';
import {MAX_HORIZONTAL_COORDINATE} from '@/models/coordinates';
import {MAX_LOCATION_NAME_LENGTH} from '@/models/location';

import {
  createBackupText,
  discardStore,
  launchStore,
  offerDocument,
  restoreDocument,
  waitForMaintenance,
} from './device';
import {previewText} from '../importHelpers';
import {writePickedImage} from '../writePickedImage';

const coordinate = fc.constantFrom(
  -1,
  800,
  -MAX_HORIZONTAL_COORDINATE,
  MAX_HORIZONTAL_COORDINATE,
);

const fieldsArbitrary = fc.record({
  name: fc.constantFrom('Gate', '😀'.repeat(MAX_LOCATION_NAME_LENGTH / 2)),
  x: coordinate,
  y: fc.constant(64),
  z: coordinate,
  dimension: fc.constantFrom('overworld', 'nether', 'nether', 'end'),
  biome: fc.constant(null),
  category: fc.constantFrom('portal', 'portal', 'portal', 'base'),
  notes: fc.string16bits(),
});

async function saveLocation({store, services}, ids, input) {
  const {screenshots} = store.get(databaseAtom);
  await store.set(saveLocationAtom, {
    fields: {...ids, ...input.fields},
    tagLabels: input.tagLabels,
    partner: input.partner,
    retainedScreenshotIds: screenshots.slice(-2).map(({id}) => id),
    addedImages: [await writePickedImage(services, btoa(createId()))],
  });
}

async function restoreBackup({store, services}, text, mode) {
  await offerDocument(services, text);
  await restoreDocument(store, mode);
}

/** Ends the undo period, and waits for the snapshot and the cleanup. */
export async function finishMaintenance({store}) {
  store.set(undoToastAtom, null);
  await waitForMaintenance();
}

/** These are skipped while no location exists. */
const LOCATION_ACTIONS = {
  addLocation: (device, {worldId}, input) =>
    saveLocation(device, {id: createId(), worldId}, input),
  editLocation: (device, {id, worldId}, input) =>
    saveLocation(device, {id, worldId}, input),
  setPartner: ({store}, {id}, {partner}) =>
    store.set(setPortalPartnerAtom, {locationId: id, partner}),
  deleteLocation: ({store}, {id}) => store.set(deleteLocationAtom, id),
  deleteWorld: ({store}, {worldId}) => store.set(deleteWorldAtom, worldId),
  recordArrival: ({store}, {id}) => store.set(recordArrivalAtom, id),
  importRow({store}, {worldId}, {fields: {name, x, z}, tagLabels}) {
    const text = `name,x,z,tags\n${name},${x},${z},${tagLabels.join(';')}`;
    const rows = previewText(text).validRows;
    store.set(importLocationsAtom, {worldId, rows});
  },
  crossPortal({store}, target) {
    const trip = createStoredTrip(store.get(databaseAtom), target, Date.now());
    const event = {type: 'portal-crossed', timestamp: Date.now()};
    const {pose, travelMode, selectedRouteId} = reduceTrip(trip, event).state;
    const {id: targetLocationId, worldId} = target;
    const updatedAt = new Date().toISOString();
    store.set(saveActiveTripAtom, {
      targetLocationId,
      travelMode,
      selectedRouteId,
    });
    store.set(savePlayerPositionAtom, {...pose, worldId, updatedAt});
  },
  async writeBackups(device, {worldId}) {
    device.backupTexts = {
      full: await createBackupText(device.services),
      world: await createBackupText(device.services, worldId),
    };
  },
};

const DEVICE_ACTIONS = {
  undoDeletions: ({store}) => store.set(undoDeletionsAtom),
  replaceAll: device =>
    restoreBackup(device, device.backupTexts.full, 'replaceAll'),
  mergeBackup: device =>
    restoreBackup(device, device.backupTexts.full, 'merge'),
  addWorld: device =>
    restoreBackup(device, device.backupTexts.world, 'addWorld'),
  finishMaintenance,
  async restartApp(device) {
    device.store = await launchStore(device.services);
  },
  async recoverStore(device) {
    discardStore(device.services);
    device.store = await launchStore(device.services);
  },
};

function createActionArbitrary(names) {
  return fc.record({
    name: fc.constantFrom(...names),
    // Merge compares timestamps, so the clock always advances.
    delayMs: fc.constantFrom(1, MAINTENANCE_DELAY_MS),
    index: fc.nat(9),
    partnerIndex: fc.nat(9),
    partnerType: fc.constantFrom('none', 'new', 'existing'),
    fields: fieldsArbitrary,
    tagLabels: fc.subarray(['mining', 'MINING', 'décor']),
  });
}

/** Each sequence uses only some kinds of action, so that they interact often. */
export const actionSequenceArbitrary = fc
  .subarray(Object.keys({...LOCATION_ACTIONS, ...DEVICE_ACTIONS}), {
    minLength: 6,
    maxLength: 10,
  })
  .chain(names =>
    fc.array(createActionArbitrary(names), {maxLength: 40, size: 'max'}),
  );

export async function runAction(device, action) {
  const {name, delayMs, index, partnerIndex, partnerType} = action;
  const {locations} = device.store.get(databaseAtom);
  await jest.advanceTimersByTimeAsync(delayMs);
  if (name in DEVICE_ACTIONS) {
    await DEVICE_ACTIONS[name](device);
  } else if (locations.length > 0) {
    const location = locations[index % locations.length];
    const partner = {
      type: partnerType,
      location: locations[partnerIndex % locations.length],
    };
    await LOCATION_ACTIONS[name](device, location, {...action, partner});
  }
}
