import {type Dimension, DIMENSION_LABELS, DIMENSIONS} from '@/models/dimension';

import {SegmentedControl} from './SegmentedControl';

const OPTIONS = DIMENSIONS.map(value => ({
  value,
  label: DIMENSION_LABELS[value],
}));

export function DimensionControl(props: {
  value: Dimension;
  onChange: (dimension: Dimension) => void;
}) {
  return <SegmentedControl label="Dimension" options={OPTIONS} {...props} />;
}
