import {DATE_PATTERN} from '@/domain/scan/text/commonPatterns';
import {MAX_NOTES_LENGTH} from '@/models/location';

import {parseDimension} from '../values/parseDimension';
import {type AxisTexts, splitCoordinates} from '../values/splitCoordinates';

interface ListLine extends AxisTexts {
  name: string;
  dimension: string;
  notes: string;
  /** The text before the coordinates, with its punctuation. */
  prefix: string;
}

const MAX_LINE_LENGTH = 2 * MAX_NOTES_LENGTH;
const BULLET_PATTERN = /^(?:[-*•]|\d+[.)])\s+/;
const VALUE = String.raw`(?:[xyz] ?[:=]? ?)?(?:[-−–]?\d+(?:\.\d+)?|~)`;
/** Consecutive values that start and end at a word boundary. */
const COORDINATES_PATTERN = new RegExp(
  String.raw`(?:^|[\s:=([])(${VALUE}(?:[\s,/]{1,20}${VALUE}){1,9})(?=$|[\s)\]]|[,.](?!\d))`,
  'i',
);
const PUNCTUATION_PATTERN = /^[\s,.:)\]–—-]+|[\s,:=([–—-]{1,20}$/g;
/** Captures "(Nether)" or "Nether," and the notes after it. */
const LEADING_PHRASE_PATTERN = /^(\([^)]*\)|[^,]*)(.*)$/s;

function trimPunctuation(text: string): string {
  return text.replace(PUNCTUATION_PATTERN, '');
}

function splitDimensionAndNotes(text: string) {
  const [, phrase = '', notes = ''] = LEADING_PHRASE_PATTERN.exec(text) ?? [];
  return parseDimension(phrase)
    ? {dimension: phrase, notes: trimPunctuation(notes)}
    : {dimension: '', notes: text};
}

/** Two numbers may be prose ("Level 30, 12 emeralds") or the rest of a mistyped triple ("12abc 64 5"). */
function isUnambiguousPair(line: string, {prefix, notes}: ListLine): boolean {
  const adjoinsDigit = /\d[^\s:]{1,20}$/.test(prefix) || /^−?\d/.test(notes);
  return !adjoinsDigit && (notes === '' || /[:=]/.test(line));
}

/** Splits "Base: 120 64 -340 (Nether) notes" or "120 64 -340 Base". Returns null without clear coordinates. */
export function splitListLine(line: string): ListLine | null {
  const text = line.trim().replace(BULLET_PATTERN, '');
  const match =
    text.length > MAX_LINE_LENGTH ? null : COORDINATES_PATTERN.exec(text);
  const valuesText = match?.[1] ?? '';
  const axes = splitCoordinates(valuesText);
  if (!match || !axes || DATE_PATTERN.test(valuesText)) {
    return null;
  }
  const prefix = text.slice(0, match.index);
  const suffix = trimPunctuation(text.slice(match.index + match[0].length));
  const name = trimPunctuation(prefix);
  const fields = {
    ...axes,
    ...splitDimensionAndNotes(name ? suffix : ''),
    name: name || suffix,
    prefix,
  };
  return axes.y !== '' || isUnambiguousPair(text, fields) ? fields : null;
}
