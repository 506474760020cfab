import ImageIcon from 'lucide-react-native/icons/image';

import {CameraGate} from '@/components/camera/CameraGate';
import {CaptureLayout} from '@/components/capture/CaptureLayout';
import {IconButton} from '@/components/IconButton';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useCaptureFlow} from '@/hooks/useCaptureFlow';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {Scanner} from './components/Scanner';
import * as S from './ScanScreen.style';

export function ScanScreen({navigation, route}: ScreenProps<'Scan'>) {
  const flow = useCaptureFlow(route.params);
  return (
    <CaptureLayout flow={flow}>
      <S.HeaderLayer>
        <ScreenHeader title="Scan" exitButton="close">
          <IconButton
            icon={ImageIcon}
            label="From gallery"
            onPress={() => navigation.navigate('Gallery', route.params)}
          />
        </ScreenHeader>
      </S.HeaderLayer>
      <CameraGate onManualEntry={flow.openManualEntry}>
        <Scanner flow={flow} />
      </CameraGate>
    </CaptureLayout>
  );
}
