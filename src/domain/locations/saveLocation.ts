import type {ChangeContext, Database, DatabaseChanges} from '@/models/database';
import type {Screenshot} from '@/models/screenshot';

import {
  createLocationRecord,
  type IdentifiedFields,
} from './createLocationRecord';
import {getChangedCollections} from './getChangedCollections';
import {findLocation} from './getLocationDetails';
import {setLocationTags} from './locationTags';
import {type PartnerSelection, setPortalPartner} from './portalPartner';

export interface SaveLocationInput {
  /** An unknown `id` creates a location. */
  fields: IdentifiedFields;
  tagLabels: string[];
  partner: PartnerSelection;
  /** The location's other stored screenshots are removed. */
  retainedScreenshotIds: string[];
  addedFiles: Pick<Screenshot, 'filePath' | 'width' | 'height'>[];
}

function upsertLocation(
  database: Database,
  fields: IdentifiedFields,
  {timestamp}: ChangeContext,
): Database {
  const stored = findLocation(database.locations, fields.id);
  if (stored === null) {
    const created = createLocationRecord(fields, timestamp);
    return {...database, locations: database.locations.concat(created)};
  }
  const locations = database.locations.map(location =>
    location === stored
      ? {...stored, ...fields, updatedAt: timestamp}
      : location,
  );
  return {...database, locations};
}

function setScreenshots(
  database: Database,
  {fields, retainedScreenshotIds, addedFiles}: SaveLocationInput,
  {timestamp, createId}: ChangeContext,
): Database {
  const remaining = database.screenshots.filter(
    ({id, locationId}) =>
      locationId !== fields.id || retainedScreenshotIds.includes(id),
  );
  const added = addedFiles.map(file => ({
    id: createId(),
    locationId: fields.id,
    ...file,
    createdAt: timestamp,
  }));
  const isUnchanged =
    added.length === 0 && remaining.length === database.screenshots.length;
  return isUnchanged
    ? database
    : {...database, screenshots: remaining.concat(added)};
}

/** Creates or updates a location together with its tags, screenshots and portal link. */
export function saveLocation(
  database: Database,
  input: SaveLocationInput,
  context: ChangeContext,
): DatabaseChanges {
  const {fields, tagLabels, partner} = input;
  const withFields = upsertLocation(database, fields, context);
  const withTags = setLocationTags(withFields, fields, tagLabels, context);
  const withScreenshots = setScreenshots(withTags, input, context);
  const linkChanges = setPortalPartner(
    withScreenshots,
    {locationId: fields.id, partner},
    context,
  );
  return {...getChangedCollections(database, withScreenshots), ...linkChanges};
}
