import {createRandom} from '../createRandom';
import {createScenario, ROUTE_KINDS} from './createScenario';
import {simulateTrip} from './simulateTrip';

describe.each([
  ['java', 'screen'],
  ['java', 'voice'],
  ['bedrock', 'screen'],
  ['bedrock', 'voice'],
] as const)('a %s player who steers by %s', (edition, steering) => {
  test.each(ROUTE_KINDS)(
    'arrives once, at the target, on a route of kind %s',
    routeKind => {
      const random = createRandom(1);
      const scenario = {
        ...createScenario(random, routeKind, 'sprint'),
        edition,
        overlayFormat: edition,
      };

      const {arrivalCount, closestDistance} = simulateTrip(
        scenario,
        steering,
        random,
      );

      expect(arrivalCount).toBe(1);
      expect(closestDistance).toBeLessThanOrEqual(scenario.arrivalRadius + 4);
    },
  );
});
