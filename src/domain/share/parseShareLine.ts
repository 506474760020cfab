import {
  BIOME_LABEL,
  CHAT_SENDER_PATTERN,
  FIELD_SEPARATOR,
  NAME_LABEL,
  NOTES_LABEL,
  POSITION_PATTERN,
  TAG_PREFIX,
} from './shareSyntax';

interface OptionalFields {
  biome: string;
  tags: string[];
  notes: string;
}

/** The unvalidated text of each field. An omitted field is empty. */
interface ShareFields extends OptionalFields {
  name: string;
  x: string;
  y: string;
  z: string;
  dimension: string;
}

/** Tried first, so that a position inside a name is not taken for the location's. */
const TERMINATED_POSITION_PATTERN = new RegExp(
  `${POSITION_PATTERN.source}(?=\\s*(?:${FIELD_SEPARATOR}|$))`,
);

function removeLabel(field: string, label: string): string {
  const text = field.trim();
  return text.startsWith(label) ? text.slice(label.length).trim() : text;
}

function isTagsField(field: string): boolean {
  return field.trimStart().startsWith(TAG_PREFIX);
}

function isBiomeField(field: string): boolean {
  return !isTagsField(field) && !field.trimStart().startsWith(NOTES_LABEL);
}

/** Parses the text after the position. Anything before the first separator is chat. */
function parseOptionalFields(text: string): OptionalFields {
  const fields = text.split(FIELD_SEPARATOR).slice(1);

  function takeField(isExpectedField: (field: string) => boolean): string {
    return isExpectedField(fields[0] ?? '') ? (fields.shift() ?? '') : '';
  }

  const biome = removeLabel(takeField(isBiomeField), BIOME_LABEL);
  const tags = takeField(isTagsField)
    .split(TAG_PREFIX)
    .map(label => label.trim())
    .filter(label => label !== '');
  const notes = removeLabel(fields.join(FIELD_SEPARATOR), NOTES_LABEL);
  return {biome, tags, notes};
}

/** Parses one line of `formatShareText` output. Returns null for any other line. */
export function parseShareLine(line: string): ShareFields | null {
  const message = line.trim().replace(CHAT_SENDER_PATTERN, '');
  const position =
    TERMINATED_POSITION_PATTERN.exec(message) ?? POSITION_PATTERN.exec(message);
  if (position === null) {
    return null;
  }
  const nameText = message.slice(0, position.index);
  const hasTwoLocations =
    POSITION_PATTERN.test(nameText) && !nameText.includes(NAME_LABEL);
  if (hasTwoLocations) {
    return null;
  }
  const [positionText, x = '', y = '', z = '', dimension = ''] = position;
  return {
    name: removeLabel(nameText, NAME_LABEL),
    x,
    y,
    z,
    dimension,
    ...parseOptionalFields(message.slice(position.index + positionText.length)),
  };
}
