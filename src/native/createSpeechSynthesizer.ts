import {Platform} from 'react-native';
import Tts from 'react-native-tts';

import type {SpeechSynthesizer} from '@/services/SpeechSynthesizer';

const LANGUAGE = 'en-US';

/** Rejects when every English voice needs a network connection or a download. */
async function selectOfflineVoice() {
  if (Platform.OS === 'ios') {
    // Every iOS voice is offline, and the voice list includes sound effects.
    await Tts.setDefaultLanguage(LANGUAGE);
    return;
  }
  const offlineVoices = (await Tts.voices()).filter(
    voice =>
      voice.language.startsWith('en') &&
      !voice.networkConnectionRequired &&
      !voice.notInstalled,
  );
  const voice =
    offlineVoices.find(({language}) => language === LANGUAGE) ??
    offlineVoices[0];
  if (voice === undefined) {
    throw new Error('No offline English voice is installed');
  }
  await Tts.setDefaultVoice(voice.id);
}

async function initializeEngine() {
  await Tts.getInitStatus();
  await selectOfflineVoice();
  // Lowers other audio during speech. On iOS it also overrides the silent switch.
  await Tts.setDucking(true);
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let initialization: Promise<void> | null = null;
  let latestRequestId = 0;

  /** The next request initializes again, since the player may have installed a voice. */
  function resetInitialization() {
    initialization = null;
  }

  async function replaceUtterance(text: string, requestId: number) {
    initialization ??= initializeEngine();
    await initialization;
    await Tts.stop(false);
    if (requestId === latestRequestId) {
      await Tts.speak(text);
    }
  }

  return {
    speakText(text) {
      latestRequestId += 1;
      replaceUtterance(text, latestRequestId).catch(resetInitialization);
    },
    stopSpeech() {
      latestRequestId += 1;
      initialization?.then(() => Tts.stop(false)).catch(resetInitialization);
    },
  };
}
