import {useAtomValue} from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useMemo, useState} from 'react';

import {locationCollectionsAtom} from '@/atoms/locations';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Chip} from '@/components/Chip';
import {Section} from '@/components/Section';
import {TextField} from '@/components/TextField';
import {filterByText} from '@/domain/format/filterByText';
import {getTagKey} from '@/domain/locations/createTagResolver';
import {listTagSuggestions} from '@/domain/locations/locationTags';
import {BottomSheet, type SheetVisibilityProps} from '@/modals/BottomSheet';
import {MAX_TAG_LENGTH} from '@/models/tag';

import * as S from '../LocationFormScreen.style';

const MAX_SUGGESTION_COUNT = 30;

interface TagPickerSheetProps extends SheetVisibilityProps {
  worldId: string;
  value: string[];
  onChange: (labels: string[]) => void;
}

export function TagPickerSheet({
  isVisible,
  worldId,
  value,
  onChange,
  onClose,
}: TagPickerSheetProps) {
  const collections = useAtomValue(locationCollectionsAtom);
  const worldLabels = useMemo(
    () => listTagSuggestions(collections, worldId),
    [collections, worldId],
  );
  const [query, setQuery] = useState('');
  const typedLabel = query.trim();
  const existingLabel = [...value, ...worldLabels].find(
    label => getTagKey(label) === getTagKey(typedLabel),
  );
  const suggestions = filterByText(worldLabels, typedLabel)
    .filter(label => !value.includes(label))
    .slice(0, MAX_SUGGESTION_COUNT);

  function addTag(label: string) {
    setQuery('');
    if (label !== '' && !value.includes(label)) {
      onChange([...value, label]);
    }
  }

  function addTypedTag() {
    addTag(existingLabel ?? typedLabel);
  }

  function finishEditing() {
    addTypedTag();
    onClose();
  }

  return (
    <BottomSheet
      title="Tags"
      isVisible={isVisible}
      isFullHeight
      onClose={onClose}
      header={
        <TextField
          label="Add a tag"
          placeholder="Type a tag, like mining"
          autoCapitalize="none"
          returnKeyType="done"
          submitBehavior="submit"
          maxLength={MAX_TAG_LENGTH}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={addTypedTag}
        />
      }
      footer={<Button label="Done" onPress={finishEditing} />}>
      <S.ChipGroup>
        {value.map(label => (
          <Chip
            key={label}
            label={label}
            accessibilityLabel={`Remove tag ${label}`}
            isSelected
            trailingIcon={X}
            onPress={() => onChange(value.filter(other => other !== label))}
          />
        ))}
        {typedLabel !== '' && existingLabel === undefined && (
          <Chip
            label={`Create “${typedLabel}”`}
            icon={Plus}
            onPress={addTypedTag}
          />
        )}
        {typedLabel === '' && value.length === 0 && (
          <AppText variant="secondary" color="secondaryText">
            No tags yet. Add a few to filter your list and map by them.
          </AppText>
        )}
      </S.ChipGroup>
      {suggestions.length > 0 && (
        <Section label="Used in this world">
          <S.ChipGroup>
            {suggestions.map(label => (
              <Chip
                key={label}
                label={label}
                accessibilityLabel={`Add tag ${label}`}
                icon={Plus}
                onPress={() => addTag(label)}
              />
            ))}
          </S.ChipGroup>
        </Section>
      )}
    </BottomSheet>
  );
}
