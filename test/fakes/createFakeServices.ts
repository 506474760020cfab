import type {PickedDocument} from '@/services/DocumentPicker';
import type {ImagePickerResult} from '@/services/ImagePicker';
import type {Services} from '@/services/Services';
import type {ShareOutcome} from '@/services/ShareSheet';

import {createFakeCamera} from './createFakeCamera';
import {createMemoryFileSystem} from './createMemoryFileSystem';
import {createMemoryKeyValueStore} from './createMemoryKeyValueStore';

/** In-memory storage and recording fakes. Pickers are cancelled unless a test sets a result. */
export function createFakeServices() {
  return {
    keyValueStore: createMemoryKeyValueStore(),
    fileSystem: createMemoryFileSystem(),
    camera: createFakeCamera(),
    textRecognizer: {recognizeText: jest.fn(async () => '')},
    speechSynthesizer: {speakText: jest.fn(), stopSpeech: jest.fn()},
    vibrator: {triggerVibration: jest.fn()},
    imagePicker: {
      pickImages: jest.fn(async (): Promise<ImagePickerResult> => ({
        status: 'cancelled',
      })),
    },
    documentPicker: {
      pickDocument: jest.fn(async (): Promise<PickedDocument | null> => null),
      saveDocument: jest.fn(async () => true),
    },
    shareSheet: {
      shareText: jest.fn(async () => {}),
      shareFiles: jest.fn(async (): Promise<ShareOutcome> => 'completed'),
    },
    clipboard: {getText: jest.fn(async () => ''), setText: jest.fn()},
    wakeLock: {acquireLock: jest.fn(), releaseLock: jest.fn()},
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
