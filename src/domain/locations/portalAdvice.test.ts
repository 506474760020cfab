import {getAlignmentAdvice, getLinkWarning} from './portalAdvice';
import {hub, swampPortal} from '../../../test/portalWorld';

const candidate = {
  location: hub,
  alignment: 'aligned',
  offset: 0,
  isLinkedElsewhere: false,
};

test('advises where to build the partner of an Overworld portal', () => {
  expect(getAlignmentAdvice(swampPortal, 'misaligned')).toMatch(
    /Build the Nether portal at X\s100, Z\s100/,
  );
});

test('advises where to build the partner of a Nether portal', () => {
  expect(getAlignmentAdvice(hub, 'misaligned')).toMatch(
    /Build the Overworld portal at X\s136, Z\s−328/,
  );
});

test('names the working direction of a one-way pair', () => {
  expect(getAlignmentAdvice(hub, 'one-way')).toContain(
    'only on the way into the Nether',
  );
});

test('has no warning for an aligned, unlinked candidate', () => {
  expect(getLinkWarning(swampPortal, candidate)).toBeNull();
});

test('warns that the other link of a candidate will be removed', () => {
  expect(
    getLinkWarning(swampPortal, {...candidate, isLinkedElsewhere: true}),
  ).toBe('Hub is linked to another portal. That link will be removed.');
});
