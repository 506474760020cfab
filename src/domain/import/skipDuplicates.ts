import {formatCoordinates} from '@/domain/format/numbers';
import {getDuplicateKey} from '@/domain/locations/duplicates';
import type {Location} from '@/models/location';

import type {ImportPreview, RejectedRow, ValidRow} from './importPreview';

function rejectDuplicate(
  row: ValidRow,
  originalRowNumber: number | undefined,
): RejectedRow {
  const origin =
    originalRowNumber === undefined ? 'this world' : `row ${originalRowNumber}`;
  return {
    rowNumber: row.rowNumber,
    name: row.name,
    reason: `Already in ${origin}, at ${formatCoordinates(row)}`,
    fix: 'Rename it to keep both.',
  };
}

/** Rejects each valid row that repeats one of `worldLocations` or an earlier row. */
export function skipDuplicates(
  preview: ImportPreview,
  worldLocations: Location[],
): ImportPreview {
  const savedKeys = new Set(worldLocations.map(getDuplicateKey));
  const rowNumbersByKey = new Map<string, number>();
  const validRows: ValidRow[] = [];
  const rejectedRows = preview.rejectedRows.slice();
  for (const row of preview.validRows) {
    const key = getDuplicateKey(row);
    if (savedKeys.has(key) || rowNumbersByKey.has(key)) {
      rejectedRows.push(rejectDuplicate(row, rowNumbersByKey.get(key)));
    } else {
      rowNumbersByKey.set(key, row.rowNumber);
      validRows.push(row);
    }
  }
  rejectedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return {validRows, rejectedRows};
}
