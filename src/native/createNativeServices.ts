import type {Services} from '@/services/Services';

import {camera} from './camera/camera';
import {clipboard} from './clipboard';
import {createDocumentPicker} from './createDocumentPicker';
import {createKeyValueStore} from './createKeyValueStore';
import {createSpeechSynthesizer} from './createSpeechSynthesizer';
import {fileSystem} from './fileSystem';
import {imagePicker} from './imagePicker';
import {shareSheet} from './shareSheet';
import {textRecognizer} from './textRecognizer/textRecognizer';
import {vibrator} from './vibrator';
import {wakeLock} from './wakeLock';

export function createNativeServices(): Services {
  return {
    keyValueStore: createKeyValueStore(),
    fileSystem,
    camera,
    textRecognizer,
    speechSynthesizer: createSpeechSynthesizer(),
    vibrator,
    imagePicker,
    documentPicker: createDocumentPicker(),
    shareSheet,
    clipboard,
    wakeLock,
  };
}
