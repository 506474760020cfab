import styled from 'styled-components/native';

import {CardSegment} from '@/components/Card';
import {Column, Row} from '@/components/Stack';
import {TextField} from '@/components/TextField';
import {Touchable} from '@/components/Touchable';
import {SCREEN_PADDING} from '@/theme/metrics';

export const StepCount = styled.View`
  padding-right: 10px;
`;

export const StepBars = styled(Row)`
  padding: 4px ${SCREEN_PADDING}px 12px;
  gap: 6px;
`;

export const StepBar = styled.View<{$isReached: boolean}>`
  flex: 1;
  height: 4px;
  border-radius: 2px;
  background-color: ${({theme, $isReached}) => ($isReached ? theme.colors.primary : theme.colors.border)};
`;

export const ListTextField = styled(TextField)`
  height: 148px;
`;

export const ListHeader = styled(Column)`
  padding-top: 4px;
  gap: 16px;
`;

export const SectionHeader = styled.View`
  padding: 16px 0 6px;
`;

export const RowSegment = styled(CardSegment)`
  padding: 0 16px;
`;

export const RejectedRow = styled.View`
  padding: 12px 0;
  flex-direction: row;
  gap: 12px;
`;

export const SelectButton = styled(Touchable)`
  min-height: 52px;
  padding: 10px 0;
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;

export const ResultHeader = styled(Column)`
  padding: 16px 0 8px;
  align-items: center;
  gap: 16px;
`;
