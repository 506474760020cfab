import {useSetAtom} from 'jotai';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {openBackupAtom, writeBackupAtom} from '@/atoms/backups';
import type {ScreenParams} from '@/navigation/ScreenParams';
import type {PickedDocument} from '@/services/DocumentPicker';
import {useServices} from '@/services/ServicesContext';
import type {TransferOptions} from '@/storage/backup/transfer';

import type {BackupsStep, TransferKind} from './BackupsStep';
import {describeTransferError} from './describeTransferError';

const OVERVIEW: BackupsStep = {name: 'overview'};

/** Runs one transfer at a time. Starting another, closing it or leaving the screen aborts it. */
export function useBackupsFlow(params: ScreenParams['Backups']) {
  const {documentPicker} = useServices();
  const writeBackup = useSetAtom(writeBackupAtom);
  const openBackup = useSetAtom(openBackupAtom);
  const [step, setStep] = useState<BackupsStep>(OVERVIEW);
  const controllerRef = useRef<AbortController>(null);

  function showStep(nextStep: BackupsStep) {
    controllerRef.current?.abort();
    setStep(nextStep);
  }

  async function runTransfer(
    kind: TransferKind,
    transferFile: (options: TransferOptions) => Promise<BackupsStep>,
    onRetry: () => void,
  ) {
    showStep({name: 'progress', kind, percentage: 0});
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    let percentage = 0;

    function handleProgress(fraction: number) {
      if (Math.floor(fraction * 100) > percentage) {
        percentage = Math.floor(fraction * 100);
        setStep({name: 'progress', kind, percentage});
      }
    }

    const nextStep = await transferFile({
      signal,
      onProgress: handleProgress,
    }).catch((error): BackupsStep => ({
      name: 'failed',
      kind,
      onRetry,
      ...describeTransferError(error, kind),
    }));
    if (!signal.aborted) {
      setStep(nextStep);
    }
  }

  /** A `worldId` of null makes a full backup. */
  function startBackup(worldId: string | null) {
    runTransfer(
      'write',
      async options => ({
        name: 'written',
        file: await writeBackup(worldId, options),
      }),
      () => startBackup(worldId),
    );
  }

  /** Opens the document picker unless `pickedDocument` is given. */
  function startRestore(pickedDocument?: PickedDocument) {
    runTransfer(
      'read',
      async options => {
        const document =
          pickedDocument ?? (await documentPicker.pickDocument());
        if (document === null) {
          return OVERVIEW;
        }
        const backup = await openBackup(document.filePath, options);
        return {name: 'contents', fileName: document.fileName, backup};
      },
      () => startRestore(),
    );
  }

  const applyParams = useEffectEvent(
    ({worldId, document}: ScreenParams['Backups']) => {
      if (document !== undefined) {
        startRestore(document);
      } else if (worldId !== undefined) {
        startBackup(worldId);
      }
    },
  );
  useEffect(
    () => applyParams({worldId: params.worldId, document: params.document}),
    [params.worldId, params.document],
  );
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    step,
    startBackup,
    startRestore,
    closeStep: () => showStep(OVERVIEW),
    showRestored: (message: string) => showStep({name: 'restored', message}),
  };
}
