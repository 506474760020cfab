import {CategoryIcon} from '@/components/CategoryIcon';
import type {FilterControls} from '@/hooks/useLocationFilter';
import {CATEGORIES, CATEGORY_LABELS} from '@/models/category';
import {DIMENSION_LABELS, DIMENSIONS} from '@/models/dimension';

import {MultiSelectSheet} from './MultiSelectSheet';
import {TagFilterSheet} from './TagFilterSheet';
import {SingleSelectSheet} from '../SingleSelectSheet';

const DIMENSION_OPTIONS = [null, ...DIMENSIONS].map(dimension => ({
  value: dimension,
  label: dimension ? DIMENSION_LABELS[dimension] : 'All dimensions',
}));
const CATEGORY_OPTIONS = CATEGORIES.map(category => ({
  value: category,
  label: CATEGORY_LABELS[category],
  leading: <CategoryIcon category={category} size={32} />,
}));

export function FilterSheets({
  filter,
  updateFilter,
  tags,
  editedProperty,
  setEditedProperty,
  isDimensionRequired = false,
}: FilterControls & {isDimensionRequired?: boolean}) {
  const closeSheet = () => setEditedProperty(null);
  return (
    <>
      <SingleSelectSheet
        isVisible={editedProperty === 'dimension'}
        title="Dimension"
        options={DIMENSION_OPTIONS.filter(
          ({value}) => value !== null || !isDimensionRequired,
        )}
        value={filter.dimension}
        onChange={dimension => updateFilter({dimension})}
        onClose={closeSheet}
      />
      <MultiSelectSheet
        isVisible={editedProperty === 'categories'}
        title="Type"
        options={CATEGORY_OPTIONS}
        values={filter.categories}
        onChange={categories => updateFilter({categories})}
        onClose={closeSheet}
      />
      <TagFilterSheet
        isVisible={editedProperty === 'tagIds'}
        tags={tags}
        values={filter.tagIds}
        onChange={tagIds => updateFilter({tagIds})}
        onClose={closeSheet}
      />
    </>
  );
}
