import type {Camera} from './Camera';
import type {Clipboard} from './Clipboard';
import type {DocumentPicker} from './DocumentPicker';
import type {FileSystem} from './FileSystem';
import type {ImagePicker} from './ImagePicker';
import type {KeyValueStore} from './KeyValueStore';
import type {ShareSheet} from './ShareSheet';
import type {SpeechSynthesizer} from './SpeechSynthesizer';
import type {TextRecognizer} from './TextRecognizer';
import type {Vibrator} from './Vibrator';
import type {WakeLock} from './WakeLock';

/** Every device dependency of the app. Each entry point supplies its own implementations. */
export interface Services {
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  camera: Camera;
  textRecognizer: TextRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  vibrator: Vibrator;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  wakeLock: WakeLock;
}
