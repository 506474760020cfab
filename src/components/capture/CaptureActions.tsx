import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import type {CaptureParams} from '@/navigation/ScreenParams';

import {Button} from '../Button';
import {Column, Row} from '../Stack';

interface CaptureActionsProps {
  purpose: CaptureParams['purpose'];
  onUse: () => void;
  onSetPosition: () => void;
  onRetry: () => void;
  hasOnlyMainAction?: boolean;
}

export function CaptureActions({
  purpose,
  onUse,
  onSetPosition,
  onRetry,
  hasOnlyMainAction = false,
}: CaptureActionsProps) {
  const positionAction = {label: 'Set as my position', onPress: onSetPosition};
  // To a player who came to set a position, "Use" would read as doing that.
  const [mainAction, otherAction] =
    purpose === 'position'
      ? [positionAction, {label: 'Save as location', onPress: onUse}]
      : [{label: 'Use', onPress: onUse}, positionAction];
  return (
    <Column $gap={8}>
      <Button {...mainAction} />
      {!hasOnlyMainAction && (
        <Row $gap={8}>
          <Column $fill>
            <Button {...otherAction} variant="secondary" />
          </Column>
          <Button
            label="Retry"
            icon={RotateCcw}
            variant="secondary"
            onPress={onRetry}
          />
        </Row>
      )}
    </Column>
  );
}
