import {parseCoordinateText} from '@/domain/scan/parseCoordinateText';
import {readOverlayText} from '@/domain/scan/readOverlayText';
import {removeItemCounts} from '@/domain/scan/text/removeItemCounts';
import type {CoordinateReading} from '@/models/coordinateReading';
import type {PickedImage} from '@/models/screenshot';
import {recognizeTextWithTimeout} from '@/services/recognizeTextWithTimeout';
import type {Services} from '@/services/Services';
import {decodeImage} from '@/storage/decodeImage';

import {createTimeSlicer} from './createTimeSlicer';

/** Above a 5K screenshot. A larger image is a photo, whose pixels would take over 64 MB. */
const MAX_SCREENSHOT_PIXEL_COUNT = 16_000_000;
export const OVERLAY_READER_TIMEOUT_MS = 6000;
const RECOGNIZER_TIMEOUT_MS = 10_000;

type ReaderServices = Pick<Services, 'fileSystem' | 'textRecognizer'>;
export type ScreenshotResult = CoordinateReading | 'undecodable' | null;

async function readWithOverlayReader(
  {fileSystem}: ReaderServices,
  image: PickedImage,
  signal: AbortSignal,
): Promise<ScreenshotResult> {
  if (image.width * image.height > MAX_SCREENSHOT_PIXEL_COUNT) {
    return null;
  }
  const pixels = await fileSystem
    .readBase64(image.filePath)
    .then(decodeImage)
    .catch(() => null);
  if (pixels === null) {
    return 'undecodable';
  }
  const yieldControl = createTimeSlicer(OVERLAY_READER_TIMEOUT_MS, signal);
  return readOverlayText(pixels, yieldControl).then(
    parseCoordinateText,
    () => null,
  );
}

/** Tries the exact overlay reader, then the platform recognizer. A failure of either is no reading. */
export async function readScreenshot(
  services: ReaderServices,
  image: PickedImage,
  signal: AbortSignal,
): Promise<ScreenshotResult> {
  const result = await readWithOverlayReader(services, image, signal);
  if (result !== null || signal.aborted) {
    return result;
  }
  const text = await recognizeTextWithTimeout(
    services.textRecognizer,
    image.filePath,
    RECOGNIZER_TIMEOUT_MS,
  ).catch(() => '');
  return parseCoordinateText(removeItemCounts(text));
}
