import {useAtomValue} from 'jotai';

import {worldSummariesAtom} from '@/atoms/worlds';
import {WorldThumbnail} from '@/components/artwork/WorldThumbnail';
import {ListRow} from '@/components/ListRow';
import {Column} from '@/components/Stack';
import {formatCount} from '@/domain/format/numbers';
import {EDITION_LABELS} from '@/models/world';

import {BottomSheet, type SheetVisibilityProps} from './BottomSheet';
import type {SheetPanelProps} from './SheetPanel';

interface WorldPickerSheetProps
  extends SheetVisibilityProps, Pick<SheetPanelProps, 'title' | 'footer'> {
  onSelect: (worldId: string) => void;
}

export function WorldPickerSheet({
  onSelect,
  ...sheetProps
}: WorldPickerSheetProps) {
  const summaries = useAtomValue(worldSummariesAtom);
  return (
    <BottomSheet {...sheetProps}>
      <Column>
        {summaries.map(({world, locationCount}) => (
          <ListRow
            key={world.id}
            aria-label={world.name}
            title={world.name}
            subtitle={`${EDITION_LABELS[world.edition]} · ${formatCount(locationCount, 'location')}`}
            leading={<WorldThumbnail worldId={world.id} size={48} />}
            onPress={() => {
              sheetProps.onClose();
              onSelect(world.id);
            }}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
