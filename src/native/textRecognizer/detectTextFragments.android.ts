import {PhotoRecognizer} from 'react-native-vision-camera-ocr-plus';

import type {TextFragment} from '../specs/NativeVisionTextDetector';

export async function detectTextFragments(
  imagePath: string,
): Promise<TextFragment[]> {
  // PhotoRecognizer does not percent-decode `uri`, so it receives the plain path.
  const {blocks} = await PhotoRecognizer({uri: imagePath});
  return blocks
    .flatMap(block => block.lines)
    .flatMap(({lineText, lineCornerPoints = []}) => {
      // The plugin miscalculates lineFrame.x and lineFrame.y. Corners are clockwise.
      const [topLeft, topRight, , bottomLeft] = lineCornerPoints;
      return topLeft && topRight && bottomLeft
        ? [{text: lineText, topLeft, topRight, bottomLeft}]
        : [];
    });
}
