import Animated from 'react-native-reanimated';
import styled from 'styled-components/native';

import type {Dimension} from '@/models/dimension';
import {getMapColors} from '@/theme/mapColors';
import {MIN_TOUCH_SIZE, RADII, SCREEN_PADDING} from '@/theme/metrics';

import {ShadowView} from './components/ShadowView';

/** The title row and the filter chips, which cover the top of the map. */
export const HEADER_HEIGHT = 92;

/** Positions controls above the map without intercepting its gestures. */
const PassThrough = styled.View.attrs({pointerEvents: 'box-none'})``;

export const TopControls = styled(PassThrough)`
  flex: 1;
  padding: 12px ${SCREEN_PADDING}px 0;
  flex-direction: row;
  align-items: flex-start;
  justify-content: flex-end;
  gap: 8px;
`;

export const BottomControls = styled(PassThrough)`
  padding: 0 ${SCREEN_PADDING}px;
  gap: 8px;
`;

export const FloatingCard = styled(ShadowView)`
  border-radius: ${RADII.field}px;
  background-color: ${({theme}) => theme.colors.surface};
  border-width: ${({theme}) => (theme.isDark ? 1 : 0)}px;
  border-color: ${({theme}) => theme.colors.border};
`;

export const SummaryCard = styled(FloatingCard)`
  flex-shrink: 1;
  margin-right: auto;
`;

export const PromptCard = styled(FloatingCard)`
  padding: 0 14px;
`;

/** The translucent background keeps the scale bar legible above a marker. */
export const ScaleContainer = styled.View<{$dimension: Dimension}>`
  align-self: flex-start;
  margin-left: -6px;
  padding: 2px 6px;
  border-radius: 8px;
  background-color: ${({theme, $dimension}) => `${getMapColors(theme, $dimension).ground}D9`};
`;

export const ScaleLine = styled(Animated.View)`
  height: 2px;
  margin: 1px 0 4px;
  background-color: ${({theme}) => theme.colors.text};
`;

export const MarkerTarget = styled.View`
  position: absolute;
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  margin: ${-MIN_TOUCH_SIZE / 2}px;
`;
