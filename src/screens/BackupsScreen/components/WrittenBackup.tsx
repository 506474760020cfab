import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {StatusView} from '@/components/StatusView';
import {formatCount} from '@/domain/format/numbers';

import {BackupFileCard} from './BackupFileCard';
import type {StepProps} from '../BackupsStep';
import {useBackupExport} from '../useBackupExport';

const OUTCOMES = {
  cancelled: {
    icon: Archive,
    tone: 'primary',
    title: 'Your backup is ready',
    message:
      'It isn’t saved yet. Save it to a drive or share it, so it’s there if you lose this phone.',
  },
  completed: {
    icon: Check,
    tone: 'success',
    title: 'Backup saved',
    message: 'Restore it at any time, on this phone or a new one.',
  },
  unconfirmed: {
    icon: Share,
    tone: 'warning',
    title: 'Check that it arrived',
    message:
      'Wayblock can’t tell whether the other app kept the backup. Save the file too, to be sure.',
  },
  failed: {
    icon: TriangleAlert,
    tone: 'error',
    title: 'Couldn’t save it there',
    message: 'The backup isn’t saved yet. Try again, or choose another place.',
  },
} as const;

export function WrittenBackup({step: {file}, onClose}: StepProps<'written'>) {
  const {outcome, isPending, saveFile, shareFile} = useBackupExport(
    file.filePath,
  );
  return (
    <StatusView
      {...OUTCOMES[outcome]}
      footer={
        <ButtonRow>
          <Button
            label="Share"
            icon={Share}
            variant="secondary"
            isDisabled={isPending}
            onPress={shareFile}
          />
          {outcome === 'completed' ? (
            <Button label="Done" icon={Check} onPress={onClose} />
          ) : (
            <Button
              label="Save file"
              icon={Download}
              isLoading={isPending}
              onPress={saveFile}
            />
          )}
        </ButtonRow>
      }>
      <BackupFileCard file={file} />
      {file.missingImageCount > 0 && (
        <Notice
          icon={ImageOff}
          tone="warning"
          message={`Left out ${formatCount(file.missingImageCount, 'screenshot')} that this phone no longer has.`}
        />
      )}
    </StatusView>
  );
}
