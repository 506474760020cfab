import {atom} from 'jotai';

import type {ChangeContext, Database, DatabaseChanges} from '@/models/database';
import type {PickedImage, Screenshot} from '@/models/screenshot';
import {
  buildScreenshotPath,
  deleteDocumentFiles,
  excludePaths,
  getFilePaths,
  resolveDocumentPath,
  SCREENSHOT_DIRECTORY,
  type ScreenshotStaging,
} from '@/storage/screenshotFiles';

import {
  commitChangesAtom,
  createId,
  WRITE_FAILURE_MESSAGE,
} from './commitChanges';
import {screenshotsAtom} from './database';
import {servicesAtom} from './services';
import {toastAtom} from './toast';

/** The files of every open staging. The cleanup keeps them although no record references them. */
export const stagedPathsAtom = atom<string[]>([]);

export const openStagingAtom = atom(null, (get, set): ScreenshotStaging => {
  const {fileSystem} = get(servicesAtom);
  const ownPaths: string[] = [];
  return {
    async stageFile(mimeType, writeFile) {
      const filePath = buildScreenshotPath(createId(), mimeType);
      ownPaths.push(filePath);
      set(stagedPathsAtom, paths => [...paths, filePath]);
      await fileSystem.createDirectory(
        resolveDocumentPath(fileSystem, SCREENSHOT_DIRECTORY),
      );
      await writeFile(resolveDocumentPath(fileSystem, filePath));
      return filePath;
    },
    releaseFiles() {
      const releasedPaths = ownPaths.splice(0);
      set(stagedPathsAtom, paths => excludePaths(paths, releasedPaths));
      return deleteDocumentFiles(
        fileSystem,
        excludePaths(releasedPaths, getFilePaths(get(screenshotsAtom))),
      );
    },
  };
});

/**
 * Copies `images` to screenshot files, then runs one transaction that receives
 * them in the same order. Fails like `commitChangesAtom`, and leaves no file.
 */
export const commitWithImagesAtom = atom(
  null,
  async (
    get,
    set,
    images: PickedImage[],
    buildChanges: (
      database: Database,
      files: Pick<Screenshot, 'filePath' | 'width' | 'height'>[],
      context: ChangeContext,
    ) => DatabaseChanges,
  ): Promise<boolean> => {
    const {fileSystem} = get(servicesAtom);
    const staging = set(openStagingAtom);

    async function copyImages() {
      const files = [];
      for (const {filePath: sourcePath, mimeType, width, height} of images) {
        const filePath = await staging.stageFile(mimeType, destinationPath =>
          fileSystem.copyFile(sourcePath, destinationPath),
        );
        files.push({filePath, width, height});
      }
      return files;
    }

    try {
      const files = await copyImages().catch(() => null);
      if (files === null) {
        set(toastAtom, {message: WRITE_FAILURE_MESSAGE});
        return false;
      }
      return set(commitChangesAtom, (database, context) =>
        buildChanges(database, files, context),
      );
    } finally {
      await staging.releaseFiles();
    }
  },
);
