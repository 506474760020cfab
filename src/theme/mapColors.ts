import type {Dimension} from '@/models/dimension';

import type {Theme} from './themes';
import {DIMENSION_TONES, TONES} from './tones';

const GROUND_COLORS: Record<Dimension, {light: string; dark: string}> = {
  overworld: {light: '#E7F0E9', dark: '#101B16'},
  nether: {light: '#F8ECE9', dark: '#211313'},
  end: {light: '#F0ECF8', dark: '#181426'},
};

/** `line` is the opaque base color of the grid and the distance rings. */
export function getMapColors({isDark, colors}: Theme, dimension: Dimension) {
  return {
    ground: GROUND_COLORS[dimension][isDark ? 'dark' : 'light'],
    line: colors[TONES[DIMENSION_TONES[dimension]].foreground],
  };
}
