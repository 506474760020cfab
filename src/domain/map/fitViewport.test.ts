import {clusterLocations} from './clusterLocations';
import {fitViewport} from './fitViewport';
import {convertToScreen, isOnScreen} from './viewport';
import {buildLocation} from '../../../test/builders';

const SIZE = {width: 320, height: 568};

test.each([
  ['wide', {x: 900, z: 10}],
  ['tall', {x: 10, z: -900}],
])('keeps a %s set of points clear of the edges', (_shape, farPoint) => {
  const points = [{x: 0, z: 0}, farPoint];

  const viewport = fitViewport(SIZE, points);

  expect(
    points.filter(point =>
      isOnScreen(SIZE, convertToScreen(viewport, point), -60),
    ),
  ).toEqual(points);
});

test('zooms in until adjacent blocks have separate markers', () => {
  const locations = [buildLocation({x: 7}), buildLocation({x: 8})];

  expect(
    clusterLocations(locations, fitViewport(SIZE, locations)),
  ).toHaveLength(2);
});

test('centers on the first point when the points exceed the widest zoom', () => {
  const points = [
    {x: 50, z: 60},
    {x: 20_000, z: 0},
  ];

  expect(fitViewport(SIZE, points)).toMatchObject({x: 50, z: 60, span: 4096});
});
