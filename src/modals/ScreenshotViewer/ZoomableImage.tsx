import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import styled from 'styled-components/native';

import {ScreenshotImage} from '@/components/ScreenshotImage';

import {useZoomGesture} from './useZoomGesture';

interface ZoomableImageProps {
  uri: string;
  onSwipe?: (step: number) => void;
}

export function ZoomableImage({uri, onSwipe}: ZoomableImageProps) {
  const {gesture, zoomStyle, handleLayout} = useZoomGesture(onSwipe);
  return (
    <GestureDetector gesture={gesture}>
      <Viewport collapsable={false} onLayout={handleLayout}>
        <Frame style={zoomStyle} pointerEvents="none">
          <ScreenshotImage uri={uri} isUncropped />
        </Frame>
      </Viewport>
    </GestureDetector>
  );
}

const Viewport = styled.View`
  flex: 1;
  overflow: hidden;
`;

const Frame = styled(Animated.View)`
  flex: 1;
`;
