import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ProgressBar} from '@/components/ProgressBar';
import {StatusView} from '@/components/StatusView';
import {useWakeLock} from '@/hooks/useWakeLock';

import type {StepProps} from '../BackupsStep';

const TRANSFERS = {
  write: {
    icon: Archive,
    title: 'Making your backup',
    message: 'Keep Wayblock open. Next, you’ll choose where to save it.',
  },
  read: {
    icon: ArchiveRestore,
    title: 'Checking the backup',
    message: 'Nothing changes until you’ve seen what’s in it.',
  },
};

export function TransferProgress({step, onClose}: StepProps<'progress'>) {
  const {icon, title, message} = TRANSFERS[step.kind];

  // The screen timeout would suspend the app during a long transfer.
  useWakeLock(true);

  return (
    <StatusView
      icon={icon}
      title={title}
      message={message}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}>
      <ProgressBar label={title} fraction={step.percentage / 100} />
      <AppText variant="caption" color="secondaryText" align="center" isTabular>
        {step.percentage}%
      </AppText>
    </StatusView>
  );
}
