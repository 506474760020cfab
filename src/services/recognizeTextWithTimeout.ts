import type {TextRecognizer} from './TextRecognizer';

/** Rejects after timeoutMs. The native call cannot be cancelled, so its late result is ignored. */
export function recognizeTextWithTimeout(
  textRecognizer: TextRecognizer,
  imagePath: string,
  timeoutMs: number,
): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`Text recognition exceeded ${timeoutMs} ms`)),
      timeoutMs,
    );
    textRecognizer
      .recognizeText(imagePath)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}
