import {atom} from 'jotai';

import {createShareCopies} from '@/storage/createShareCopies';
import {
  deletePreservedImages,
  listPreservedImages,
} from '@/storage/preservedImages';
import {excludePaths, getFilePaths} from '@/storage/screenshotFiles';

import {screenshotsAtom} from './database';
import {servicesAtom} from './services';
import {toastAtom} from './toast';

const SHARE_FAILURE_MESSAGE =
  'Couldn’t share the screenshots. Check that you have free storage and try again.';

/** The images that a recovery left without a record, as of the last `loadPreservedPathsAtom`. */
export const preservedPathsAtom = atom<string[]>([]);

export const loadPreservedPathsAtom = atom(null, async (get, set) => {
  const {fileSystem} = get(servicesAtom);
  const filePaths = await listPreservedImages(fileSystem).catch(() => []);
  // An interrupted recovery can leave a marker for an image that is in use.
  set(
    preservedPathsAtom,
    excludePaths(filePaths, getFilePaths(get(screenshotsAtom))),
  );
});

export const sharePreservedImagesAtom = atom(null, async (get, set) => {
  const {fileSystem, shareSheet} = get(servicesAtom);
  const images = get(preservedPathsAtom).map(filePath => ({filePath}));
  try {
    await shareSheet.shareFiles(await createShareCopies(fileSystem, images));
  } catch {
    set(toastAtom, {message: SHARE_FAILURE_MESSAGE});
  }
});

export const deletePreservedImagesAtom = atom(null, async (get, set) => {
  const {fileSystem} = get(servicesAtom);
  await deletePreservedImages(fileSystem, get(preservedPathsAtom));
  await set(loadPreservedPathsAtom);
});
