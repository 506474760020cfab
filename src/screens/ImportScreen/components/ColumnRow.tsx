import ChevronDown from 'lucide-react-native/icons/chevron-down';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Column} from '@/components/Stack';
import type {ImportField} from '@/domain/import/columnMapping';
import type {TableColumn} from '@/domain/import/describeColumns';

import {getFieldLabel} from '../fieldOptions';
import * as S from '../ImportScreen.style';

const VISIBLE_SAMPLE_COUNT = 3;

interface ColumnRowProps {
  column: TableColumn;
  field: ImportField | undefined;
  onPress: () => void;
}

export function ColumnRow({column, field, onPress}: ColumnRowProps) {
  const fieldLabel = getFieldLabel(field);
  return (
    <S.SelectButton
      aria-label={`${column.label}: ${fieldLabel}`}
      onPress={onPress}>
      <Column $fill>
        <AppText weight="semiBold" numberOfLines={1}>
          {column.label}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {column.samples.slice(0, VISIBLE_SAMPLE_COUNT).join('  ·  ')}
        </AppText>
      </Column>
      <Badge label={fieldLabel} tone={field ? 'primary' : 'neutral'} />
      <Icon icon={ChevronDown} color="secondaryText" size={18} />
    </S.SelectButton>
  );
}
