import {z} from 'zod';

import {parseShareLine} from '@/domain/share/parseShareLine';
import {BACKUP_FORMAT} from '@/models/backup';

import {createLargeBackupError, MAX_IMPORT_ROW_COUNT} from '../importLimits';
import {ImportRefusedError} from '../ImportRefusedError';
import type {ImportTable} from '../importTable';
import {readBackup} from './readBackup';
import {tabulateRecords} from './tabulateRecords';

/** An opening brace, unless it encloses plain words as in "{WIP} Base". */
const JSON_START_PATTERN = /^\s*(?:\/\/.*\n\s*)?(?:\[\s*)?\{(?![^:"\n]+\})/;

const backupOutlineSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  locations: z.array(z.unknown()).catch([]),
});

/** Returns undefined when `text` is another format. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const [firstLine = ''] = text.split('\n', 1);
    if (JSON_START_PATTERN.test(text) && !parseShareLine(firstLine)) {
      throw new ImportRefusedError(
        'unreadable',
        'Its JSON is cut off or has a typo. Check for a missing bracket, a comment or an extra comma, or export it again.',
      );
    }
    return undefined;
  }
}

/** Reads an array of objects or a backup. Returns null when `text` is not JSON. */
export function readJson(text: string): ImportTable | null {
  const json = parseJson(text);
  if (json === undefined) {
    return null;
  }
  if (Array.isArray(json)) {
    return tabulateRecords(json, 'json');
  }
  const {data: outline} = backupOutlineSchema.safeParse(json);
  if (!outline) {
    throw new ImportRefusedError(
      'unreadable',
      'Its JSON isn’t a list of locations or a backup. Write it like [{"name": "Home", "x": 120, "z": -340}].',
    );
  }
  if (outline.locations.length > MAX_IMPORT_ROW_COUNT) {
    throw createLargeBackupError();
  }
  return readBackup(json);
}
