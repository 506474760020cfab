import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import type {LocationDraft} from '@/atoms/locations';
import {formatCoordinateTexts} from '@/domain/format/formatCoordinateTexts';
import type {LocationDetails} from '@/domain/locations/getLocationDetails';
import {
  createPartnerSelection,
  type PartnerSelection,
} from '@/domain/locations/portalPartner';
import {locationCoordinateTextsSchema} from '@/models/coordinateText';
import type {Dimension} from '@/models/dimension';
import {type Location, locationFieldsSchema} from '@/models/location';
import {type PickedImage, screenshotSchema} from '@/models/screenshot';
import {tagLabelSchema} from '@/models/tag';
import type {LocationPrefill} from '@/navigation/ScreenParams';

export const locationFormSchema = locationFieldsSchema
  .omit({x: true, y: true, z: true})
  .extend({
    coordinates: locationCoordinateTextsSchema,
    tagLabels: z.array(tagLabelSchema),
    partner: z.custom<PartnerSelection>(),
    screenshots: z.array(screenshotSchema),
    addedImages: z.array(z.custom<PickedImage>()),
  });

export type FormValues = z.input<typeof locationFormSchema>;
export type ValidFormValues = z.output<typeof locationFormSchema>;
export type LocationForm = UseFormReturn<FormValues, unknown, ValidFormValues>;
export type LocationIds = Pick<Location, 'id' | 'worldId'>;

export function createNewFormValues(
  prefill: LocationPrefill | undefined,
  defaultDimension: Dimension = 'overworld',
): FormValues {
  const reading = prefill?.reading ?? null;
  return {
    name: '',
    coordinates: formatCoordinateTexts(reading),
    dimension: reading?.dimension ?? defaultDimension,
    category: 'other',
    biome: reading?.biome ?? null,
    notes: '',
    tagLabels: [],
    partner: {type: 'none'},
    screenshots: [],
    addedImages: prefill?.image ? [prefill.image] : [],
  };
}

export function createEditFormValues(details: LocationDetails): FormValues {
  const {name, dimension, category, biome, notes} = details.location;
  return {
    name,
    coordinates: formatCoordinateTexts(details.location),
    dimension,
    category,
    biome,
    notes,
    tagLabels: details.tags.map(tag => tag.label),
    partner: createPartnerSelection(details.partner),
    screenshots: details.screenshots,
    addedImages: [],
  };
}

export function createDraft(
  ids: LocationIds,
  values: ValidFormValues,
): LocationDraft {
  const {coordinates, tagLabels, partner, screenshots, addedImages, ...fields} =
    values;
  return {
    fields: {...ids, ...fields, ...coordinates},
    tagLabels,
    partner,
    retainedScreenshotIds: screenshots.map(screenshot => screenshot.id),
    addedImages,
  };
}
