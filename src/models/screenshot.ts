import {z} from 'zod';

import {idSchema, timestampSchema} from './common';

export const MAX_SCREENSHOTS_PER_LOCATION = 5;

export const IMAGE_EXTENSIONS = {
  'image/png': 'png',
  'image/jpeg': 'jpg',
  'image/webp': 'webp',
  'image/gif': 'gif',
} as const;
export type ImageMimeType = keyof typeof IMAGE_EXTENSIONS;

/** An image in a temporary file, not yet stored as a screenshot. */
export interface PickedImage {
  /** Absolute path. */
  filePath: string;
  mimeType: ImageMimeType;
  width: number;
  height: number;
  byteCount: number;
}

export const screenshotSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
  filePath: z.string().min(1),
  width: z.int().min(0),
  height: z.int().min(0),
  createdAt: timestampSchema,
});
export type Screenshot = z.infer<typeof screenshotSchema>;
