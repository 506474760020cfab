export interface TextRecognizer {
  /** Resolves to the lines of text in the image, top to bottom. Rejects when recognition fails. */
  recognizeText(imagePath: string): Promise<string>;
}
