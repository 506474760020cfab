import VisionTextDetector, {
  type TextFragment,
} from '../specs/NativeVisionTextDetector';

export function detectTextFragments(
  imagePath: string,
): Promise<TextFragment[]> {
  return VisionTextDetector.detectTextFragments(imagePath);
}
