import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {useSetAtom} from 'jotai';
import {useState} from 'react';

import {importLocationsAtom} from '@/atoms/importLocations';
import {formatCount} from '@/domain/format/numbers';
import {createImportDraft} from '@/domain/import/createImportDraft';
import type {ImportPreview} from '@/domain/import/importPreview';
import {ImportRefusedError} from '@/domain/import/ImportRefusedError';
import {hasFixedColumns} from '@/domain/import/importTable';
import {parseRows} from '@/domain/import/parseRows';
import type {World} from '@/models/world';
import type {PickedDocument} from '@/services/DocumentPicker';
import {useServices} from '@/services/ServicesContext';
import {readImportFile} from '@/storage/readImportFile';

import {type ImportSource, type ImportStep, SOURCE_STEP} from './ImportStep';
import {useBlockingTask} from './useBlockingTask';

/** Below these sizes the progress view would only flash. */
const MIN_PROGRESS_BYTE_COUNT = 50_000;
const MIN_PROGRESS_ROW_COUNT = 1000;

function createPreviewStep(source: ImportSource): ImportStep {
  const {table, options} = source.draft;
  return {name: 'preview', source, parsedRows: parseRows(table, options)};
}

function createRefusedStep(
  document: PickedDocument | null,
  cause: unknown,
): ImportStep {
  const error =
    cause instanceof ImportRefusedError
      ? cause
      : new ImportRefusedError(
          'unreadable',
          'The file didn’t open. Check that it’s on this phone and isn’t empty, then choose it again.',
        );
  return {name: 'refused', document, error};
}

export function useImportFlow() {
  const {documentPicker, fileSystem} = useServices();
  const importLocations = useSetAtom(importLocationsAtom);
  const {progressTitle, runTask} = useBlockingTask();
  const [step, setStep] = useState(SOURCE_STEP);
  const [text, setText] = useState('');

  function openSource(document: PickedDocument | null) {
    const isLarge =
      (document?.byteCount ?? text.length) >= MIN_PROGRESS_BYTE_COUNT;
    runTask(isLarge ? 'Reading your list' : null, async () => {
      try {
        const bytes = document
          ? await readImportFile(fileSystem, document)
          : utf8fromStringLoose(text);
        const source = {document, draft: createImportDraft(bytes)};
        setStep(
          hasFixedColumns(source.draft.table)
            ? createPreviewStep(source)
            : {name: 'mapping', source},
        );
      } catch (error) {
        setStep(createRefusedStep(document, error));
      }
    });
  }

  function pickFile() {
    documentPicker.pickDocument().then(
      document => document && openSource(document),
      error => setStep(createRefusedStep(null, error)),
    );
  }

  function showPreview(source: ImportSource) {
    const rowCount = source.draft.table.rows.length;
    const title = `Checking ${formatCount(rowCount, 'row')}`;
    runTask(rowCount >= MIN_PROGRESS_ROW_COUNT ? title : null, () =>
      setStep(createPreviewStep(source)),
    );
  }

  function commitImport(
    {document}: ImportSource,
    world: World,
    preview: ImportPreview,
  ) {
    const rows = preview.validRows;
    const title = `Adding ${formatCount(rows.length, 'location')}`;
    runTask(rows.length >= MIN_PROGRESS_ROW_COUNT ? title : null, () => {
      if (importLocations({worldId: world.id, rows})) {
        setStep({name: 'result', world, preview});
        setText(document ? text : '');
      }
    });
  }

  return {
    step,
    setStep,
    text,
    setText,
    progressTitle,
    pickFile,
    openText: () => openSource(null),
    showPreview,
    commitImport,
  };
}
