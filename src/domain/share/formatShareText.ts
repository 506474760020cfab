import {DIMENSION_LABELS} from '@/models/dimension';
import type {LocationFields} from '@/models/location';

import {
  BIOME_LABEL,
  CHAT_SENDER_PATTERN,
  FIELD_SEPARATOR,
  LINE_BREAK_PATTERN,
  NAME_LABEL,
  NOTES_LABEL,
  POSITION_PATTERN,
  TAG_PREFIX,
} from './shareSyntax';

function replaceWithSpaces(text: string, separator: string | RegExp): string {
  return text.split(separator).join(' ').trim();
}

function joinLines(text: string): string {
  return replaceWithSpaces(text, LINE_BREAK_PATTERN);
}

function removeSeparators(text: string): string {
  return replaceWithSpaces(joinLines(text), FIELD_SEPARATOR);
}

function hasAnyPrefix(text: string, prefixes: string[]): boolean {
  return prefixes.some(prefix => text.startsWith(prefix));
}

function formatName(name: string): string {
  const line = joinLines(name);
  if (POSITION_PATTERN.test(line)) {
    // The first position that precedes a separator ends the name.
    return `${NAME_LABEL} ${removeSeparators(line)}`;
  }
  const isAmbiguous =
    CHAT_SENDER_PATTERN.test(`${line} `) || line.startsWith(NAME_LABEL);
  return isAmbiguous ? `${NAME_LABEL} ${line}` : line;
}

function formatBiome(biome: string): string {
  const text = removeSeparators(biome);
  const isAmbiguous = hasAnyPrefix(text, [
    TAG_PREFIX,
    BIOME_LABEL,
    NOTES_LABEL,
  ]);
  return isAmbiguous ? `${BIOME_LABEL} ${text}` : text;
}

function formatTags(tagLabels: readonly string[]): string {
  return tagLabels
    .map(label => replaceWithSpaces(removeSeparators(label), TAG_PREFIX))
    .filter(label => label !== '')
    .map(label => TAG_PREFIX + label)
    .join(' ');
}

function formatNotes(notes: string, isFirstField: boolean): string {
  const text = joinLines(notes);
  const isAmbiguous =
    isFirstField || hasAnyPrefix(text, [TAG_PREFIX, NOTES_LABEL]);
  return isAmbiguous && text !== '' ? `${NOTES_LABEL} ${text}` : text;
}

/**
 * Returns one line, "Name — X Y Z (Dimension) · biome · #tags · notes", without
 * its empty fields. Coordinates use the ASCII minus, which the game accepts.
 */
export function formatShareText(
  location: Omit<LocationFields, 'category'>,
  tagLabels: readonly string[],
): string {
  const {name, x, y, z, dimension, biome, notes} = location;
  const biomeText = formatBiome(biome ?? '');
  const tagsText = formatTags(tagLabels);
  return [
    `${formatName(name)} — ${x} ${y} ${z} (${DIMENSION_LABELS[dimension]})`,
    biomeText,
    tagsText,
    formatNotes(notes, biomeText === '' && tagsText === ''),
  ]
    .filter(field => field !== '')
    .join(` ${FIELD_SEPARATOR} `);
}
