import type {Category} from '@/models/category';
import type {Dimension} from '@/models/dimension';
import type {Location} from '@/models/location';
import type {LocationTag} from '@/models/tag';

/** A location must match one value of every property that is not null or empty. */
export interface LocationFilter {
  dimension: Dimension | null;
  categories: Category[];
  tagIds: string[];
}

export const EMPTY_FILTER: LocationFilter = {
  dimension: null,
  categories: [],
  tagIds: [],
};

export function isFilterActive(filter: LocationFilter): boolean {
  return (
    filter.dimension !== null ||
    filter.categories.length > 0 ||
    filter.tagIds.length > 0
  );
}

function findTaggedLocationIds(locationTags: LocationTag[], tagIds: string[]) {
  return new Set(
    locationTags
      .filter(({tagId}) => tagIds.includes(tagId))
      .map(({locationId}) => locationId),
  );
}

export function filterLocations(
  locations: Location[],
  {dimension, categories, tagIds}: LocationFilter,
  locationTags: LocationTag[],
): Location[] {
  const taggedLocationIds =
    tagIds.length > 0 ? findTaggedLocationIds(locationTags, tagIds) : null;
  return locations.filter(
    location =>
      (dimension === null || location.dimension === dimension) &&
      (categories.length === 0 || categories.includes(location.category)) &&
      (taggedLocationIds === null || taggedLocationIds.has(location.id)),
  );
}
