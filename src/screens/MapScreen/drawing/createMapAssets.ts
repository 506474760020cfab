import type {SkTypefaceFontProvider} from '@shopify/react-native-skia';

import {formatInteger} from '@/domain/format/numbers';
import type {Category} from '@/models/category';
import type {Dimension} from '@/models/dimension';
import {getMapColors} from '@/theme/mapColors';
import type {Theme} from '@/theme/themes';

import {createTextSprite} from './createTextSprite';
import {
  createClusterSprite,
  createLocationSprite,
  createPlayerSprite,
  createWaypointSprite,
} from './markerSprites';
import {createDashedPaint, createStrokePaint} from './paints';

const MAX_DISPLAYED_COUNT = 999;

interface MapAssetOptions {
  theme: Theme;
  dimension: Dimension;
  fontProvider: SkTypefaceFontProvider;
  fontScale: number;
}

function memoizeByKey<Key, Value>(createValue: (key: Key) => Value) {
  const cache = new Map<Key, Value>();
  return (key: Key): Value => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}

/** Returns the paints of the map, and getters that record each sprite on first use. */
export function createMapAssets({
  theme,
  dimension,
  fontProvider,
  fontScale,
}: MapAssetOptions) {
  const {colors} = theme;
  const {ground, line} = getMapColors(theme, dimension);

  function createLabel(text: string, fontSize: number, color: string) {
    return createTextSprite(text, {
      fontProvider,
      fontSize: fontSize * fontScale,
      color,
      backgroundColor: ground,
    });
  }

  function createCountSprite(count: number) {
    const isTruncated = count > MAX_DISPLAYED_COUNT;
    const {picture} = createTextSprite(
      isTruncated ? `${MAX_DISPLAYED_COUNT}+` : String(count),
      {fontProvider, fontSize: isTruncated ? 12 : 15, color: colors.text},
    );
    return createClusterSprite(picture, colors.surface);
  }

  return {
    paints: {
      grid: createStrokePaint(line, 1, 0.09),
      axis: createStrokePaint(line, 1, 0.24),
      ring: createDashedPaint(line, 0.45),
      route: createStrokePaint(colors.primary, 5),
      routeOutline: createStrokePaint(colors.surface, 9),
    },
    waypointSprite: createWaypointSprite(colors.primary),
    getPlayerSprite: memoizeByKey((facingDeg: number | null) =>
      createPlayerSprite(facingDeg, colors.primary),
    ),
    getLocationSprite: memoizeByKey((category: Category) =>
      createLocationSprite(category, false),
    ),
    getSelectedSprite: memoizeByKey((category: Category) =>
      createLocationSprite(category, true),
    ),
    getClusterSprite: memoizeByKey(createCountSprite),
    getNameLabel: memoizeByKey((name: string) =>
      createLabel(name, 12, colors.text),
    ),
    getRingLabel: memoizeByKey((distance: number) =>
      createLabel(formatInteger(distance), 11, colors.secondaryText),
    ),
  };
}

export type MapAssets = ReturnType<typeof createMapAssets>;
