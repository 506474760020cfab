import {getPortalAlignment} from './portalAlignment';
import {buildPortalPair} from '../../../test/builders';

test.each([
  ['java', 16, 'aligned'],
  ['java', 17, 'misaligned'],
  ['java', 40, 'misaligned'],
  ['bedrock', 16, 'aligned'],
  ['bedrock', 40, 'one-way'],
  ['bedrock', 129, 'misaligned'],
] as const)(
  'on %s, a Nether portal %d blocks off is %s',
  (edition, offset, expected) => {
    const pair = buildPortalPair({x: 800, z: 800}, {x: 100 + offset, z: 100});
    expect(getPortalAlignment(pair, edition)).toBe(expected);
  },
);
