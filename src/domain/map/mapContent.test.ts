import {clusterContent} from './mapContent';
import {buildLocation, buildPlayerPosition} from '../../../test/builders';
import {buildViewport} from '../../../test/buildViewport';

test('keeps the end of a route leg out of a cluster', () => {
  const home = buildLocation({x: 100});
  const portal = buildLocation({x: 110});
  const routeLegs = [{start: buildPlayerPosition(), end: portal}];

  const clusters = clusterContent(
    {locations: [home, portal], routeLegs},
    buildViewport(),
  );

  expect(clusters.map(cluster => cluster.locations)).toEqual([
    [portal],
    [home],
  ]);
});
