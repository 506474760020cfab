export interface PickedDocument {
  /** Absolute path of a local copy, valid until the next `pickDocument` call. */
  filePath: string;
  /** The original name, for display only. */
  fileName: string;
  byteCount: number;
}

export interface DocumentPicker {
  /** Resolves to null when cancelled. Rejects when the file cannot be copied. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Opens the system save dialog for a JSON file. Resolves to false when cancelled. */
  saveDocument(filePath: string): Promise<boolean>;
}
