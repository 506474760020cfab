import {type Dimension, DIMENSION_LABELS} from '@/models/dimension';
import {DIMENSION_TONES} from '@/theme/tones';

import {Badge} from './Badge';

export function DimensionBadge({dimension}: {dimension: Dimension}) {
  return (
    <Badge
      label={DIMENSION_LABELS[dimension]}
      tone={DIMENSION_TONES[dimension]}
    />
  );
}
