import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Column} from '@/components/Stack';

import {BottomSheet, type SheetVisibilityProps} from './BottomSheet';

interface ConfirmSheetProps extends SheetVisibilityProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Confirming calls `onClose`, then `onConfirm`. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive = false,
  ...sheetProps
}: ConfirmSheetProps) {
  function handleConfirm() {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <Column $gap={8}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={handleConfirm}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </Column>
      }>
      <Message color="secondaryText">{message}</Message>
    </BottomSheet>
  );
}

const Message = styled(AppText)`
  padding-bottom: 8px;
`;
