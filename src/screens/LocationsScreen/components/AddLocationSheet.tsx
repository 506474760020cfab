import Image from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';

import {ActionSheet} from '@/modals/ActionSheet';
import type {SheetVisibilityProps} from '@/modals/BottomSheet';
import type {CaptureParams} from '@/navigation/ScreenParams';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function AddLocationSheet({
  worldId,
  ...sheetProps
}: SheetVisibilityProps & {worldId: string}) {
  const navigation = useAppNavigation();
  const captureParams: CaptureParams = {worldId, purpose: 'newLocation'};
  return (
    <ActionSheet
      {...sheetProps}
      title="Add a location"
      actions={[
        {
          label: 'Scan',
          description: 'Point the camera at your coordinates',
          icon: ScanLine,
          onPress: () => navigation.navigate('Scan', captureParams),
        },
        {
          label: 'From gallery',
          description: 'Read them from a screenshot',
          icon: Image,
          onPress: () => navigation.navigate('Gallery', captureParams),
        },
        {
          label: 'Manual',
          description: 'Type or paste the numbers',
          icon: Keyboard,
          onPress: () => navigation.navigate('LocationForm', {worldId}),
        },
      ]}
    />
  );
}
