import {atom, createStore, useAtomValue} from 'jotai';

import {TRAVEL_SPEEDS} from '@/models/travelMode';
import {EDITIONS} from '@/models/world';

const ICE_BOAT_SPEED = 70;

export const CAMERA_OPTIONS = {
  /** `auto` is the edition of the world that was opened last. */
  edition: ['auto', ...EDITIONS],
  motion: ['still', 'forward', 'follow'],
  /** Blocks per second. */
  speed: [...Object.values(TRAVEL_SPEEDS), ICE_BOAT_SPEED],
  recognition: ['exact', 'noisy', 'covered', 'failing'],
  access: ['granted', 'undetermined', 'denied', 'no-camera'],
} as const;

export type CameraSettings = {
  [Name in keyof typeof CAMERA_OPTIONS]: (typeof CAMERA_OPTIONS)[Name][number];
};

/** Separate from the app's store, as the controls render outside the app. */
const cameraStore = createStore();

const cameraSettingsAtom = atom<CameraSettings>({
  edition: 'auto',
  motion: 'still',
  speed: TRAVEL_SPEEDS.walk,
  recognition: 'exact',
  access: 'granted',
});

export function updateCameraSettings(changes: Partial<CameraSettings>): void {
  cameraStore.set(cameraSettingsAtom, settings => ({...settings, ...changes}));
}

export function useCameraSettings(): CameraSettings {
  return useAtomValue(cameraSettingsAtom, {store: cameraStore});
}

export function getCameraSettings(): CameraSettings {
  return cameraStore.get(cameraSettingsAtom);
}
