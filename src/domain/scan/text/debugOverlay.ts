import {AXES} from '@/models/coordinates';

import {
  convertMatchToPosition,
  isValueInBlock,
  type ParsedPosition,
  type PositionResult,
} from './parsedPosition';
import {INTEGER, LAST_NUMBER_END} from './patternFragments';
import {parseSlashTriple} from './slashTriples';
import {parseXyzList} from './valueLists';

/** A preceding word or commas would make it "Targeted Block: 118, 63, -341". */
const BLOCK_LINE = new RegExp(
  String.raw`[B8][l1I](?<![A-Za-z] ?..)[o0]ck ?[:;.]?\s*(${INTEGER}) (${INTEGER}) (${INTEGER})${LAST_NUMBER_END}`,
);

const OVERLAY_MARKER =
  /XYZ:|Block:|Chunks?[:[]|Facing:|\(Towards|[Tt]ar[gq9]eted|Lookin[gq9] at|-relative|Biome: ?minecraft|FC:|^E:|\bE: ?\d+[,/]\d|\bC: ?\d+\/|\d fps|\d in (?:-?\d+ -?\d|r\.)/m;

/** True for F3 text, which has many triples that are not the player's position. */
export function isDebugOverlayText(text: string): boolean {
  return OVERLAY_MARKER.test(text);
}

function isPositionInBlock(
  position: ParsedPosition,
  block: ParsedPosition,
): boolean {
  return AXES.every(axis =>
    isValueInBlock(position[axis] ?? NaN, block[axis] ?? NaN),
  );
}

/** Parses the XYZ and Block lines of Java 1.8 and later, and checks one against the other. */
export function parseDebugOverlay(text: string): PositionResult {
  const position = parseSlashTriple(text) ?? parseXyzList(text);
  const block = convertMatchToPosition(BLOCK_LINE.exec(text));
  if (position === null || block === null) {
    return position ?? block;
  }
  return isPositionInBlock(position, block) ? block : 'corrupt';
}
