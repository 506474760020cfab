import {atom} from 'jotai';

import type {LocationCollections} from '@/domain/locations/getLocationDetails';
import {setPortalPartner} from '@/domain/locations/portalPartner';
import {
  saveLocation,
  type SaveLocationInput,
} from '@/domain/locations/saveLocation';
import type {PickedImage} from '@/models/screenshot';

import {createChangeAtom} from './commitChanges';
import {
  locationsAtom,
  locationTagsAtom,
  portalLinksAtom,
  screenshotsAtom,
  tagsAtom,
} from './database';
import {commitWithImagesAtom} from './screenshotFiles';

export interface LocationDraft extends Omit<SaveLocationInput, 'addedFiles'> {
  addedImages: PickedImage[];
}

/** Unlike `databaseAtom`, it does not change on a position update. */
export const locationCollectionsAtom = atom((get): LocationCollections => ({
  locations: get(locationsAtom),
  tags: get(tagsAtom),
  locationTags: get(locationTagsAtom),
  screenshots: get(screenshotsAtom),
  portalLinks: get(portalLinksAtom),
}));

/** Resolves to false, with nothing changed, when an image copy or the commit fails. */
export const saveLocationAtom = atom(
  null,
  (_get, set, {addedImages, ...input}: LocationDraft) =>
    set(commitWithImagesAtom, addedImages, (database, addedFiles, context) =>
      saveLocation(database, {...input, addedFiles}, context),
    ),
);

export const setPortalPartnerAtom = createChangeAtom(setPortalPartner);
