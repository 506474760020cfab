import {formatCount} from '@/domain/format/numbers';

import type {ImportSource} from './ImportStep';

/** Returns "coords.csv · 4 rows". */
export function describeSource({document, draft}: ImportSource): string {
  return `${document?.fileName ?? 'Pasted text'} · ${formatCount(draft.table.rows.length, 'row')}`;
}
