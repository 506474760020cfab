import {calculateRelativeTurn} from '@/domain/guidance/angles';
import {COMPASS_DIRECTIONS} from '@/domain/guidance/compassDirections';

import {parseDecimal} from './parsedPosition';

const MAX_YAW_DEG = 180;
/** Half of a direction's sector, plus F3's rounding to one decimal. */
const MAX_DIRECTION_OFFSET_DEG = 45.1;

const ANGLE = String.raw`(-?\d+(?:[.,] ?\d+)?)`;
/** "Facing: west (Towards negative X) (92.4 / 10.3)". The direction or the label identifies the line. */
const FACING_LINE = new RegExp(
  String.raw`\((?=[- \d])(?<=(north|south|east|west).{1,30}|Facing.{1,40}) ?${ANGLE} ?/ ?${ANGLE}`,
  'i',
);
/** Java 1.7: "f: 1 (WEST) / 92.4". */
const LEGACY_FACING_LINE = new RegExp(
  String.raw`f: ?[0-3] ?\((\w+)\) ?/ ?${ANGLE}`,
);
const FRACTION = /[.,]/;

function contradictsDirection(yawDeg: number, directionName: string): boolean {
  const direction = COMPASS_DIRECTIONS.find(({name}) => name === directionName);
  return (
    direction !== undefined &&
    Math.abs(calculateRelativeTurn(yawDeg, direction.yawDeg)) >
      MAX_DIRECTION_OFFSET_DEG
  );
}

/** Returns the yaw on the debug overlay's facing line, or null when it is absent or misread. */
export function findYaw(text: string): number | null {
  const match = FACING_LINE.exec(text) ?? LEGACY_FACING_LINE.exec(text);
  if (match === null) {
    return null;
  }
  const [, directionName = '', yaw = '', pitch = ''] = match;
  const yawDeg = parseDecimal(yaw);
  const isMisread =
    Math.abs(yawDeg) > MAX_YAW_DEG ||
    (FRACTION.test(pitch) && !FRACTION.test(yaw)) ||
    contradictsDirection(yawDeg, directionName.toLowerCase());
  return isMisread ? null : yawDeg;
}
