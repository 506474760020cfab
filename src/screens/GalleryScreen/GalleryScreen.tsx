import Pencil from 'lucide-react-native/icons/pencil';

import {CaptureLayout} from '@/components/capture/CaptureLayout';
import {IconButton} from '@/components/IconButton';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useCaptureFlow} from '@/hooks/useCaptureFlow';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {NoImageState} from './components/NoImageState';
import {PickedImageView} from './components/PickedImageView';
import {useGalleryImport} from './useGalleryImport';

export function GalleryScreen({route}: ScreenProps<'Gallery'>) {
  const flow = useCaptureFlow(route.params);
  const {state, pickImage, editReading} = useGalleryImport();
  return (
    <CaptureLayout flow={flow}>
      <ScreenHeader title="From gallery" exitButton="close">
        {state.status === 'found' && (
          <IconButton
            icon={Pencil}
            label="Edit the numbers"
            onPress={editReading}
          />
        )}
      </ScreenHeader>
      {'image' in state ? (
        <PickedImageView
          key={state.image.filePath}
          flow={flow}
          state={state}
          onPickImage={pickImage}
        />
      ) : (
        <NoImageState
          status={state.status}
          onPickImage={pickImage}
          onManualEntry={flow.openManualEntry}
        />
      )}
    </CaptureLayout>
  );
}
