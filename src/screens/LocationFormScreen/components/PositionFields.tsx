import {useController} from 'react-hook-form';

import {CoordinateFields} from '@/components/CoordinateFields';
import {DimensionControl} from '@/components/DimensionControl';
import {Column} from '@/components/Stack';
import type {CoordinateReading} from '@/models/coordinateReading';

import type {LocationForm} from '../locationFormSchema';

interface PositionFieldsProps {
  form: LocationForm;
  onPaste: (reading: CoordinateReading) => void;
  onScan: () => void;
}

export function PositionFields({
  form: {control},
  ...actions
}: PositionFieldsProps) {
  const coordinates = useController({control, name: 'coordinates'});
  const dimension = useController({control, name: 'dimension'}).field;
  return (
    <Column $gap={12}>
      <CoordinateFields
        value={coordinates.field.value}
        errors={coordinates.formState.errors.coordinates}
        onChange={coordinates.field.onChange}
        {...actions}
      />
      <DimensionControl value={dimension.value} onChange={dimension.onChange} />
    </Column>
  );
}
