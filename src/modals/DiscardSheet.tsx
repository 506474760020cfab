import type {SheetVisibilityProps} from './BottomSheet';
import {ConfirmSheet} from './ConfirmSheet';

interface DiscardSheetProps extends SheetVisibilityProps {
  onConfirm: () => void;
  message?: string;
}

export function DiscardSheet({
  message = 'What you changed here hasn’t been saved.',
  ...props
}: DiscardSheetProps) {
  return (
    <ConfirmSheet
      {...props}
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
    />
  );
}
