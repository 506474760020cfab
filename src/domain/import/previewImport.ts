import type {Location} from '@/models/location';

import {createImportDraft} from './createImportDraft';
import type {ImportOptions, ImportPreview} from './importPreview';
import {parseRows} from './parseRows';
import {skipDuplicates} from './skipDuplicates';

/**
 * Runs the three steps of the Import screen in one call, with the guessed
 * options unless `optionOverrides` replaces them. Throws `ImportRefusedError`.
 */
export function previewImport(
  bytes: Uint8Array,
  optionOverrides: Partial<ImportOptions> = {},
  worldLocations: Location[] = [],
): ImportPreview {
  const {table, options} = createImportDraft(bytes);
  return skipDuplicates(
    parseRows(table, {...options, ...optionOverrides}),
    worldLocations,
  );
}
