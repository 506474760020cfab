import {z} from 'zod';

import {categorySchema} from './category';
import {idSchema, timestampSchema} from './common';
import {locationYSchema, xSchema, zSchema} from './coordinates';
import {dimensionSchema} from './dimension';

export const MAX_LOCATION_NAME_LENGTH = 60;
export const MAX_BIOME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;

/** The fields that a player enters or imports. */
export const locationFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give this location a name.')
    .max(
      MAX_LOCATION_NAME_LENGTH,
      `Keep the name to ${MAX_LOCATION_NAME_LENGTH} characters.`,
    ),
  x: xSchema,
  y: locationYSchema,
  z: zSchema,
  dimension: dimensionSchema,
  biome: z
    .string()
    .trim()
    .max(MAX_BIOME_LENGTH, `Keep the biome to ${MAX_BIOME_LENGTH} characters.`)
    .nullable(),
  category: categorySchema,
  notes: z
    .string()
    .max(MAX_NOTES_LENGTH, `Keep the notes to ${MAX_NOTES_LENGTH} characters.`),
});
export type LocationFields = z.infer<typeof locationFieldsSchema>;

export const locationSchema = locationFieldsSchema.extend({
  id: idSchema,
  worldId: idSchema,
  useCount: z.int().min(0),
  lastUsedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Location = z.infer<typeof locationSchema>;
