import {atom} from 'jotai';

import type {LocationDetails} from '@/domain/locations/getLocationDetails';
import {formatShareText} from '@/domain/share/formatShareText';
import {createShareCopies} from '@/storage/createShareCopies';

import {servicesAtom} from './services';
import {toastAtom} from './toast';

const SHARE_FAILURE_MESSAGE =
  'Couldn’t share this location. Check that you have free storage and try again.';

const isCopyingAtom = atom(false);

/** Opens the share sheet. A call made while another is still copying its files is ignored. */
export const shareLocationAtom = atom(
  null,
  async (get, set, {location, tags, screenshots}: LocationDetails) => {
    if (get(isCopyingAtom)) {
      return;
    }
    const {fileSystem, shareSheet} = get(servicesAtom);
    const tagLabels = tags.map(tag => tag.label);
    const text = formatShareText(location, tagLabels);
    try {
      set(isCopyingAtom, true);
      const copyPaths = await createShareCopies(
        fileSystem,
        screenshots,
      ).finally(() => set(isCopyingAtom, false));
      if (copyPaths.length > 0) {
        await shareSheet.shareFiles(copyPaths, text);
      } else {
        await shareSheet.shareText(text);
      }
    } catch {
      set(toastAtom, {message: SHARE_FAILURE_MESSAGE});
    }
  },
);
