import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {PropsWithChildren} from 'react';
import styled from 'styled-components/native';

import type {FilterControls} from '@/hooks/useLocationFilter';
import {CATEGORY_LABELS} from '@/models/category';
import {DIMENSION_LABELS} from '@/models/dimension';
import {SCREEN_PADDING} from '@/theme/metrics';

import {Chip} from './Chip';

interface FilterChipProps {
  name: string;
  selectedLabels: string[];
  onPress: () => void;
}

function FilterChip({name, selectedLabels, onPress}: FilterChipProps) {
  const [label = name, ...otherLabels] = selectedLabels;
  const isSelected = selectedLabels.length > 0;
  return (
    <Chip
      label={otherLabels.length > 0 ? `${label} +${otherLabels.length}` : label}
      accessibilityLabel={
        isSelected ? `${name}: ${selectedLabels.join(', ')}` : name
      }
      isSelected={isSelected}
      trailingIcon={ChevronDown}
      onPress={onPress}
    />
  );
}

/** The chips that open `FilterSheets`. Children are placed before them. */
export function FilterChips({
  filter: {dimension, categories, tagIds},
  tags,
  setEditedProperty,
  children,
}: PropsWithChildren<FilterControls>) {
  return (
    <ChipRow>
      {children}
      <FilterChip
        name="Dimension"
        selectedLabels={dimension ? [DIMENSION_LABELS[dimension]] : []}
        onPress={() => setEditedProperty('dimension')}
      />
      <FilterChip
        name="Type"
        selectedLabels={categories.map(category => CATEGORY_LABELS[category])}
        onPress={() => setEditedProperty('categories')}
      />
      <FilterChip
        name="Tags"
        selectedLabels={tags
          .filter(tag => tagIds.includes(tag.id))
          .map(tag => tag.label)}
        onPress={() => setEditedProperty('tagIds')}
      />
    </ChipRow>
  );
}

const ChipRow = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {gap: 6, paddingHorizontal: SCREEN_PADDING},
})`
  flex-grow: 0;
  flex-shrink: 0;
`;
