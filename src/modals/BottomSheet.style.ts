import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import styled from 'styled-components/native';

import {AbsoluteFill, Row} from '@/components/Stack';
import {RADII, SCREEN_PADDING} from '@/theme/metrics';

export const Overlay = styled(AbsoluteFill)`
  z-index: 10;
`;

export const Backdrop = styled.Pressable`
  flex: 1;
  background-color: black;
`;

export const modalStyle = {margin: 0};

export const KeyboardContainer = styled(KeyboardAvoidingView)`
  flex: 1;
  justify-content: flex-end;
`;

export const Panel = styled(Animated.View)<{$isFullHeight?: boolean}>`
  flex-shrink: 1;
  flex-grow: ${({$isFullHeight}) => ($isFullHeight ? 1 : 0)};
  padding: 0 ${SCREEN_PADDING}px;
  gap: 12px;
  border-top-left-radius: ${RADII.sheet}px;
  border-top-right-radius: ${RADII.sheet}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

export const Handle = styled.View`
  width: 36px;
  height: 5px;
  margin: 8px 0 2px;
  align-self: center;
  border-radius: 3px;
  background-color: ${({theme}) => theme.colors.border};
`;

/** The negative margin aligns the Dismiss icon with the trailing icons of the rows. */
export const TitleRow = styled(Row)`
  margin-right: -11px;
`;

export const Heading = styled.View`
  flex: 1;
  padding: 4px 0;
`;

export const Body = styled.ScrollView.attrs({
  alwaysBounceVertical: false,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {gap: 12},
})``;
