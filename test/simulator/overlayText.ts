import {normalizeSignedDegrees} from '@/domain/guidance/angles';

import {type Game, isLoadingScreenShown} from './game';

/**
 * `java-legacy` has no dimension line (1.8 to 1.12). `java-partial` has no
 * Block line, which would expose most misreads of the XYZ line to the parser.
 */
export type OverlayFormat = 'java' | 'java-legacy' | 'java-partial' | 'bedrock';

const DIMENSION_IDS = {
  overworld: 'minecraft:overworld',
  nether: 'minecraft:the_nether',
  end: 'minecraft:the_end',
};
const FACING_LABELS = [
  'south (Towards positive Z)',
  'west (Towards negative X)',
  'north (Towards negative Z)',
  'east (Towards positive X)',
];

/** Returns the text that the game shows, or '' during a loading screen. */
export function formatOverlayText(game: Game, format: OverlayFormat): string {
  if (isLoadingScreenShown(game)) {
    return '';
  }
  const {x, y, z, dimension} = game.position;
  const block = [x, y, z].map(Math.floor);
  const facingLabel = FACING_LABELS[Math.round(game.yawDeg / 90) % 4];
  const xyzLine = `XYZ: ${x.toFixed(3)} / ${y.toFixed(5)} / ${z.toFixed(3)}`;
  const blockLine = `Block: ${block.join(' ')}`;
  const facingLine = `Facing: ${facingLabel} (${normalizeSignedDegrees(game.yawDeg).toFixed(1)} / 4.5)`;
  const dimensionLine = `${DIMENSION_IDS[dimension]} FC: 0`;
  const linesByFormat = {
    java: [xyzLine, blockLine, facingLine, dimensionLine],
    'java-legacy': [xyzLine, blockLine, facingLine],
    'java-partial': [xyzLine, facingLine, dimensionLine],
    bedrock: [`Position: ${block.join(', ')}`],
  };
  return linesByFormat[format].join('\n');
}
