import {useSetAtom} from 'jotai';
import {useEffect, useEffectEvent, useState} from 'react';

import {markBackupSavedAtom} from '@/atoms/backups';
import {useServices} from '@/services/ServicesContext';
import type {ShareOutcome} from '@/services/ShareSheet';

export type ExportOutcome = ShareOutcome | 'failed';

/** Hands a written backup to the save dialog on mount, and again or to the share sheet on request. */
export function useBackupExport(filePath: string) {
  const {documentPicker, shareSheet} = useServices();
  const markBackupSaved = useSetAtom(markBackupSavedAtom);
  const [outcome, setOutcome] = useState<ExportOutcome>('cancelled');
  const [isPending, setIsPending] = useState(true);

  async function runExport(exportFile: () => Promise<ShareOutcome>) {
    setIsPending(true);
    const nextOutcome = await exportFile().catch(() => 'failed' as const);
    if (nextOutcome === 'completed') {
      markBackupSaved();
    }
    if (nextOutcome !== 'cancelled' && outcome !== 'completed') {
      setOutcome(nextOutcome);
    }
    setIsPending(false);
  }

  function saveFile() {
    runExport(async () =>
      (await documentPicker.saveDocument(filePath)) ? 'completed' : 'cancelled',
    );
  }

  function shareFile() {
    runExport(() => shareSheet.shareFiles([filePath]));
  }

  const openSaveDialog = useEffectEvent(saveFile);
  useEffect(() => openSaveDialog(), []);

  return {outcome, isPending, saveFile, shareFile};
}
