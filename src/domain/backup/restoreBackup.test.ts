import {DEFAULT_SETTINGS} from '@/models/settings';

import {buildBackup} from './buildBackup';
import {restoreBackup} from './restoreBackup';
import {
  buildDatabase,
  buildWorld,
  CHANGE_CONTEXT,
  createSequentialId,
  TIMESTAMP,
} from '../../../test/builders';
import {buildFullDatabase} from '../../../test/storage/buildFullDatabase';

const DATABASE = buildFullDatabase();
const CUSTOM_SETTINGS = {...DEFAULT_SETTINGS, arrivalRadius: 30};
const ID_PATTERN = /"[\da-f-]{36}"/g;

function applyRestore(mode, device, backupOverrides = {}) {
  const backup = {
    ...buildBackup(DATABASE, null, TIMESTAMP),
    ...backupOverrides,
  };
  return {...device, ...restoreBackup(device, {backup, mode}, CHANGE_CONTEXT)};
}

describe('replaceAll', () => {
  test('removes records that are not in the backup', () => {
    expect(applyRestore('replaceAll', buildFullDatabase())).toEqual(DATABASE);
  });

  test('applies the settings of the backup', () => {
    const {settings} = applyRestore('replaceAll', DATABASE, {
      settings: CUSTOM_SETTINGS,
    });

    expect(settings).toEqual(CUSTOM_SETTINGS);
  });

  test('keeps the settings when the backup has none', () => {
    const {settings} = applyRestore(
      'replaceAll',
      buildDatabase({settings: CUSTOM_SETTINGS}),
      {settings: undefined},
    );

    expect(settings).toEqual(CUSTOM_SETTINGS);
  });

  test('ends the active trip', () => {
    const activeTrip = {
      targetLocationId: DATABASE.locations[0].id,
      travelMode: 'walk',
      selectedRouteId: null,
    };

    expect(
      applyRestore('replaceAll', {...DATABASE, activeTrip}).activeTrip,
    ).toBeNull();
  });
});

test('merge keeps the settings', () => {
  const {settings} = applyRestore('merge', DATABASE, {
    settings: CUSTOM_SETTINGS,
  });

  expect(settings).toEqual(DEFAULT_SETTINGS);
});

describe('addWorld', () => {
  test('reuses no id of the backup', () => {
    const result = JSON.stringify(
      applyRestore('addWorld', buildDatabase({worlds: []})),
    );

    const backupIds = JSON.stringify(DATABASE).match(ID_PATTERN);
    expect(backupIds.filter(id => result.includes(id))).toEqual([]);
  });

  test('updates each reference to the new ids', () => {
    const result = applyRestore('addWorld', buildDatabase({worlds: []}));

    const worldId = result.worlds[0].id;
    const [portal, partner] = result.locations;
    expect(result).toMatchObject({
      locations: DATABASE.locations.map(({name}) => ({name, worldId})),
      locationTags: [{locationId: portal.id, tagId: result.tags[0].id}],
      screenshots: [{locationId: portal.id}],
      portalLinks: [
        {worldId, overworldLocationId: portal.id, netherLocationId: partner.id},
      ],
      playerPositions: [{worldId}],
    });
  });

  test.each([
    ['Survival', [], 'Survival'],
    ['Survival', ['SURVIVAL'], 'Survival (2)'],
    ['Survival', ['Survival', 'Survival (2)'], 'Survival (3)'],
    ['w'.repeat(40), ['w'.repeat(40)], `${'w'.repeat(36)} (2)`],
    [`w${'🌋'.repeat(19)}`, [`w${'🌋'.repeat(19)}`], `w${'🌋'.repeat(17)} (2)`],
  ])('names %p beside %p as %p', (name, deviceNames, expectedName) => {
    const worlds = deviceNames.map(deviceName =>
      buildWorld({id: createSequentialId(), name: deviceName}),
    );

    const result = applyRestore('addWorld', buildDatabase({worlds}), {
      worlds: [buildWorld({name})],
    });

    expect(result.worlds.map(world => world.name)).toEqual([
      ...deviceNames,
      expectedName,
    ]);
  });
});
