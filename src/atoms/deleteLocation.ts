import {atom} from 'jotai';

import {formatCount} from '@/domain/format/numbers';
import {
  deleteLocation,
  type LocationDeletion,
  prepareDeletion,
} from '@/domain/locations/deleteLocation';
import {restoreLocations} from '@/domain/locations/restoreLocations';

import {createChangeAtom} from './commitChanges';
import {databaseAtom} from './database';
import {type Toast, toastAtom} from './toast';

const UNDO_FAILURE_MESSAGE =
  'Couldn’t undo that. Free up some storage and try again.';

interface UndoToast extends Toast {
  /** Oldest first. */
  deletions: LocationDeletion[];
}

/** Separate from `toastAtom`, so that another message cannot end the undo period. */
export const undoToastAtom = atom<UndoToast | null>(null);

const commitDeletionAtom = createChangeAtom(deleteLocation);
const restoreLocationsAtom = createChangeAtom(restoreLocations);

/** Deletes a location and offers Undo. A deletion made while that toast is visible joins it. */
export const deleteLocationAtom = atom(
  null,
  (get, set, locationId: string): boolean => {
    const deletion = prepareDeletion(get(databaseAtom), locationId);
    if (deletion === null || !set(commitDeletionAtom, deletion)) {
      return false;
    }
    const deletions = [...(get(undoToastAtom)?.deletions ?? []), deletion];
    const subject =
      deletions.length === 1
        ? deletion.location.name
        : formatCount(deletions.length, 'location');
    set(toastAtom, null);
    set(undoToastAtom, {message: `Deleted ${subject}`, deletions});
    return true;
  },
);

/** Restores the deletions of the Undo toast. A failed write restarts the undo period. */
export const undoDeletionsAtom = atom(null, (get, set): boolean => {
  const undoToast = get(undoToastAtom);
  if (undoToast === null) {
    return false;
  }
  if (!set(restoreLocationsAtom, undoToast.deletions)) {
    set(toastAtom, {message: UNDO_FAILURE_MESSAGE});
    set(undoToastAtom, {...undoToast});
    return false;
  }
  set(toastAtom, null);
  set(undoToastAtom, null);
  return true;
});
