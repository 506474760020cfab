import {utf8fromString} from '@exodus/bytes/utf8.js';

import type {ImportOptions} from '@/domain/import/importPreview';
import {previewImport} from '@/domain/import/previewImport';

export function previewText(text: string, options?: Partial<ImportOptions>) {
  return previewImport(utf8fromString(text), options);
}

/** Returns "Name: X Y Z dimension" for each valid row, then "Row N: reason" for each rejected row. */
export function summarizeImport(
  text: string,
  options?: Partial<ImportOptions>,
): string[] {
  const {validRows, rejectedRows} = previewText(text, options);
  return [
    ...validRows.map(
      ({name, x, y, z, dimension}) => `${name}: ${x} ${y} ${z} ${dimension}`,
    ),
    ...rejectedRows.map(({rowNumber, reason}) => `Row ${rowNumber}: ${reason}`),
  ];
}

/** Returns a header and `rowCount` distinct valid rows. */
export function buildCsv(rowCount: number): string {
  const rows = Array.from(
    {length: rowCount},
    (_, index) => `Mine,${index},64,0`,
  );
  return `name,x,y,z\n${rows.join('\n')}`;
}
