import type {Dimension} from '@/models/dimension';

import type {ColorName} from './themes';

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: {foreground: 'secondaryText', background: 'fill'},
  primary: {foreground: 'primary', background: 'primaryContainer'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
  end: {foreground: 'end', background: 'endContainer'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;

export type Tone = keyof typeof TONES;

export const DIMENSION_TONES: Record<Dimension, Tone> = {
  overworld: 'success',
  nether: 'error',
  end: 'end',
};
