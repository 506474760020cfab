import Expand from 'lucide-react-native/icons/expand';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {IconCircle} from '@/components/IconCircle';
import {TextButton} from '@/components/TextButton';
import {IMAGE_TOO_LARGE_MESSAGE} from '@/models/imageLimits';
import {useServices} from '@/services/ServicesContext';

import type {NoImageStatus} from '../useGalleryImport';

const CONTENTS = {
  picking: {
    icon: Images,
    tone: 'primary',
    title: 'Pick a screenshot',
    message:
      'Choose one that shows your coordinates. It is read on your phone and never leaves it.',
  },
  denied: {
    icon: ImageOff,
    tone: 'warning',
    title: 'Photo access is off',
    message:
      'Wayblock needs it to read the screenshot you pick. Turn it on in Settings, or type the coordinates.',
  },
  undecodable: {
    icon: FileWarning,
    tone: 'error',
    title: 'Can’t open this image',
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
  const {icon, tone, title, message} = CONTENTS[status];
  const isDenied = status === 'denied';
  return (
    <EmptyState
      artwork={<IconCircle icon={icon} tone={tone} size={72} />}
      title={title}
      message={message}>
      {isDenied ? (
        <Button label="Open settings" onPress={openPermissionSettings} />
      ) : (
        <Button label="Pick an image" onPress={onPickImage} />
      )}
      <Button
        label="Manual entry"
        variant="secondary"
        onPress={onManualEntry}
      />
      {isDenied && <TextButton label="Try again" onPress={onPickImage} />}
    </EmptyState>
  );
}
