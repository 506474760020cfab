import {type TurboModule, TurboModuleRegistry} from 'react-native';

// Codegen cannot resolve imported types, so this file declares them.

/** In pixels from the top-left corner of the image. */
export type ImagePoint = {x: number; y: number};

/** A run of text on one line. Its corners are named relative to the text, not the image. */
export type TextFragment = {
  text: string;
  topLeft: ImagePoint;
  topRight: ImagePoint;
  bottomLeft: ImagePoint;
};

/** Implemented on iOS only, by ios/Wayblock/VisionTextDetector.mm. */
export interface Spec extends TurboModule {
  detectTextFragments(imagePath: string): Promise<TextFragment[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VisionTextDetector');
