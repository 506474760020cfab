import {AppText} from '@/components/AppText';
import type {Edition} from '@/models/world';
import type {CameraFraming} from '@/services/Camera';

import * as S from '../ScanScreen.style';

const HINTS: Record<Edition, string> = {
  java: 'Fit XYZ and Facing in the box',
  bedrock: 'Fit the Position line in the box',
};

interface AimingHintProps {
  edition: Edition;
  framing: CameraFraming;
}

export function AimingHint({edition, framing: {box}}: AimingHintProps) {
  return (
    <S.Hint pointerEvents="none" style={{top: box.y + box.height}}>
      <AppText weight="semiBold" align="center">
        {HINTS[edition]}
      </AppText>
      <AppText variant="caption" align="center">
        Pinch to zoom · Tap to focus
      </AppText>
    </S.Hint>
  );
}
