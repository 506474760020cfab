import {z} from 'zod';

import {timestampSchema} from './common';
import {type Database, databaseSchema} from './database';
import {
  IMAGE_EXTENSIONS,
  type ImageMimeType,
  screenshotSchema,
} from './screenshot';

export const BACKUP_FORMAT = 'coordkeeper-backup';
export const BACKUP_VERSION = 1;

export const IMAGE_MIME_TYPES = Object.keys(
  IMAGE_EXTENSIONS,
) as ImageMimeType[];

/** The image fields of an element of `screenshots`, validated one element at a time. */
export const backupImageSchema = z.object({
  mime: z
    .string()
    .toLowerCase()
    .overwrite(mime => mime.replace('image/jpg', 'image/jpeg'))
    .pipe(z.enum(IMAGE_MIME_TYPES)),
  base64: z.string().min(1),
});
export type BackupImage = z.infer<typeof backupImageSchema>;

/** A backup file without its image fields. */
export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  scope: z.enum(['full', 'world']),
  createdAt: timestampSchema,
  worlds: databaseSchema.shape.worlds,
  locations: databaseSchema.shape.locations,
  tags: databaseSchema.shape.tags,
  locationTags: databaseSchema.shape.locationTags,
  portalLinks: databaseSchema.shape.portalLinks,
  playerPositions: databaseSchema.shape.playerPositions.default([]),
  settings: databaseSchema.shape.settings.optional(),
  screenshots: z.array(
    screenshotSchema
      .omit({filePath: true})
      .partial({width: true, height: true, createdAt: true}),
  ),
});
export type BackupDocument = z.infer<typeof backupSchema>;

/** A backup whose images are screenshot files: before it is written, or after it is read. */
export type Backup = Omit<BackupDocument, 'screenshots'> &
  Pick<Database, 'screenshots'>;

/** The collections that consist of worlds and their records. */
export type WorldRecords = Omit<
  Database,
  'settings' | 'activeTrip' | 'lastBackupAt'
>;

export type RestoreMode = 'replaceAll' | 'merge' | 'addWorld';
