import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';

import {Icon} from '@/components/Icon';
import {ListRow} from '@/components/ListRow';
import {OptionRow} from '@/components/OptionRow';
import {SearchField} from '@/components/SearchField';
import {Column} from '@/components/Stack';
import {filterByText} from '@/domain/format/filterByText';
import {foldText} from '@/domain/format/foldText';
import {BIOMES} from '@/domain/locations/biomes';
import {BottomSheet, type SheetVisibilityProps} from '@/modals/BottomSheet';
import {type Dimension, DIMENSION_LABELS} from '@/models/dimension';
import {MAX_BIOME_LENGTH} from '@/models/location';

interface BiomePickerSheetProps extends SheetVisibilityProps {
  dimension: Dimension;
  value: string | null;
  onChange: (biome: string | null) => void;
}

/** Lists the selected biome first, even when it is free text. */
function listBiomes(dimension: Dimension, selectedBiome: string | null) {
  const others = BIOMES[dimension].filter(biome => biome !== selectedBiome);
  return selectedBiome ? [selectedBiome, ...others] : others;
}

export function BiomePickerSheet({
  isVisible,
  dimension,
  value,
  onChange,
  onClose,
}: BiomePickerSheetProps) {
  const [query, setQuery] = useState('');
  const typedText = query.trim();
  const matches = filterByText(listBiomes(dimension, value), typedText);
  const hasExactMatch = matches.some(
    biome => foldText(biome) === foldText(typedText),
  );

  function closeSheet() {
    setQuery('');
    onClose();
  }

  function selectBiome(biome: string | null) {
    onChange(biome);
    closeSheet();
  }

  return (
    <BottomSheet
      title={`${DIMENSION_LABELS[dimension]} biome`}
      isVisible={isVisible}
      isFullHeight
      onClose={closeSheet}
      header={
        <SearchField
          placeholder="Search or type your own"
          maxLength={MAX_BIOME_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      }>
      <Column>
        {typedText === '' && (
          <OptionRow
            title="No biome"
            isSelected={!value}
            onPress={() => selectBiome(null)}
          />
        )}
        {matches.map(biome => (
          <OptionRow
            key={biome}
            title={biome}
            isSelected={biome === value}
            onPress={() => selectBiome(biome)}
          />
        ))}
        {typedText !== '' && !hasExactMatch && (
          <ListRow
            title={`Use “${typedText}”`}
            titleColor="primary"
            trailing={<Icon icon={Plus} color="primary" />}
            onPress={() => selectBiome(typedText)}
          />
        )}
      </Column>
    </BottomSheet>
  );
}
