import Expand from 'lucide-react-native/icons/expand';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';

import {Button} from '@/components/Button';
import {StatusView} from '@/components/StatusView';
import {TextButton} from '@/components/TextButton';
import {IMAGE_TOO_LARGE_MESSAGE} from '@/models/imageLimits';
import {useServices} from '@/services/ServicesContext';

import type {NoImageStatus} from '../useGalleryImport';

const CONTENTS = {
  picking: {
    icon: Images,
    tone: 'primary',
    title: 'Choose a screenshot',
    message: 'Use one that shows your coordinates. It never leaves your phone.',
  },
  denied: {
    icon: ImageOff,
    tone: 'warning',
    title: 'Photo access is off',
    message:
      'Wayblock needs it to read your screenshot. Turn it on in your phone’s settings, or type the coordinates.',
  },
  undecodable: {
    icon: FileWarning,
    tone: 'error',
    title: 'Couldn’t open this image',
    message:
      'It may be damaged, or in a format that Wayblock can’t read. Try a PNG or JPEG screenshot.',
  },
  oversized: {
    icon: Expand,
    tone: 'warning',
    title: 'This image is too large',
    message: IMAGE_TOO_LARGE_MESSAGE,
  },
} as const;

interface NoImageStateProps {
  status: NoImageStatus;
  onPickImage: () => void;
  onManualEntry: () => void;
}

export function NoImageState({
  status,
  onPickImage,
  onManualEntry,
}: NoImageStateProps) {
  // The system has one settings page for all of an app's permissions.
  const {openPermissionSettings} = useServices().camera;
  const isDenied = status === 'denied';
  return (
    <StatusView
      {...CONTENTS[status]}
      footer={
        <>
          {isDenied ? (
            <Button label="Open settings" onPress={openPermissionSettings} />
          ) : (
            <Button label="Choose an image" onPress={onPickImage} />
          )}
          <Button
            label="Manual entry"
            variant="secondary"
            onPress={onManualEntry}
          />
        </>
      }>
      {isDenied && <TextButton label="Try again" onPress={onPickImage} />}
    </StatusView>
  );
}
