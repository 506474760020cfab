import {z} from 'zod';

import {idSchema} from './common';

export const MAX_TAG_LENGTH = 40;

export const tagLabelSchema = z
  .string()
  .trim()
  .min(1, 'Type a tag first.')
  .max(MAX_TAG_LENGTH, `Keep each tag to ${MAX_TAG_LENGTH} characters.`);

/** `label` is unique per world, ignoring case. */
export const tagSchema = z.object({
  id: idSchema,
  worldId: idSchema,
  label: tagLabelSchema,
});
export type Tag = z.infer<typeof tagSchema>;

export const locationTagSchema = z.object({
  locationId: idSchema,
  tagId: idSchema,
});
export type LocationTag = z.infer<typeof locationTagSchema>;
