import {setImmediate as flushPromises} from 'node:timers/promises';
import {Platform} from 'react-native';
import Tts from 'react-native-tts';

import {createSpeechSynthesizer} from './createSpeechSynthesizer';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-tts', () => ({
  getInitStatus: jest.fn(),
  voices: jest.fn(),
  setDefaultVoice: jest.fn(),
  setDefaultLanguage: jest.fn(),
  setDucking: jest.fn(),
  stop: jest.fn(),
  speak: jest.fn(),
}));

const OFFLINE_VOICE = {
  id: 'en-us-local',
  language: 'en-US',
  networkConnectionRequired: false,
  notInstalled: false,
};
const BRITISH_VOICE = {...OFFLINE_VOICE, id: 'en-gb-local', language: 'en-GB'};
const NETWORK_VOICE = {
  ...OFFLINE_VOICE,
  id: 'en-us-network',
  networkConnectionRequired: true,
};

let synthesizer;

async function speakAndWait(text) {
  synthesizer.speakText(text);
  await flushPromises();
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  Tts.voices.mockResolvedValue([NETWORK_VOICE, BRITISH_VOICE, OFFLINE_VOICE]);
  synthesizer = createSpeechSynthesizer();
});

test('prefers an offline US English voice on Android', async () => {
  await speakAndWait('Arrived');

  expect(Tts.setDefaultVoice).toHaveBeenCalledWith('en-us-local');
});

test('falls back to another offline English voice', async () => {
  Tts.voices.mockResolvedValue([NETWORK_VOICE, BRITISH_VOICE]);

  await speakAndWait('Arrived');

  expect(Tts.setDefaultVoice).toHaveBeenCalledWith('en-gb-local');
});

test('uses the default English voice on iOS', async () => {
  Platform.OS = 'ios';

  await speakAndWait('Arrived');

  expect(Tts.setDefaultLanguage).toHaveBeenCalledWith('en-US');
});

test.each([
  ['requires a network', NETWORK_VOICE],
  ['is not installed', {...OFFLINE_VOICE, notInstalled: true}],
  ['is not English', {...OFFLINE_VOICE, language: 'de-DE'}],
])('stays silent when the only voice %s', async (_description, voice) => {
  Tts.voices.mockResolvedValue([voice]);

  await speakAndWait('Arrived');

  expect(Tts.speak).not.toHaveBeenCalled();
});

test('stays silent without a speech engine', async () => {
  Tts.getInitStatus.mockRejectedValue({code: 'no_engine'});

  await speakAndWait('Arrived');

  expect(Tts.speak).not.toHaveBeenCalled();
});

test('speaks once an offline voice has been installed', async () => {
  Tts.voices.mockResolvedValueOnce([NETWORK_VOICE]);
  await speakAndWait('Turn left');

  await speakAndWait('Arrived');

  expect(Tts.speak.mock.calls).toEqual([['Arrived']]);
});

test('replaces the current utterance', async () => {
  let utteranceQueue = [];
  Tts.speak.mockImplementation(async text => utteranceQueue.push(text));
  Tts.stop.mockImplementation(async () => {
    utteranceQueue = [];
  });
  await speakAndWait('Turn left');

  await speakAndWait('Arrived');

  expect(utteranceQueue).toEqual(['Arrived']);
});

test('speaks only the latest text requested during initialization', async () => {
  synthesizer.speakText('Turn left');
  await speakAndWait('Arrived');

  expect(Tts.speak.mock.calls).toEqual([['Arrived']]);
});

test('stops the current utterance', async () => {
  await speakAndWait('Arrived');
  Tts.stop.mockClear();

  synthesizer.stopSpeech();
  await flushPromises();

  expect(Tts.stop).toHaveBeenCalledWith(false);
});

test('cancels an utterance that has not started', async () => {
  synthesizer.speakText('Arrived');

  synthesizer.stopSpeech();
  await flushPromises();

  expect(Tts.speak).not.toHaveBeenCalled();
});
