export interface ByteRange {
  offset: number;
  /** Positive, with `offset + length` at most the file size. */
  length: number;
}

/**
 * File access by absolute path, without a URI scheme. Contents are base64,
 * the encoding in which they cross the native boundary.
 */
export interface FileSystem {
  documentDirectory: string;
  cacheDirectory: string;
  /** Creates the directory and its parents if missing, excluded from cloud backup. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to an empty list when the directory is missing. */
  listFileNames(directory: string): Promise<string[]>;
  hasFile(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
  readBase64(path: string, range?: ByteRange): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Creates the file if it is missing. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** Replaces an existing destination. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Atomic within one directory. The destination must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Resolves when the path is missing. */
  deletePath(path: string): Promise<void>;
  /** Returns the URI from which an `Image` loads the file. */
  getFileUri(path: string): string;
}
