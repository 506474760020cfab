import type {TextFragment} from '../specs/NativeVisionTextDetector';

/** Resolves to the text in the image, in no particular order. Implemented per platform. */
export function detectTextFragments(imagePath: string): Promise<TextFragment[]>;
