import {normalizeDegrees} from '@/domain/guidance/angles';
import type {CoordinateReading} from '@/models/coordinateReading';
import {MAX_HORIZONTAL_COORDINATE} from '@/models/coordinates';
import {MAX_BIOME_LENGTH} from '@/models/location';

import {
  parseSharedLocation,
  parseTeleportCommand,
  parseXaeroWaypoint,
} from './text/clipboardFormats';
import {XZY_HEADING_PATTERN} from './text/commonPatterns';
import {isDebugOverlayText, parseDebugOverlay} from './text/debugOverlay';
import {findBiome} from './text/findBiome';
import {findDimension} from './text/findDimension';
import {findYaw} from './text/findYaw';
import {normalizeText} from './text/normalizeText';
import {parseAxisLabels} from './text/parseAxisLabels';
import type {PositionResult} from './text/parsedPosition';
import {parseCompactSlashTriple} from './text/slashTriples';
import {parseBareList, parsePositionList} from './text/valueLists';

/** Above any flight, and below an F3 height that lost its decimal point ("1.00000"). */
const MAX_ABSOLUTE_Y = 99_999;
const YAW_DECIMAL_COUNT = 2;

function parseUnlabelledPosition(text: string): PositionResult {
  if (isDebugOverlayText(text) || XZY_HEADING_PATTERN.test(text)) {
    return null;
  }
  return (
    parseTeleportCommand(text) ??
    parseCompactSlashTriple(text) ??
    parseBareList(text)
  );
}

/** Labelled values win over bare numbers, wherever they stand in the text. */
function parsePosition(text: string): PositionResult {
  return (
    parseXaeroWaypoint(text) ??
    parseDebugOverlay(text) ??
    parsePositionList(text) ??
    parseAxisLabels(text) ??
    parseUnlabelledPosition(text)
  );
}

function floorCoordinate(value: number): number {
  return Math.floor(value) + 0; // -0 + 0 is +0.
}

/** Rounds away the floating-point error of normalization, so that yaw 92.4 stays 92.4. */
function convertYawToFacing(yawDeg: number | null): number | null {
  return yawDeg === null || !Number.isFinite(yawDeg)
    ? null
    : Number(normalizeDegrees(yawDeg).toFixed(YAW_DECIMAL_COUNT)) % 360;
}

/**
 * Reads a position from recognized or pasted text, in time linear in its length.
 * A wrong position is worse than none, so ambiguous or contradictory text returns null.
 */
export function parseCoordinateText(rawText: string): CoordinateReading | null {
  const text = normalizeText(rawText);
  const position = parseSharedLocation(rawText) ?? parsePosition(text);
  if (position === null || position === 'corrupt') {
    return null;
  }
  const x = floorCoordinate(position.x);
  const y = position.y === null ? null : floorCoordinate(position.y);
  const z = floorCoordinate(position.z);
  const isInRange =
    Math.max(Math.abs(x), Math.abs(z)) <= MAX_HORIZONTAL_COORDINATE &&
    Math.abs(y ?? 0) <= MAX_ABSOLUTE_Y;
  if (!isInRange) {
    return null;
  }
  const biome = position.biome ?? findBiome(text);
  return {
    x,
    y,
    z,
    facingDeg: convertYawToFacing(position.yawDeg ?? findYaw(text)),
    dimension: position.dimension ?? findDimension(text),
    biome: biome && biome.length <= MAX_BIOME_LENGTH ? biome : null,
  };
}
