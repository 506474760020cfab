import {describeColumns, type TableColumn} from './describeColumns';
import {guessDefaultDimension, guessMapping} from './guessMapping';
import type {ImportOptions} from './importPreview';
import type {ImportTable} from './importTable';
import {readTable} from './sources/readTable';

export interface ImportDraft {
  table: ImportTable;
  columns: TableColumn[];
  options: ImportOptions;
}

/** Reads a source and guesses its options, without validating rows. Throws `ImportRefusedError`. */
export function createImportDraft(bytes: Uint8Array): ImportDraft {
  const table = readTable(bytes);
  const columns = describeColumns(table);
  const mapping = guessMapping(table.headers, columns);
  const defaultDimension = guessDefaultDimension(table.headers, mapping);
  return {table, columns, options: {mapping, defaultDimension}};
}
