import type {SheetVisibilityProps} from './BottomSheet';
import {ConfirmSheet} from './ConfirmSheet';

export function DiscardSheet(
  props: SheetVisibilityProps & {onConfirm: () => void},
) {
  return (
    <ConfirmSheet
      {...props}
      title="Discard changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
    />
  );
}
