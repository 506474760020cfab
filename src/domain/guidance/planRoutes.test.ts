import fc from 'fast-check';

import {DIRECT_ROUTE_ID} from './buildRoute';
import {calculateDistance} from './distance';
import {planRoutes, selectDefaultRoute} from './planRoutes';
import type {RouteRequest} from './route';
import {
  buildLocation,
  buildPlayerPosition,
  buildPortalPair,
} from '../../../test/builders';

function buildAlignedPair(x: number) {
  return buildPortalPair({x}, {x: x / 8});
}

function planFromOrigin(request: Partial<RouteRequest>) {
  return planRoutes({
    player: buildPlayerPosition(),
    target: buildLocation({x: 2800}),
    portalPairs: [],
    ...request,
  });
}

test.each(['overworld', 'nether', 'end'] as const)(
  'plans one direct route within the %s',
  dimension => {
    const routes = planFromOrigin({
      player: buildPlayerPosition({dimension}),
      target: buildLocation({z: 100, dimension}),
    });
    expect(routes).toMatchObject([
      {totalDistance: 100, steps: [{kind: 'travel'}]},
    ]);
  },
);

test.each([
  ['overworld', 'end'],
  ['end', 'nether'],
] as const)(
  'has no route from the %s to the %s',
  (playerDimension, dimension) => {
    const player = buildPlayerPosition({dimension: playerDimension});
    expect(
      planFromOrigin({player, target: buildLocation({dimension})}),
    ).toEqual([]);
  },
);

test('uses the pair with the least total distance, not the nearest portal', () => {
  const bestPair = buildAlignedPair(88);
  const routes = planFromOrigin({
    target: buildLocation({x: 300, dimension: 'nether'}),
    portalPairs: [buildAlignedPair(-80), bestPair],
  });
  expect(routes).toMatchObject([
    {
      totalDistance: 377,
      steps: [
        {distance: 88},
        {entry: bestPair.overworld, exit: bestPair.nether},
        {distance: 289},
      ],
    },
  ]);
});

test('leads to the converted target coordinates when no pair is linked', () => {
  const [route] = planFromOrigin({
    target: buildLocation({x: 96, z: -40, dimension: 'nether'}),
  });
  expect(route.steps[1]).toMatchObject({
    linkStatus: 'unlinked',
    entry: {x: 768, z: -320, dimension: 'overworld'},
  });
});

test('keeps the site of a new portal within the world border', () => {
  const [route] = planFromOrigin({
    target: buildLocation({x: -30_000_000, dimension: 'nether'}),
  });
  expect(route.steps[1]).toMatchObject({entry: {x: -30_000_000}});
});

test('gives a route the same id from any position', () => {
  const portalPairs = [buildAlignedPair(0), buildAlignedPair(2800)];
  const [movedRoute] = planFromOrigin({
    portalPairs,
    player: buildPlayerPosition({z: 90}),
  });
  expect(movedRoute.id).toBe(planFromOrigin({portalPairs})[0].id);
});

describe('Nether shortcut', () => {
  test('is offered with the direct route, shortest first', () => {
    const routes = planFromOrigin({
      portalPairs: [buildAlignedPair(0), buildAlignedPair(2800)],
    });
    expect(routes.map(route => route.totalDistance)).toEqual([350, 2800]);
  });

  test('needs two pairs', () => {
    expect(planFromOrigin({portalPairs: [buildAlignedPair(0)]})).toHaveLength(
      1,
    );
  });

  test('is preselected when it is 25% shorter', () => {
    const routes = planFromOrigin({
      portalPairs: [buildAlignedPair(0), buildAlignedPair(800)],
    });
    expect(selectDefaultRoute(routes)?.totalDistance).toBe(2100);
  });

  test('is not preselected when it saves less than 25%', () => {
    const routes = planFromOrigin({
      portalPairs: [buildAlignedPair(0), buildAlignedPair(792)],
    });
    expect(selectDefaultRoute(routes)?.id).toBe(DIRECT_ROUTE_ID);
  });

  test('is not preselected through a misaligned pair', () => {
    const routes = planFromOrigin({
      portalPairs: [buildAlignedPair(0), buildPortalPair({x: 2800}, {x: 100})],
    });
    expect(selectDefaultRoute(routes)?.id).toBe(DIRECT_ROUTE_ID);
  });

  test('is preselected through aligned pairs when a misaligned pair is shorter', () => {
    const routes = planFromOrigin({
      portalPairs: [
        buildAlignedPair(0),
        buildAlignedPair(2400),
        buildPortalPair({x: 2800}, {x: 100}),
      ],
    });
    expect(selectDefaultRoute(routes)?.totalDistance).toBe(700);
  });

  test('is as short as the best of an exhaustive search', () => {
    const coordinate = fc.integer({min: -5000, max: 5000});
    const point = fc.record({x: coordinate, z: coordinate});
    const pair = fc.tuple(point, point).map(ends => buildPortalPair(...ends));
    fc.assert(
      fc.property(
        fc.array(pair, {minLength: 2}),
        point,
        (portalPairs, target) => {
          const distances = portalPairs.flatMap(entry =>
            portalPairs
              .filter(exit => exit !== entry)
              .map(
                exit =>
                  calculateDistance({x: 0, z: 0}, entry.overworld) +
                  calculateDistance(entry.nether, exit.nether) +
                  calculateDistance(exit.overworld, target),
              ),
          );
          const routes = planFromOrigin({
            portalPairs,
            target: buildLocation(target),
          });
          const shortcut = routes.find(({id}) => id !== DIRECT_ROUTE_ID);
          expect(shortcut?.totalDistance).toBeCloseTo(Math.min(...distances));
        },
      ),
      {seed: 1},
    );
  });
});
