import type {ImportDraft} from '@/domain/import/createImportDraft';
import type {ImportPreview} from '@/domain/import/importPreview';
import type {ImportRefusedError} from '@/domain/import/ImportRefusedError';
import {hasFixedColumns} from '@/domain/import/importTable';
import type {World} from '@/models/world';
import type {PickedDocument} from '@/services/DocumentPicker';

/** `document` is null for pasted text. */
export interface ImportSource {
  document: PickedDocument | null;
  draft: ImportDraft;
}

export type ImportStep =
  | {name: 'source'}
  | {
      name: 'refused';
      document: PickedDocument | null;
      error: ImportRefusedError;
    }
  | {name: 'mapping'; source: ImportSource}
  | {name: 'preview'; source: ImportSource; parsedRows: ImportPreview}
  | {name: 'result'; world: World; preview: ImportPreview};

export type StepOf<Name extends ImportStep['name']> = Extract<
  ImportStep,
  {name: Name}
>;

export const SOURCE_STEP: ImportStep = {name: 'source'};

export function getPreviousStep(step: ImportStep): ImportStep {
  return step.name === 'preview' && !hasFixedColumns(step.source.draft.table)
    ? {name: 'mapping', source: step.source}
    : SOURCE_STEP;
}
