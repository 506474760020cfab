import {zodResolver} from '@hookform/resolvers/zod';
import {useSetAtom, useStore} from 'jotai';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';

import {createId} from '@/atoms/commitChanges';
import {databaseAtom} from '@/atoms/database';
import {toastAtom} from '@/atoms/toast';
import {formatCoordinateTexts} from '@/domain/format/formatCoordinateTexts';
import {getLocationDetails} from '@/domain/locations/getLocationDetails';
import {findPlayerPosition} from '@/domain/worlds/findPlayerPosition';
import type {CoordinateReading} from '@/models/coordinateReading';
import type {Database} from '@/models/database';
import {
  MAX_SCREENSHOTS_PER_LOCATION,
  type PickedImage,
} from '@/models/screenshot';
import type {LocationPrefill, ScreenParams} from '@/navigation/ScreenParams';

import {
  createEditFormValues,
  createNewFormValues,
  locationFormSchema,
} from './locationFormSchema';

type FormParams = ScreenParams['LocationForm'];

function createInitialState(
  database: Database,
  {worldId, locationId = createId(), prefill}: FormParams,
) {
  const details = getLocationDetails(database, locationId);
  const player = findPlayerPosition(database.playerPositions, worldId);
  return {
    ids: {id: locationId, worldId},
    isEditing: details !== null,
    defaultValues: details
      ? createEditFormValues(details)
      : createNewFormValues(prefill, player?.dimension),
  };
}

/** Holds the form state, and applies each later `params.prefill` as an edit. */
export function useLocationForm(params: FormParams) {
  const store = useStore();
  const showToast = useSetAtom(toastAtom);
  const [{ids, isEditing, defaultValues}] = useState(() =>
    createInitialState(store.get(databaseAtom), params),
  );
  const form = useForm({
    resolver: zodResolver(locationFormSchema),
    defaultValues,
  });
  const editOptions = {
    shouldDirty: true,
    shouldValidate: form.formState.isSubmitted,
  };

  function applyReading(reading: CoordinateReading) {
    form.setValue('coordinates', formatCoordinateTexts(reading), editOptions);
    if (reading.dimension !== null) {
      form.setValue('dimension', reading.dimension, editOptions);
    }
    if (reading.biome !== null) {
      form.setValue('biome', reading.biome, editOptions);
    }
  }

  function addImages(images: PickedImage[]) {
    const {screenshots, addedImages} = form.getValues();
    const totalCount = screenshots.length + addedImages.length + images.length;
    if (totalCount > MAX_SCREENSHOTS_PER_LOCATION) {
      showToast({
        message: `A location holds ${MAX_SCREENSHOTS_PER_LOCATION} screenshots. Remove one to add another.`,
      });
      return;
    }
    form.setValue('addedImages', [...addedImages, ...images], editOptions);
  }

  const applyPrefill = useEffectEvent(({reading, image}: LocationPrefill) => {
    if (reading) {
      applyReading(reading);
    }
    if (image) {
      addImages([image]);
    }
  });
  const appliedPrefillRef = useRef(params.prefill);
  useEffect(() => {
    if (params.prefill && params.prefill !== appliedPrefillRef.current) {
      appliedPrefillRef.current = params.prefill;
      applyPrefill(params.prefill);
    }
  }, [params.prefill]);

  return {form, ids, isEditing, applyReading, addImages};
}
