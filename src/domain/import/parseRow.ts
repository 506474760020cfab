import {DEFAULT_Y} from '@/models/coordinates';
import {type Dimension, DIMENSION_LABELS} from '@/models/dimension';

import {type ColumnMapping, IMPORT_FIELDS} from './columnMapping';
import {getAxisCells} from './getAxisCells';
import type {ValidRow} from './importPreview';
import {type Cell, getCell, getCellText, type TableRow} from './importTable';
import {parseAxis} from './parseAxis';
import {quoteValue, rejectValue, RowRejectedError} from './RowRejectedError';
import {validateFields, validateTagLabel} from './validateFields';
import {isMissingValue} from './values/isMissingValue';
import {parseCategory} from './values/parseCategory';
import {parseDimension} from './values/parseDimension';
import type {DecimalMark} from './values/parseNumber';

/** The decoder substitutes this for each invalid byte sequence. */
const REPLACEMENT_CHARACTER = '\uFFFD';

interface RowContext {
  mapping: ColumnMapping;
  getDecimalMark: () => DecimalMark | null;
  defaultDimension: Dimension;
}

function readText(cells: Cell[], columnIndex: number | undefined): string {
  return getCellText(getCell(cells, columnIndex));
}

function assertDecoded(cells: Cell[], mapping: ColumnMapping): void {
  for (const field of IMPORT_FIELDS) {
    const text = readText(cells, mapping[field]);
    if (text.includes(REPLACEMENT_CHARACTER)) {
      rejectValue(
        field,
        text,
        'has unreadable characters',
        'Save the file as UTF-8 (“CSV UTF-8” in Excel).',
      );
    }
  }
}

function readCoordinates(cells: Cell[], {mapping, getDecimalMark}: RowContext) {
  const axes =
    getAxisCells(cells, mapping) ??
    rejectValue(
      'coordinates',
      readText(cells, mapping.coordinates),
      'isn’t two or three numbers',
      'Write X Y Z or X Z, like 120 64 -340.',
    );
  return {
    x: parseAxis('x', axes.x, getDecimalMark),
    y: isMissingValue(getCellText(axes.y))
      ? undefined
      : parseAxis('y', axes.y, getDecimalMark),
    z: parseAxis('z', axes.z, getDecimalMark),
  };
}

function readDimension(text: string): Dimension | undefined {
  if (text === '') {
    return undefined;
  }
  return (
    parseDimension(text) ??
    rejectValue(
      'dimension',
      text,
      'Wayblock doesn’t know',
      'Use Overworld, Nether or End.',
    )
  );
}

function readTags(cell: Cell): string[] {
  const labels = Array.isArray(cell) ? cell : String(cell).split(';');
  return labels.map(validateTagLabel).filter(label => label !== '');
}

/** Throws `RowRejectedError` for the first invalid value. */
export function parseRow(
  {rowNumber, cells, problem, headingDimension}: TableRow,
  context: RowContext,
): ValidRow {
  const {mapping, defaultDimension} = context;
  if (problem) {
    throw new RowRejectedError(problem.reason, problem.fix);
  }
  // One search of the row is faster than one for each field.
  if (cells.join().includes(REPLACEMENT_CHARACTER)) {
    assertDecoded(cells, mapping);
  }
  const {x, y, z} = readCoordinates(cells, context);
  const dimension = readDimension(readText(cells, mapping.dimension));
  const categoryText = readText(cells, mapping.category);
  const category = parseCategory(categoryText);
  const fields = validateFields({
    name: readText(cells, mapping.name).replaceAll('\n', ' '),
    x,
    y: y ?? DEFAULT_Y,
    z,
    dimension: dimension ?? headingDimension ?? defaultDimension,
    biome: readText(cells, mapping.biome) || null,
    category: category ?? 'other',
    notes: readText(cells, mapping.notes),
  });

  // `describeAssumptions` reports the default of an unmapped field once for all rows.
  const appliedDefaults: string[] = [];
  if (y === undefined) {
    appliedDefaults.push(`Y set to ${DEFAULT_Y}`);
  }
  if (!dimension && (headingDimension || mapping.dimension !== undefined)) {
    appliedDefaults.push(
      `Dimension set to ${DIMENSION_LABELS[fields.dimension]}`,
    );
  }
  if (!category && mapping.category !== undefined) {
    appliedDefaults.push(
      categoryText
        ? `Type ${quoteValue(categoryText)} set to Other`
        : 'Type set to Other',
    );
  }
  return Object.assign(fields, {
    rowNumber,
    tags: readTags(getCell(cells, mapping.tags)),
    appliedDefaults,
  });
}
