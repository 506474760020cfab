import {
  IMAGE_EXTENSIONS,
  type ImageMimeType,
  type Screenshot,
} from '@/models/screenshot';
import type {FileSystem} from '@/services/FileSystem';

export const SCREENSHOT_DIRECTORY = 'screenshots';

/** Resolves a path that is relative to the document directory, such as `Screenshot.filePath`. */
export function resolveDocumentPath(
  fileSystem: FileSystem,
  relativePath: string,
): string {
  return `${fileSystem.documentDirectory}/${relativePath}`;
}

export function getScreenshotUri(
  fileSystem: FileSystem,
  {filePath}: Pick<Screenshot, 'filePath'>,
): string {
  return fileSystem.getFileUri(resolveDocumentPath(fileSystem, filePath));
}

export function buildScreenshotPath(
  fileId: string,
  mimeType: ImageMimeType,
): string {
  return `${SCREENSHOT_DIRECTORY}/${fileId}.${IMAGE_EXTENSIONS[mimeType]}`;
}

export function getFilePaths(screenshots: Screenshot[]): string[] {
  return screenshots.map(screenshot => screenshot.filePath);
}

export function excludePaths(
  filePaths: string[],
  excludedPaths: string[],
): string[] {
  const excludedPathSet = new Set(excludedPaths);
  return filePaths.filter(filePath => !excludedPathSet.has(filePath));
}

/** Resolves to the relative path of each stored image, referenced or not. */
export async function listScreenshotFiles(
  fileSystem: FileSystem,
): Promise<string[]> {
  const fileNames = await fileSystem.listFileNames(
    resolveDocumentPath(fileSystem, SCREENSHOT_DIRECTORY),
  );
  return fileNames.map(fileName => `${SCREENSHOT_DIRECTORY}/${fileName}`);
}

/** Never rejects: a later cleanup retries a file that could not be deleted. */
export async function deleteDocumentFiles(
  fileSystem: FileSystem,
  relativePaths: string[],
): Promise<void> {
  for (const relativePath of relativePaths) {
    await fileSystem
      .deletePath(resolveDocumentPath(fileSystem, relativePath))
      .catch(() => {});
  }
}

/** Image files that are written before the transaction that references them. */
export interface ScreenshotStaging {
  /** Calls `writeFile` with a new absolute path. Resolves to its relative path. */
  stageFile(
    mimeType: ImageMimeType,
    writeFile: (absolutePath: string) => Promise<void>,
  ): Promise<string>;
  /** Deletes the staged files that no committed record references. Never rejects. */
  releaseFiles(): Promise<void>;
}
