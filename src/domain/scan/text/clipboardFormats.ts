import {parseShareLine} from '@/domain/share/parseShareLine';
import {LINE_BREAK_PATTERN, POSITION_PATTERN} from '@/domain/share/shareSyntax';

import {findDimension} from './findDimension';
import {normalizeText} from './normalizeText';
import {convertMatchToPosition, type ParsedPosition} from './parsedPosition';
import {parseValueFields} from './parseValueFields';
import {DECIMAL, INTEGER, LAST_NUMBER_END} from './patternFragments';

const XAERO_WAYPOINT = new RegExp(
  String.raw`xaero-waypoint:[^:\n]*:[^:\n]*:(${INTEGER}):(?:(${INTEGER})|~):(${INTEGER}):`,
);
const TELEPORT_COMMAND = new RegExp(
  String.raw`\b(?:tp|teleport) (?:[@A-Za-z_]\w* )?(${DECIMAL}) (?:(${DECIMAL})|~) (${DECIMAL})(?: (${DECIMAL}) ${DECIMAL})?${LAST_NUMBER_END}`,
);

function findShareLine(text: string): string | undefined {
  return POSITION_PATTERN.test(text)
    ? text.split(LINE_BREAK_PATTERN).find(line => POSITION_PATTERN.test(line))
    : undefined;
}

/**
 * Parses the app's own "Gate — 45 80 -130 (Nether) · Basalt Deltas". Takes the
 * text before normalization, which can turn the dash into a minus sign.
 */
export function parseSharedLocation(rawText: string): ParsedPosition | null {
  const fields = parseShareLine(findShareLine(rawText) ?? '');
  const dimension = fields && findDimension(`(${fields.dimension})`);
  if (fields === null || dimension === null) {
    return null;
  }
  const {x, y, z, biome} = fields;
  const position = parseValueFields([x, y, z].map(normalizeText));
  return position && {...position, dimension, biome};
}

export function parseXaeroWaypoint(text: string): ParsedPosition | null {
  return convertMatchToPosition(XAERO_WAYPOINT.exec(text));
}

/** Parses "/tp 1234 ~ -567", and the command with yaw and pitch that F3+C copies. */
export function parseTeleportCommand(text: string): ParsedPosition | null {
  const match = TELEPORT_COMMAND.exec(text);
  const position = convertMatchToPosition(match);
  const yaw = match?.[4];
  return position && yaw ? {...position, yawDeg: Number(yaw)} : position;
}
