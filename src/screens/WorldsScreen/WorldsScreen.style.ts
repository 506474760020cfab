import styled from 'styled-components/native';

import {JustifiedRow, Row} from '@/components/Stack';
import {Touchable} from '@/components/Touchable';
import {GUIDE_THEMES} from '@/theme/guideThemes';
import {RADII, SCREEN_PADDING} from '@/theme/metrics';
import type {ColorName} from '@/theme/themes';

export const Header = styled(JustifiedRow)`
  padding: 12px ${SCREEN_PADDING}px 10px;
`;

export const CardRow = styled(Row)<{$background: ColorName}>`
  padding-right: 4px;
  border-radius: ${RADII.card}px;
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;

export const CardButton = styled(Touchable)`
  flex: 1;
  padding: 12px 0 12px 12px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

export const CardTitleRow = styled(Row)`
  column-gap: 6px;
`;

export const TripIconCircle = styled.View`
  margin: 4px 0 4px 4px;
  padding: 11px;
  border-radius: 22px;
  background-color: ${GUIDE_THEMES.overworld.arrowColor};
`;
