import {createRoot} from 'react-dom/client';

import type {Camera, CameraPermission} from '@/services/Camera';
import type {KeyValueStore} from '@/services/KeyValueStore';
import type {TextRecognizer} from '@/services/TextRecognizer';

import {CameraControls} from './CameraControls';
import {
  getCameraSettings,
  updateCameraSettings,
  useCameraSettings,
} from './cameraSettings';
import {createGameSession} from './createGameSession';
import {CAPTURE_PATH_PREFIX, GamePreview} from './GamePreview';
import {createRandom} from '../../test/createRandom';
import {createNoisyRecognizer} from '../../test/simulator/recognitionErrors';

declare global {
  interface Window {
    /** The controls, for scripts. The panel is hidden in a phone-sized window. */
    previewCamera: {updateSettings: typeof updateCameraSettings};
  }
}

async function grantAccess(): Promise<void> {
  updateCameraSettings({access: 'granted'});
}

function usePermission(): CameraPermission {
  const {access} = useCameraSettings();
  return {
    status: access === 'no-camera' ? 'granted' : access,
    requestPermission: grantAccess,
  };
}

function useIsAvailable(): boolean {
  return useCameraSettings().access !== 'no-camera';
}

/** Reads the captures of GamePreview. It finds no text in any other image. */
function createTextRecognizer(): TextRecognizer {
  const addRecognitionErrors = createNoisyRecognizer(createRandom(1));
  return {
    async recognizeText(imagePath) {
      const {recognition} = getCameraSettings();
      if (recognition === 'failing') {
        throw new Error("The recognition setting is 'failing'");
      }
      const text = imagePath.split(CAPTURE_PATH_PREFIX)[1] ?? '';
      return recognition === 'noisy' ? addRecognitionErrors(text) : text;
    },
  };
}

/** Creates a camera that sees a simulated game, and renders its controls into controlsElement. */
export function createPreviewCamera(
  keyValueStore: KeyValueStore,
  controlsElement: HTMLElement,
): {camera: Camera; textRecognizer: TextRecognizer} {
  const session = createGameSession(keyValueStore);
  createRoot(controlsElement).render(<CameraControls session={session} />);
  window.previewCamera = {updateSettings: updateCameraSettings};
  return {
    camera: {
      usePermission,
      useIsAvailable,
      openPermissionSettings: grantAccess,
      Preview: props => <GamePreview {...props} session={session} />,
    },
    textRecognizer: createTextRecognizer(),
  };
}
