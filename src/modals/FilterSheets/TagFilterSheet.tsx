import {useMemo, useState} from 'react';

import {AppText} from '@/components/AppText';
import {SearchField} from '@/components/SearchField';
import {filterByText} from '@/domain/format/filterByText';
import {formatInteger} from '@/domain/format/numbers';
import {sortTags} from '@/domain/locations/sortTags';
import type {Tag} from '@/models/tag';

import {type MultiSelectProps, MultiSelectSheet} from './MultiSelectSheet';

const MIN_SEARCHABLE_TAG_COUNT = 12;
/** The sheet is not virtualized, and an import can create thousands of tags. */
const MAX_OPTION_COUNT = 50;

function getFootnote(tagCount: number, matchCount: number): string | null {
  if (tagCount === 0) {
    return 'No tags yet. Add some when you save or edit a location.';
  }
  if (matchCount === 0) {
    return 'No tag matches. Try fewer letters.';
  }
  return matchCount > MAX_OPTION_COUNT
    ? `Search to find the other ${formatInteger(matchCount - MAX_OPTION_COUNT)}.`
    : null;
}

export function TagFilterSheet({
  tags,
  ...selectProps
}: MultiSelectProps<string> & {tags: Tag[]}) {
  const [query, setQuery] = useState('');
  const matchingTags = useMemo(
    () => sortTags(filterByText(tags, query, tag => tag.label)),
    [tags, query],
  );
  const isSearchable = tags.length >= MIN_SEARCHABLE_TAG_COUNT || query !== '';
  const footnote = getFootnote(tags.length, matchingTags.length);
  return (
    <MultiSelectSheet
      {...selectProps}
      title="Tags"
      isFullHeight={isSearchable}
      header={
        isSearchable && (
          <SearchField
            placeholder="Search tags"
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      options={matchingTags
        .slice(0, MAX_OPTION_COUNT)
        .map(({id, label}) => ({value: id, label}))}>
      {footnote && <AppText color="secondaryText">{footnote}</AppText>}
    </MultiSelectSheet>
  );
}
