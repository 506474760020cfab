import {summarizeWorlds} from './summarizeWorlds';
import {
  buildLocation,
  buildWorld,
  CHANGE_TIMESTAMP,
  createSequentialId,
} from '../../../test/builders';

const unusedWorld = buildWorld();
const usedWorld = buildWorld({
  id: createSequentialId(),
  lastUsedAt: CHANGE_TIMESTAMP,
});

test('lists the most recently used world first', () => {
  expect(
    summarizeWorlds([unusedWorld, usedWorld], []).map(summary => summary.world),
  ).toEqual([usedWorld, unusedWorld]);
});

test('counts only the locations of each world', () => {
  const locations = [buildLocation(), buildLocation({worldId: usedWorld.id})];

  expect(summarizeWorlds([usedWorld], locations)[0].locationCount).toBe(1);
});
