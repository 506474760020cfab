import {listPortalCandidates} from './listPortalCandidates';
import {createSequentialId} from '../../../test/builders';
import {
  homePortal,
  hub,
  PORTAL_WORLD,
  swampGate,
  swampPortal,
} from '../../../test/portalWorld';

/** The converted coordinates of Swamp portal are X 100, Z 100. */
function listSwampCandidates(overridesList, edition = 'java') {
  const locations = overridesList.map(overrides => ({
    ...swampGate,
    ...overrides,
  }));
  return listPortalCandidates(
    {locations, portalLinks: []},
    swampPortal,
    edition,
  );
}

test('lists the candidate nearest to the converted coordinates first', () => {
  const candidates = listSwampCandidates([{x: 140}, {x: 110}, {x: 99}]);

  expect(candidates.map(({location}) => location.x)).toEqual([99, 110, 140]);
});

test('lists an aligned candidate before a nearer one outside the search square', () => {
  const candidates = listSwampCandidates([{x: 117}, {x: 115, z: 115}]);

  expect(candidates.map(({location}) => location.x)).toEqual([115, 117]);
});

test.each([
  ['java', 'misaligned'],
  ['bedrock', 'one-way'],
])('rates an offset of 40 blocks on %s as %s', (edition, alignment) => {
  expect(listSwampCandidates([{x: 140}], edition)).toMatchObject([{alignment}]);
});

test.each([
  {category: 'base'},
  {dimension: 'overworld'},
  {dimension: 'end'},
  {worldId: createSequentialId()},
])('omits a location with %j', overrides => {
  expect(listSwampCandidates([overrides])).toEqual([]);
});

test('marks a candidate that is linked to a third portal', () => {
  const candidates = listPortalCandidates(PORTAL_WORLD, swampPortal, 'java');

  expect(candidates[1]).toMatchObject({location: hub, isLinkedElsewhere: true});
});

test('does not mark the current partner', () => {
  const candidates = listPortalCandidates(PORTAL_WORLD, homePortal, 'java');

  expect(candidates[0]).toMatchObject({
    location: hub,
    isLinkedElsewhere: false,
  });
});
