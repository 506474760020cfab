import {locationFieldsSchema} from '@/models/location';

import {saveLocation} from './saveLocation';
import {
  buildLocation,
  CHANGE_CONTEXT,
  CHANGE_TIMESTAMP,
} from '../../../test/builders';
import {
  getLinkedNames,
  getUpdatedNames,
  homePortal,
  homeScreenshot,
  hub,
  PORTAL_WORLD,
  swampGate,
} from '../../../test/portalWorld';

const addedFile = {filePath: 'screenshots/added.png', width: 640, height: 360};

function getFields(location) {
  const {id, worldId} = location;
  return {id, worldId, ...locationFieldsSchema.parse(location)};
}

const newInput = {
  fields: getFields(buildLocation({name: 'Cave portal', category: 'portal'})),
  tagLabels: [],
  partner: {type: 'none'},
  retainedScreenshotIds: [],
  addedFiles: [],
};
const unchangedInput = {
  fields: getFields(homePortal),
  tagLabels: ['spawn', 'Safe'],
  partner: {type: 'existing', location: hub},
  retainedScreenshotIds: [homeScreenshot.id],
  addedFiles: [],
};

function applySave(input) {
  return {
    ...PORTAL_WORLD,
    ...saveLocation(PORTAL_WORLD, input, CHANGE_CONTEXT),
  };
}

function editHomePortal(changedFields) {
  const fields = {...unchangedInput.fields, ...changedFields};
  return applySave({...unchangedInput, fields});
}

test('creates an unused location for an unknown id', () => {
  expect(applySave(newInput).locations).toContainEqual({
    ...newInput.fields,
    useCount: 0,
    lastUsedAt: null,
    createdAt: CHANGE_TIMESTAMP,
    updatedAt: CHANGE_TIMESTAMP,
  });
});

test('changes only the edited fields and updatedAt', () => {
  expect(editHomePortal({name: 'Gate'}).locations).toEqual([
    {...homePortal, name: 'Gate', updatedAt: CHANGE_TIMESTAMP},
    ...PORTAL_WORLD.locations.slice(1),
  ]);
});

test.each([
  ['a new', newInput],
  ['an edited', unchangedInput],
])('returns no unchanged collection for %s location', (_kind, input) => {
  const changes = saveLocation(PORTAL_WORLD, input, CHANGE_CONTEXT);

  expect(Object.keys(changes)).toEqual(['locations']);
});

test.each([{tagLabels: []}, {retainedScreenshotIds: []}])(
  'updates the location for the edit %j',
  edit => {
    expect(getUpdatedNames(applySave({...unchangedInput, ...edit}))).toEqual([
      'Home portal',
    ]);
  },
);

test('appends an added file to the retained screenshots', () => {
  const {screenshots} = applySave({...unchangedInput, addedFiles: [addedFile]});

  expect(screenshots).toMatchObject([
    homeScreenshot,
    {...addedFile, locationId: homePortal.id},
  ]);
});

test('removes a screenshot that is not retained', () => {
  const input = {...unchangedInput, retainedScreenshotIds: []};

  expect(applySave(input).screenshots).toEqual([]);
});

test('links a new portal to its partner', () => {
  const partner = {type: 'existing', location: swampGate};

  expect(getLinkedNames(applySave({...newInput, partner}))).toContainEqual([
    'Cave portal',
    'Swamp gate',
  ]);
});

test.each([{category: 'base'}, {dimension: 'nether'}, {dimension: 'end'}])(
  'removes the link of a portal changed to %j',
  changedFields => {
    expect(editHomePortal(changedFields).portalLinks).toEqual([]);
  },
);

test('updates the partner when an edit removes the link', () => {
  expect(getUpdatedNames(editHomePortal({category: 'base'}))).toContain('Hub');
});
