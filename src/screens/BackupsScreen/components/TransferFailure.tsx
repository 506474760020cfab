import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {IconCircle} from '@/components/IconCircle';
import {Notice} from '@/components/Notice';
import {ScreenFooter} from '@/components/ScreenFooter';

import type {StepProps} from '../BackupsStep';

const RETRY_LABELS = {write: 'Try again', read: 'Pick a file'};

export function TransferFailure({step, onClose}: StepProps<'failed'>) {
  return (
    <>
      <EmptyState
        artwork={<IconCircle icon={FileX} tone="error" size={72} />}
        title={step.title}
        message={step.message}>
        <Notice
          icon={ShieldCheck}
          tone="success"
          message="Your worlds haven’t been changed."
        />
      </EmptyState>
      <ScreenFooter>
        <Button label={RETRY_LABELS[step.kind]} onPress={step.onRetry} />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </ScreenFooter>
    </>
  );
}
