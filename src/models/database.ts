import {z} from 'zod';

import {activeTripSchema} from './activeTrip';
import {timestampSchema} from './common';
import {locationSchema} from './location';
import {playerPositionSchema} from './playerPosition';
import {portalLinkSchema} from './portalLink';
import {screenshotSchema} from './screenshot';
import {DEFAULT_SETTINGS, settingsSchema} from './settings';
import {locationTagSchema, tagSchema} from './tag';
import {worldSchema} from './world';

/** All stored data. Each property is one collection, stored under its own key. */
export const databaseSchema = z.object({
  worlds: z.array(worldSchema),
  locations: z.array(locationSchema),
  tags: z.array(tagSchema),
  locationTags: z.array(locationTagSchema),
  screenshots: z.array(screenshotSchema),
  portalLinks: z.array(portalLinkSchema),
  playerPositions: z.array(playerPositionSchema),
  settings: settingsSchema,
  activeTrip: activeTripSchema.nullable(),
  lastBackupAt: timestampSchema.nullable(),
});
export type Database = z.infer<typeof databaseSchema>;
export type CollectionName = keyof Database;
export const COLLECTION_NAMES = databaseSchema.keyof().options;

/** The collections that one transaction replaces. */
export type DatabaseChanges = Partial<Database>;

/** The clock and id generator of a transaction, passed in to keep domain functions pure. */
export interface ChangeContext {
  timestamp: string;
  createId: () => string;
}

export const EMPTY_DATABASE: Database = {
  worlds: [],
  locations: [],
  tags: [],
  locationTags: [],
  screenshots: [],
  portalLinks: [],
  playerPositions: [],
  settings: DEFAULT_SETTINGS,
  activeTrip: null,
  lastBackupAt: null,
};
