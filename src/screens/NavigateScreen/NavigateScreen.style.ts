import styled from 'styled-components/native';

import {Touchable} from '@/components/Touchable';
import {RADII, SCREEN_PADDING} from '@/theme/metrics';

export const CARD_PADDING = 10;
export const CAMERA_THUMBNAIL_SIZE = {width: 68, height: 44};

export const TouchableCard = styled(Touchable)`
  min-height: 56px;
  padding: 8px 14px 8px ${CARD_PADDING}px;
  flex-direction: row;
  align-items: center;
  gap: 10px;
  border-radius: ${RADII.button}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

export const Section = styled.View`
  padding: 0 ${SCREEN_PADDING}px;
  gap: 8px;
`;
