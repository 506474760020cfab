import {isValueInBlock, type PositionResult} from './parsedPosition';
import {parseValueFields, UNKNOWN_Y} from './parseValueFields';
import {INTEGER, LAST_NUMBER_END, NUMBER_START} from './patternFragments';

interface AxisField {
  value: string;
  /** The block coordinate that Java 1.7 repeats: "x: 120.50000 (120) // c: 7 (8)". */
  block?: string;
}

type AxisFields = Partial<Record<string, AxisField>>;

const VALUE = String.raw`(-?\d+(?:[.,]\d+)*)`;
const AXIS_FIELD = new RegExp(
  String.raw`\b([xyz])"? ?[:=] ?${VALUE}(?:(?=,"?[a-z])|${LAST_NUMBER_END})(?: \((${INTEGER})\) ?/)?`,
  'gi',
);
/** Without colons the labels must be adjacent and in order, since "x64" is also a quantity. */
const AXIS_SEQUENCE = new RegExp(
  String.raw`\bx ?${VALUE},? (?:y ?${VALUE},? )?z ?${VALUE}${LAST_NUMBER_END}`,
  'i',
);
/** "120x 64y -341z". */
const AXIS_SUFFIX_SEQUENCE = new RegExp(
  String.raw`${NUMBER_START}(${INTEGER})x,? (?:(${INTEGER})y,? )?(${INTEGER})z\b`,
  'i',
);

/** Returns the first group with X and Z. A repeated axis starts the next group. */
function findAxisFields(text: string): AxisFields {
  let fields: AxisFields = {};
  for (const [, label = '', value = '', block] of text.matchAll(AXIS_FIELD)) {
    const axis = label.toLowerCase();
    if (fields[axis] && fields.x && fields.z) {
      break;
    }
    if (fields[axis]) {
      fields = {};
    }
    fields[axis] = {value, block};
  }
  return fields;
}

/** Returns the field's block coordinate if it has one, or null when `value` contradicts it. */
function resolveCoordinate(value: number, {block}: AxisField): number | null {
  if (block === undefined) {
    return value;
  }
  return isValueInBlock(value, Number(block)) ? Number(block) : null;
}

function parseAxisSequence(text: string): PositionResult {
  const [, x, y = UNKNOWN_Y, z] =
    AXIS_SEQUENCE.exec(text) ?? AXIS_SUFFIX_SEQUENCE.exec(text) ?? [];
  return x && z ? parseValueFields([x, y, z]) : null;
}

/** Parses values that each have an axis label: Java 1.7, Chunkbase and JourneyMap. */
export function parseAxisLabels(text: string): PositionResult {
  const fields = findAxisFields(text);
  if (!fields.x || !fields.z) {
    return parseAxisSequence(text);
  }
  const position = parseValueFields([
    fields.x.value,
    fields.y?.value ?? UNKNOWN_Y,
    fields.z.value,
  ]);
  if (position === null) {
    return 'corrupt';
  }
  const x = resolveCoordinate(position.x, fields.x);
  const z = resolveCoordinate(position.z, fields.z);
  return x === null || z === null ? 'corrupt' : {x, y: position.y, z};
}
