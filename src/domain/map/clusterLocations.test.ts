import fc from 'fast-check';

import {calculateDistance} from '@/domain/guidance/distance';

import {
  canExpandCluster,
  clusterLocations,
  MARKER_SPACING,
} from './clusterLocations';
import {buildLocation} from '../../../test/builders';
import {buildViewport} from '../../../test/buildViewport';

const coordinateArbitrary = fc.integer({min: -200, max: 200});
const locationsArbitrary = fc.array(
  fc
    .record({x: coordinateArbitrary, z: coordinateArbitrary})
    .map(buildLocation),
  {minLength: 20, maxLength: 80},
);

function clusterPoints(points, viewportOverrides = {}) {
  return clusterLocations(
    points.map(buildLocation),
    buildViewport(viewportOverrides),
  );
}

test('merges locations whose markers would overlap', () => {
  const clusters = clusterPoints([{x: -10}, {x: 10}, {x: 150}]);

  expect(clusters.map(cluster => cluster.locations.length)).toEqual([2, 1]);
});

test('separates the same locations at a closer zoom', () => {
  expect(clusterPoints([{x: -10}, {x: 10}], {span: 100})).toHaveLength(2);
});

test('omits locations far outside the screen', () => {
  expect(clusterPoints([{x: 5000}, {z: -5000}])).toEqual([]);
});

test('merges coincident locations at the closest zoom on the world border', () => {
  const corner = {x: -30_000_000, z: 30_000_000};

  expect(clusterPoints([corner, corner], {...corner, span: 1})).toHaveLength(1);
});

test('assigns each location to exactly one cluster', () => {
  fc.assert(
    fc.property(locationsArbitrary, locations => {
      const clusteredIds = clusterLocations(locations, buildViewport())
        .flatMap(cluster => cluster.locations)
        .map(({id}) => id);

      expect(clusteredIds.sort()).toEqual(locations.map(({id}) => id).sort());
    }),
    {seed: 1},
  );
});

test('keeps every two clusters at least MARKER_SPACING apart', () => {
  fc.assert(
    fc.property(locationsArbitrary, locations => {
      const clusters = clusterLocations(locations, buildViewport());
      const distances = clusters.flatMap((first, index) =>
        clusters
          .slice(index + 1)
          .map(second => calculateDistance(first, second)),
      );

      expect(Math.min(...distances)).toBeGreaterThanOrEqual(MARKER_SPACING);
    }),
    {seed: 1},
  );
});

test('can expand a cluster whose locations differ in X or Z', () => {
  const [cluster] = clusterPoints([{z: 0}, {z: 1}]);

  expect(canExpandCluster(cluster)).toBe(true);
});

test('cannot expand a cluster whose locations differ only in Y', () => {
  const [cluster] = clusterPoints([{y: 64}, {y: -30}]);

  expect(canExpandCluster(cluster)).toBe(false);
});
