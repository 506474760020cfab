import {useController, useWatch} from 'react-hook-form';

import {PortalPickerSheet} from '@/modals/PortalPickerSheet';
import {locationCoordinateTextsSchema} from '@/models/coordinateText';

import type {LocationForm, LocationIds} from '../locationFormSchema';
import {BiomePickerSheet} from './BiomePickerSheet';
import {TagPickerSheet} from './TagPickerSheet';

export type PickerName = 'biome' | 'tags' | 'partner';

interface PickerSheetsProps {
  form: LocationForm;
  ids: LocationIds;
  visiblePicker: PickerName | null;
  onClose: () => void;
}

export function PickerSheets({
  form: {control},
  ids,
  visiblePicker,
  onClose,
}: PickerSheetsProps) {
  const biome = useController({control, name: 'biome'}).field;
  const tagLabels = useController({control, name: 'tagLabels'}).field;
  const partner = useController({control, name: 'partner'}).field;
  const [coordinateTexts, dimension] = useWatch({
    control,
    name: ['coordinates', 'dimension'],
  });
  const coordinates =
    locationCoordinateTextsSchema.safeParse(coordinateTexts).data;
  return (
    <>
      <BiomePickerSheet
        isVisible={visiblePicker === 'biome'}
        dimension={dimension}
        value={biome.value}
        onChange={biome.onChange}
        onClose={onClose}
      />
      <TagPickerSheet
        isVisible={visiblePicker === 'tags'}
        worldId={ids.worldId}
        value={tagLabels.value}
        onChange={tagLabels.onChange}
        onClose={onClose}
      />
      <PortalPickerSheet
        portal={
          visiblePicker === 'partner' && coordinates
            ? {...ids, ...coordinates, dimension}
            : null
        }
        value={partner.value}
        onChange={partner.onChange}
        onClose={onClose}
      />
    </>
  );
}
