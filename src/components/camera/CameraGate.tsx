import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type {PropsWithChildren} from 'react';
import {match} from 'ts-pattern';

import {useServices} from '@/services/ServicesContext';

import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {IconCircle} from '../IconCircle';

interface CameraGateProps extends PropsWithChildren {
  onManualEntry: () => void;
}

/** Renders its children when the camera can run. Otherwise it fills its parent with the reason. */
export function CameraGate({onManualEntry, children}: CameraGateProps) {
  const {camera} = useServices();
  const {status, requestPermission} = camera.usePermission();
  const isAvailable = camera.useIsAvailable();

  if (!isAvailable) {
    return (
      <EmptyState
        artwork={<IconCircle icon={CameraOff} tone="neutral" size={72} />}
        title="No camera found"
        message="This device has no back camera that Wayblock can use. You can still type your coordinates.">
        <Button label="Manual entry" onPress={onManualEntry} />
      </EmptyState>
    );
  }

  const manualEntryButton = (
    <Button label="Manual entry" variant="secondary" onPress={onManualEntry} />
  );
  return match(status)
    .with('granted', () => children)
    .with('undetermined', () => (
      <EmptyState
        artwork={<IconCircle icon={CameraIcon} size={72} />}
        title="Scan with your camera"
        message="Point it at the game and Wayblock reads your coordinates. No picture is kept, and nothing leaves your phone.">
        <Button label="Continue" onPress={requestPermission} />
        {manualEntryButton}
      </EmptyState>
    ))
    .with('denied', () => (
      <EmptyState
        artwork={<IconCircle icon={CameraOff} tone="warning" size={72} />}
        title="Camera access is off"
        message="Wayblock needs the camera to read coordinates from your game screen. Turn it on in Settings, or type them in.">
        <Button label="Open settings" onPress={camera.openPermissionSettings} />
        {manualEntryButton}
      </EmptyState>
    ))
    .exhaustive();
}
