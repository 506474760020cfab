import {atom} from 'jotai';

import {type CollectionName, EMPTY_DATABASE} from '@/models/database';

/** The committed data. Change it through `commitChangesAtom`. */
export const databaseAtom = atom(EMPTY_DATABASE);

export function createCollectionAtom<Name extends CollectionName>(name: Name) {
  return atom(get => get(databaseAtom)[name]);
}

export const worldsAtom = createCollectionAtom('worlds');
export const locationsAtom = createCollectionAtom('locations');
export const tagsAtom = createCollectionAtom('tags');
export const locationTagsAtom = createCollectionAtom('locationTags');
export const screenshotsAtom = createCollectionAtom('screenshots');
export const portalLinksAtom = createCollectionAtom('portalLinks');
export const playerPositionsAtom = createCollectionAtom('playerPositions');
export const settingsAtom = createCollectionAtom('settings');
export const lastBackupAtAtom = createCollectionAtom('lastBackupAt');
