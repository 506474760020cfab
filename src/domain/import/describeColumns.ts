import {assertColumnCount} from './importLimits';
import {getCellText, type ImportTable} from './importTable';

const MAX_SAMPLE_COUNT = 20;

export interface TableColumn {
  index: number;
  /** The header, or "Column 3" without one. */
  label: string;
  /** The first non-empty values. */
  samples: string[];
}

/** Returns the columns that contain at least one value. */
export function describeColumns({headers, rows}: ImportTable): TableColumn[] {
  const samplesByIndex: string[][] = [];
  for (const {cells} of rows) {
    cells.forEach((cell, index) => {
      const samples = (samplesByIndex[index] ??= []);
      if (samples.length < MAX_SAMPLE_COUNT && getCellText(cell) !== '') {
        samples.push(getCellText(cell));
      }
    });
  }
  const columns = samplesByIndex
    .map((samples, index) => ({
      index,
      label: headers[index]?.trim() || `Column ${index + 1}`,
      samples,
    }))
    .filter(column => column.samples.length > 0);
  assertColumnCount(columns.length);
  return columns;
}
