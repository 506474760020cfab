import fc from 'fast-check';

import {
  convertToScreen,
  convertToWorld,
  panViewport,
  zoomAboutPoint,
  zoomViewport,
} from './viewport';
import {buildViewport} from '../../../test/buildViewport';

test('draws north up and east to the right', () => {
  expect(convertToScreen(buildViewport(), {x: 30, z: -50})).toEqual({
    x: 230,
    y: 350,
  });
});

test('separates adjacent blocks at the world border', () => {
  const viewport = buildViewport({x: 29_999_999, z: -29_999_999, span: 4});

  expect(convertToScreen(viewport, {x: 30_000_000, z: -30_000_000})).toEqual({
    x: 300,
    y: 300,
  });
});

test('moves the content with the pan offset', () => {
  const viewport = panViewport(buildViewport({span: 800}), {x: 30, y: -20});

  expect(convertToScreen(viewport, {x: 0, z: 0})).toEqual({x: 230, y: 380});
});

test('stops panning at the world border', () => {
  const viewport = buildViewport({x: 29_999_990, z: -29_999_990});

  expect(panViewport(viewport, {x: -100, y: 100})).toMatchObject({
    x: 30_000_000,
    z: -30_000_000,
  });
});

test('stops zooming in at 1 block across', () => {
  expect(zoomViewport(buildViewport(), 1000).span).toBe(1);
});

test('stops zooming out at 4,096 blocks across', () => {
  expect(zoomViewport(buildViewport(), 0.001).span).toBe(4096);
});

test('keeps the point under the fingers fixed, also at the zoom limits', () => {
  const spanArbitrary = fc.integer({min: 1, max: 4096});
  const factorArbitrary = fc.double({min: 0.01, max: 100, noNaN: true});
  const focalArbitrary = fc.record({x: fc.nat(400), y: fc.nat(800)});

  fc.assert(
    fc.property(
      spanArbitrary,
      factorArbitrary,
      focalArbitrary,
      (span, factor, focalPoint) => {
        const viewport = buildViewport({x: 5000, span});
        const worldPoint = convertToWorld(viewport, focalPoint);

        const zoomedViewport = zoomAboutPoint(viewport, factor, focalPoint);

        expect(convertToScreen(zoomedViewport, worldPoint)).toEqual({
          x: expect.closeTo(focalPoint.x),
          y: expect.closeTo(focalPoint.y),
        });
      },
    ),
    {seed: 1},
  );
});
