import type {Dimension} from '@/models/dimension';

import {
  type ColumnMapping,
  getColumnField,
  hasAxisColumns,
} from './columnMapping';
import type {TableColumn} from './describeColumns';
import {matchHeaders} from './matchHeaders';
import {isMissingValue} from './values/isMissingValue';
import {parseCategory} from './values/parseCategory';
import {parseDimension} from './values/parseDimension';
import {isNumberText} from './values/parseNumber';
import {isCoordinatesText} from './values/splitCoordinates';

/** Returns the indexes of the unmapped columns in which at least half of the samples match. */
function findColumns(
  columns: TableColumn[],
  mapping: ColumnMapping,
  matchSample: (sample: string) => unknown,
): number[] {
  return columns
    .filter(({index}) => getColumnField(mapping, index) === undefined)
    .filter(
      ({samples}) => samples.filter(matchSample).length >= samples.length / 2,
    )
    .map(({index}) => index);
}

function isAxisText(text: string): boolean {
  return isNumberText(text) || isMissingValue(text);
}

function isNameText(text: string): boolean {
  return !isAxisText(text) && !isCoordinatesText(text) && !parseDimension(text);
}

/** Maps nothing when more than three numeric columns could be the axes. */
function guessAxes(
  columns: TableColumn[],
  mapping: ColumnMapping,
): ColumnMapping {
  const [coordinates] = findColumns(columns, mapping, isCoordinatesText);
  if (coordinates !== undefined) {
    return {coordinates};
  }
  const numericIndexes = findColumns(columns, mapping, isAxisText);
  // A single numeric column before the name is a row counter.
  const indexesAfterName = numericIndexes.filter(
    index => index > (mapping.name ?? -1),
  );
  const indexes =
    indexesAfterName.length >= 2 ? indexesAfterName : numericIndexes;
  if (indexes.length === 2) {
    return {x: indexes[0], z: indexes[1]};
  }
  return indexes.length === 3 && mapping.y === undefined
    ? {x: indexes[0], y: indexes[1], z: indexes[2]}
    : {};
}

/** Free text is identified only by the order "z, dimension, biome, category, tags, notes". */
function guessFreeText({z, category}: ColumnMapping): ColumnMapping {
  return z !== undefined && category === z + 3
    ? {dimension: z + 1, biome: z + 2, tags: z + 4, notes: z + 5}
    : {};
}

/** Maps columns by header, then the remaining fields by the columns' values. */
export function guessMapping(
  headers: string[],
  columns: TableColumn[],
): ColumnMapping {
  const mapping = matchHeaders(headers);
  mapping.name ??= findColumns(columns, mapping, isNameText)[0];
  mapping.dimension ??= findColumns(columns, mapping, parseDimension)[0];
  mapping.category ??= findColumns(columns, mapping, parseCategory)[0];
  if (!hasAxisColumns(mapping)) {
    Object.assign(mapping, guessAxes(columns, mapping));
  }
  if (mapping.name === undefined) {
    // A description is the name when no other column has text.
    return {...mapping, name: mapping.notes, notes: undefined};
  }
  const startsWithName =
    headers.length === 0 && mapping.name === columns[0]?.index;
  return startsWithName ? {...mapping, ...guessFreeText(mapping)} : mapping;
}

/** Returns the dimension in a header such as "Nether X", or the Overworld. */
export function guessDefaultDimension(
  headers: string[],
  mapping: ColumnMapping,
): Dimension {
  const header = headers[mapping.coordinates ?? mapping.x ?? -1] ?? '';
  return header.split(/[\W_]/).map(parseDimension).find(Boolean) ?? 'overworld';
}
