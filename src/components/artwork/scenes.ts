import type {Dimension} from '@/models/dimension';

/**
 * Layers from the bottom up. In a layer, spaces separate the rows of a square
 * grid from back to front. Each character is a key of `MATERIALS`, or `.` for air.
 */
export type Scene = readonly string[];

export const PORTAL_SCENE: Scene = [
  'ddddd ddddd ddddd ddddd ddddd',
  'ggggg ggggg gggss ggsww ggsww',
  '..ooo ..... ..... b.... .....',
  '..opo ..... ..... ..... .....',
  '..opo ..... ..... ..... .....',
  '..ooo ..... ..... ..... .....',
];

export const MARKER_SCENE: Scene = [
  'dddd dddd dddd dddd',
  'gggg gggg ggss ggsw',
  'gg.d g... .b.. ....',
  '...l .... .... ....',
  '...l .... .... ....',
];

export const DIMENSION_SCENES: Record<Dimension, Scene> = {
  overworld: MARKER_SCENE,
  nether: [
    'nnnn nnnn nnnn nnnn',
    'nnnn nnnn nnnv nnvv',
    'nn.o n... .b.. ....',
    'n..o .... .... ....',
  ],
  end: [
    'eee. eeee eeee .eee',
    'eeee eeee eeee eeee',
    'o..p .... .b.. ....',
    'o..p .... .... ....',
  ],
};

export const THUMBNAIL_SCENES = [
  {tint: '#3FA864', scene: ['ggg ggw gww', 'gg. g.. ...']},
  {tint: '#E0B030', scene: ['sss sws sss', 's.s ... ...']},
  {tint: '#4682D8', scene: ['iii iii iww', 'ii. i.. ...', 'i.. ... ...']},
  {tint: '#E06FA0', scene: ['ggg ggg ggw', 'd.. ... ...', 'cc. c.. ...']},
  {tint: '#D9824A', scene: ['ttt tts tss', 'tt. t.. ...', 't.. ... ...']},
  {tint: '#0A8794', scene: ['ssw ssw www', 'd.. ... ...', 'l.. ... ...']},
  {tint: '#777E8E', scene: ['rrg rgg ggg', 'rr. r.. ...', 'i.. ... ...']},
] as const;
