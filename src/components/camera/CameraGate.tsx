import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type {PropsWithChildren} from 'react';
import {match} from 'ts-pattern';

import {useServices} from '@/services/ServicesContext';

import {Button} from '../Button';
import {StatusView} from '../StatusView';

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
      <StatusView
        icon={CameraOff}
        tone="neutral"
        title="No camera found"
        message="This phone has no back camera that Wayblock can use. You can still type your coordinates."
        footer={<Button label="Manual entry" onPress={onManualEntry} />}
      />
    );
  }

  const manualEntryButton = (
    <Button label="Manual entry" variant="secondary" onPress={onManualEntry} />
  );
  return match(status)
    .with('granted', () => children)
    .with('undetermined', () => (
      <StatusView
        icon={CameraIcon}
        title="Scan with your camera"
        message="Point it at the game and Wayblock reads your coordinates. No picture is kept, and nothing leaves your phone."
        footer={
          <>
            <Button label="Continue" onPress={requestPermission} />
            {manualEntryButton}
          </>
        }
      />
    ))
    .with('denied', () => (
      <StatusView
        icon={CameraOff}
        tone="warning"
        title="Camera access is off"
        message="Wayblock needs the camera to read coordinates from your game screen. Turn it on in your phone’s settings, or type them in."
        footer={
          <>
            <Button
              label="Open settings"
              onPress={camera.openPermissionSettings}
            />
            {manualEntryButton}
          </>
        }
      />
    ))
    .exhaustive();
}
