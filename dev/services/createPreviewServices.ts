import type {Services} from '@/services/Services';

import {downloadFile} from './browserFiles';
import {createPreviewPickers} from './createPreviewPickers';
import {createPreviewStorage} from './createPreviewStorage';

/** Browser stand-ins for the device services other than the camera. Outputs without a browser equivalent are logged. */
export async function createPreviewServices(): Promise<
  Omit<Services, 'camera' | 'textRecognizer'>
> {
  const {keyValueStore, fileSystem} = await createPreviewStorage();
  return {
    keyValueStore,
    fileSystem,
    ...createPreviewPickers(fileSystem),
    speechSynthesizer: {
      speakText(text) {
        console.info(`speakText: ${text}`);
        const voice = speechSynthesis
          .getVoices()
          .find(
            ({localService, lang}) => localService && lang.startsWith('en'),
          );
        if (voice) {
          speechSynthesis.cancel();
          speechSynthesis.speak(
            Object.assign(new SpeechSynthesisUtterance(text), {voice}),
          );
        }
      },
      stopSpeech: () => speechSynthesis.cancel(),
    },
    vibrator: {triggerVibration: () => console.info('triggerVibration')},
    shareSheet: {
      shareText: async text => console.info(`shareText: ${text}`),
      async shareFiles(filePaths) {
        filePaths.forEach(filePath => downloadFile(fileSystem, filePath));
        return 'completed';
      },
    },
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => navigator.clipboard.writeText(text),
    },
    wakeLock: {
      acquireLock: () => console.info('acquireLock'),
      releaseLock: () => console.info('releaseLock'),
    },
  };
}
