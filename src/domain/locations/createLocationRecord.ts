import type {Location, LocationFields} from '@/models/location';

export type IdentifiedFields = LocationFields &
  Pick<Location, 'id' | 'worldId'>;

export function createLocationRecord(
  fields: IdentifiedFields,
  timestamp: string,
): Location {
  return {
    ...fields,
    useCount: 0,
    lastUsedAt: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
