import styled from 'styled-components/native';

import {Divider} from '@/components/Card';
import {Touchable} from '@/components/Touchable';
import {BUTTON_HEIGHT, SCREEN_PADDING} from '@/theme/metrics';
import type {ColorName} from '@/theme/themes';

const SWIPE_ACTION_WIDTH = 80;

export const SearchContainer = styled.View`
  padding: 0 ${SCREEN_PADDING}px 8px;
`;

export const ListHeader = styled.View`
  padding: 8px 0 12px;
`;

export const emptyListStyle = {paddingTop: 24};

export const RowContent = styled.View`
  padding: 0 ${SCREEN_PADDING}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

/** Adds no height, because FlashList ignores a change of one pixel in a recycled row. */
export const RowDivider = styled(Divider)`
  margin-bottom: -1px;
`;

export const SwipeActions = styled.View`
  width: ${2 * SWIPE_ACTION_WIDTH}px;
  flex-direction: row;
`;

export const SwipeButton = styled(Touchable)<{$background: ColorName}>`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 2px;
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;

export const FloatingButton = styled(Touchable)`
  position: absolute;
  right: ${SCREEN_PADDING}px;
  min-height: ${BUTTON_HEIGHT}px;
  padding: 0 22px;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  border-radius: ${BUTTON_HEIGHT / 2}px;
  background-color: ${({theme}) => theme.colors.primary};
`;
