import dayjs from 'dayjs';

import {type Database, EMPTY_DATABASE} from '@/models/database';
import type {Location} from '@/models/location';
import type {PlayerPose} from '@/models/playerPosition';
import type {Edition} from '@/models/world';

import {
  buildLocation,
  buildPortalLink,
  buildScreenshot,
  buildTag,
  buildWorld,
} from '../../test/builders';

interface SampleLocation extends Partial<Location> {
  tags?: string[];
  screenshotCount?: number;
  /** The name of this Overworld portal's Nether partner. */
  linkedTo?: string;
}

export interface SampleWorld {
  name: string;
  edition: Edition;
  /** Time since the world was last used and its position last set. */
  ageMinutes: number;
  position?: PlayerPose;
  /** Most recent first. */
  locations: SampleLocation[];
}

function addSampleWorld(database: Database, sample: SampleWorld): void {
  const worldId = `5a3b1e00-0000-4000-8000-00000000000${database.worlds.length}`;
  const lastUsed = dayjs().subtract(sample.ageMinutes, 'minute');
  database.worlds.push(
    buildWorld({
      id: worldId,
      name: sample.name,
      edition: sample.edition,
      lastUsedAt: lastUsed.toISOString(),
    }),
  );
  if (sample.position) {
    database.playerPositions.push({
      ...sample.position,
      worldId,
      updatedAt: lastUsed.toISOString(),
    });
  }

  const labels = new Set(sample.locations.flatMap(({tags = []}) => tags));
  const worldTags = [...labels].map(label => buildTag({worldId, label}));
  database.tags.push(...worldTags);

  const entries = sample.locations.map(
    ({tags = [], screenshotCount = 0, linkedTo, ...fields}, index) => {
      const createdAt = lastUsed.subtract(index + 1, 'day').toISOString();
      return {
        location: buildLocation({
          ...fields,
          worldId,
          createdAt,
          updatedAt: createdAt,
        }),
        tags,
        screenshotCount,
        linkedTo,
      };
    },
  );
  for (const {location, tags, screenshotCount, linkedTo} of entries) {
    database.locations.push(location);
    database.locationTags.push(
      ...worldTags
        .filter(tag => tags.includes(tag.label))
        .map(tag => ({locationId: location.id, tagId: tag.id})),
    );
    database.screenshots.push(
      ...Array.from({length: screenshotCount}, () =>
        buildScreenshot(location.id, {width: 960, height: 540}),
      ),
    );
    const partner = entries.find(entry => entry.location.name === linkedTo);
    if (partner) {
      database.portalLinks.push(
        buildPortalLink({overworld: location, nether: partner.location}),
      );
    }
  }
}

export function buildSampleDatabase(samples: SampleWorld[]): Database {
  const database = structuredClone(EMPTY_DATABASE);
  samples.forEach(sample => addSampleWorld(database, sample));
  return database;
}
