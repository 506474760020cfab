import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {StatusView} from '@/components/StatusView';

import type {StepProps} from '../BackupsStep';

const RETRY_LABELS = {write: 'Try again', read: 'Choose another file'};

export function TransferFailure({step, onClose}: StepProps<'failed'>) {
  return (
    <StatusView
      icon={FileX}
      tone="error"
      title={step.title}
      message={step.message}
      footer={
        <>
          <Button label={RETRY_LABELS[step.kind]} onPress={step.onRetry} />
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      }>
      <Notice
        icon={ShieldCheck}
        tone="success"
        message="Your worlds haven’t been changed."
      />
    </StatusView>
  );
}
