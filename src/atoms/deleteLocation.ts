import {atom, type Setter} from 'jotai';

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

const commitDeletionAtom = createChangeAtom(deleteLocation);
const restoreLocationsAtom = createChangeAtom(restoreLocations);

/** The latest Undo toast and its deletions, oldest first. It expires with the toast. */
const pendingUndoAtom = atom<{
  toast: Toast;
  deletions: LocationDeletion[];
} | null>(null);

function showUndoToast(
  set: Setter,
  message: string,
  deletions: LocationDeletion[],
) {
  function undoDeletions() {
    if (!set(restoreLocationsAtom, deletions)) {
      showUndoToast(set, UNDO_FAILURE_MESSAGE, deletions);
    }
  }

  const toast = {message, action: {label: 'Undo', onPress: undoDeletions}};
  set(pendingUndoAtom, {toast, deletions});
  set(toastAtom, toast);
}

/** Deletes a location and offers Undo. A deletion made while that toast is visible joins it. */
export const deleteLocationAtom = atom(
  null,
  (get, set, locationId: string): boolean => {
    const deletion = prepareDeletion(get(databaseAtom), locationId);
    if (deletion === null || !set(commitDeletionAtom, deletion)) {
      return false;
    }
    const pendingUndo = get(pendingUndoAtom);
    const deletions =
      pendingUndo?.toast === get(toastAtom)
        ? [...pendingUndo.deletions, deletion]
        : [deletion];
    const subject =
      deletions.length === 1
        ? deletion.location.name
        : formatCount(deletions.length, 'location');
    showUndoToast(set, `Deleted ${subject}`, deletions);
    return true;
  },
);
