import {Skia} from '@shopify/react-native-skia';
import {readFileSync} from 'node:fs';

import {CATEGORY_STYLES} from '@/theme/categoryStyles';
import {lightTheme} from '@/theme/themes';
import {FONTS} from '@/theme/typography';

import {buildScene} from './buildScene';
import {createMapAssets} from './createMapAssets';
import {drawScene} from './drawScene';
import {buildLocation, buildPlayerPosition} from '../../../../test/builders';
import {buildViewport} from '../../../../test/buildViewport';

const EMPTY_CONTENT = {
  locations: [],
  selectedLocation: null,
  player: null,
  routeLegs: [],
};
const TRANSPARENT = '#00000000';

function loadFontProvider() {
  const fontPath =
    require.resolve('pretendard/dist/public/static/Pretendard-SemiBold.otf');
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(readFileSync(fontPath)),
  );
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, FONTS.semiBold);
  return fontProvider;
}

const assets = createMapAssets({
  theme: lightTheme,
  dimension: 'overworld',
  fontProvider: loadFontProvider(),
  fontScale: 1,
});

/** Returns the RGBA pixels of a map of 400 × 800 points. */
function renderMap(content, viewportOverrides = {}) {
  const viewport = buildViewport(viewportOverrides);
  const surface = Skia.Surface.Make(viewport.width, viewport.height);
  const scene = buildScene({...EMPTY_CONTENT, ...content}, viewport, assets);
  drawScene(surface.getCanvas(), scene, viewport);
  return Buffer.from(surface.makeImageSnapshot().readPixels());
}

/** Returns the color at an offset from the center, as #RRGGBBAA. */
function getColor(pixels, offsetX, offsetY) {
  const byteOffset = 4 * (400 * (400 + offsetY) + 200 + offsetX);
  return `#${pixels.toString('hex', byteOffset, byteOffset + 4).toUpperCase()}`;
}

test.each(Object.entries(CATEGORY_STYLES))(
  'draws a %s marker in its category color',
  (category, {color}) => {
    const pixels = renderMap({locations: [buildLocation({category})]});

    expect(getColor(pixels, 13, 0)).toBe(`${color}FF`);
  },
);

test.each([1, 4096])(
  'draws a marker with a radius of 18 points at a span of %d',
  span => {
    const pixels = renderMap({locations: [buildLocation()]}, {span});

    expect(getColor(pixels, 16, 0)).toBe('#FFFFFFFF');
  },
);

test('draws a marker exactly at an odd coordinate that a 32-bit float cannot hold', () => {
  const point = {x: 29_999_999, z: -29_999_999};

  const pixels = renderMap(
    {locations: [buildLocation(point)]},
    {...point, x: point.x - 0.25, span: 1},
  );

  expect(getColor(pixels, 100 + 16, 0)).toBe('#FFFFFFFF');
});

test('draws the facing cone to the west for a yaw of 90', () => {
  const pixels = renderMap({player: buildPlayerPosition({facingDeg: 90})});

  expect(getColor(pixels, -40, 5)).not.toBe(TRANSPARENT);
  expect(getColor(pixels, 40, 5)).toBe(TRANSPARENT);
});

test('draws a route that crosses the world through the exact center', () => {
  const start = {x: -30_000_000, z: -30_000_000};
  const end = {x: 29_999_999, z: 29_999_999};

  const pixels = renderMap({routeLegs: [{start, end}]}, {span: 1});

  expect(getColor(pixels, 100, 100)).toBe(`${lightTheme.colors.primary}FF`);
});

test('truncates the label of a long name', () => {
  expect(assets.getNameLabel('W'.repeat(60)).width).toBeLessThanOrEqual(140);
});

test('passes a bounded number of sprites to the UI thread for 10,000 locations', () => {
  const locations = Array.from({length: 10_000}, (_, index) =>
    buildLocation({
      x: (index % 100) * 4 - 200,
      z: Math.floor(index / 100) * 8 - 400,
    }),
  );

  const {sprites} = buildScene(
    {...EMPTY_CONTENT, locations},
    buildViewport(),
    assets,
  );

  expect(sprites.length).toBeLessThan(250);
});
