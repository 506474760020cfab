import {useAtomValue, useStore} from 'jotai';
import {useState} from 'react';

import {restoreBackupAtom} from '@/atoms/backups';
import {databaseAtom} from '@/atoms/database';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {ScreenFooter} from '@/components/ScreenFooter';
import {useSingleSubmit} from '@/hooks/useSingleSubmit';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {RestoreMode} from '@/models/backup';

import {BackupSummary} from './BackupSummary';
import type {StepProps} from '../BackupsStep';
import {
  describeMerge,
  describeReplacement,
  describeRestoreResult,
} from '../restoreText';

interface BackupContentsProps extends Pick<StepProps<'contents'>, 'step'> {
  onRestored: (message: string) => void;
}

export function BackupContents({
  step: {backup, fileName},
  onRestored,
}: BackupContentsProps) {
  const store = useStore();
  const database = useAtomValue(databaseAtom);
  const [modeToConfirm, setModeToConfirm] = useState<RestoreMode | null>(null);

  const restoreBackup = useSingleSubmit((mode: RestoreMode) => {
    const isRestored = store.set(restoreBackupAtom, {backup, mode});
    if (isRestored) {
      onRestored(
        describeRestoreResult(mode, backup, database, store.get(databaseAtom)),
      );
    }
    return isRestored;
  });

  return (
    <>
      <BackupSummary backup={backup} fileName={fileName} />
      <ScreenFooter>
        {backup.scope === 'world' ? (
          <Button
            label="Add as new world"
            onPress={() => restoreBackup('addWorld')}
          />
        ) : (
          <ButtonRow>
            <Button
              label="Replace all"
              variant="secondary"
              onPress={() => setModeToConfirm('replaceAll')}
            />
            <Button label="Merge" onPress={() => setModeToConfirm('merge')} />
          </ButtonRow>
        )}
      </ScreenFooter>
      <ConfirmSheet
        isVisible={modeToConfirm === 'replaceAll'}
        title="Replace everything?"
        message={describeReplacement(database, backup)}
        confirmLabel="Replace everything"
        isDestructive={database.worlds.length > 0}
        onConfirm={() => restoreBackup('replaceAll')}
        onClose={() => setModeToConfirm(null)}
      />
      <ConfirmSheet
        isVisible={modeToConfirm === 'merge'}
        title="Merge this backup?"
        message={describeMerge(database, backup)}
        confirmLabel="Merge backup"
        onConfirm={() => restoreBackup('merge')}
        onClose={() => setModeToConfirm(null)}
      />
    </>
  );
}
