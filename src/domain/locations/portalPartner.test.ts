import {locationSchema} from '@/models/location';

import {createPartnerSelection, setPortalPartner} from './portalPartner';
import {
  buildDatabase,
  buildPortalPair,
  CHANGE_CONTEXT,
  createSequentialId,
} from '../../../test/builders';
import {
  getLinkedNames,
  getUpdatedNames,
  homePortal,
  hub,
  PORTAL_WORLD,
  swampGate,
  swampPortal,
} from '../../../test/portalWorld';

function applySelection(database, portal, partner) {
  const input = {locationId: portal.id, partner};
  return {...database, ...setPortalPartner(database, input, CHANGE_CONTEXT)};
}

function setPartner(portal, partner, database = PORTAL_WORLD) {
  return applySelection(database, portal, createPartnerSelection(partner));
}

function createPartner(portal) {
  const database = buildDatabase({locations: [portal]});
  return applySelection(database, portal, {type: 'new'});
}

test.each([
  ['Overworld', swampPortal, swampGate],
  ['Nether', swampGate, swampPortal],
])('links two portals from the %s side', (_side, portal, partner) => {
  expect(getLinkedNames(setPartner(portal, partner))).toContainEqual([
    'Swamp portal',
    'Swamp gate',
  ]);
});

test('updates both ends of a new link', () => {
  expect(getUpdatedNames(setPartner(swampPortal, swampGate))).toEqual([
    'Swamp portal',
    'Swamp gate',
  ]);
});

test('replaces the earlier links of both portals', () => {
  const database = setPartner(swampPortal, swampGate);

  expect(getLinkedNames(setPartner(swampPortal, hub, database))).toEqual([
    ['Swamp portal', 'Hub'],
  ]);
});

test('updates the portal whose partner was taken', () => {
  expect(getUpdatedNames(setPartner(swampPortal, hub))).toContain(
    'Home portal',
  );
});

test('changes nothing when the portals are already linked', () => {
  expect(setPartner(homePortal, hub)).toEqual(PORTAL_WORLD);
});

test('removes a link', () => {
  expect(setPartner(hub, null).portalLinks).toEqual([]);
});

test('updates both ends of a removed link', () => {
  expect(getUpdatedNames(setPartner(hub, null))).toEqual([
    'Home portal',
    'Hub',
  ]);
});

test.each([
  {category: 'base'},
  {dimension: 'overworld'},
  {dimension: 'end'},
  {worldId: createSequentialId()},
])('refuses a partner with %j', overrides => {
  const {overworld, nether} = buildPortalPair({}, overrides);
  const database = buildDatabase({locations: [overworld, nether]});

  expect(setPartner(overworld, nether, database).portalLinks).toEqual([]);
});

test('links a created partner, named after its portal', () => {
  expect(getLinkedNames(createPartner(swampPortal))).toEqual([
    ['Swamp portal', 'Swamp portal (Nether)'],
  ]);
});

test('rounds the coordinates of a created Nether partner down', () => {
  const {locations} = createPartner({...swampPortal, x: -1, y: 71, z: -216});

  expect(locations[1]).toMatchObject({
    x: -1,
    y: 71,
    z: -27,
    dimension: 'nether',
  });
});

test('multiplies the coordinates of a created Overworld partner by 8', () => {
  const {locations} = createPartner({...swampGate, x: 96, z: -40});

  expect(locations[1]).toMatchObject({x: 768, z: -320, dimension: 'overworld'});
});

test.each([
  ['the longest name', {name: 'W'.repeat(60)}],
  ['coordinates at the world border', {x: 30_000_000, z: -30_000_000}],
])('creates a valid partner for a portal with %s', (_description, fields) => {
  const {locations} = createPartner({...swampGate, ...fields});

  expect(locationSchema.parse(locations[1])).toEqual(locations[1]);
});

test('creates no partner for a portal in the End', () => {
  expect(createPartner({...hub, dimension: 'end'}).locations).toHaveLength(1);
});
