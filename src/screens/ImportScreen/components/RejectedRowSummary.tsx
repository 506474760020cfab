import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {AppText} from '@/components/AppText';
import {IconCircle} from '@/components/IconCircle';
import {Column} from '@/components/Stack';
import type {RejectedRow} from '@/domain/import/importPreview';

import * as S from '../ImportScreen.style';

export function RejectedRowSummary({row}: {row: RejectedRow}) {
  return (
    <S.RejectedRow>
      <IconCircle icon={TriangleAlert} tone="error" />
      <Column $fill $gap={1}>
        <AppText weight="semiBold" numberOfLines={1}>
          {row.name
            ? `Row ${row.rowNumber} · ${row.name}`
            : `Row ${row.rowNumber}`}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {row.reason}
        </AppText>
        <AppText variant="caption" weight="regular" color="secondaryText">
          {row.fix}
        </AppText>
      </Column>
    </S.RejectedRow>
  );
}
