import {
  Canvas,
  createPicture,
  Fill,
  LinearGradient,
  Picture,
  Rect,
} from '@shopify/react-native-skia';
import {StyleSheet} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from 'styled-components/native';

import type {MapContent} from '@/domain/map/mapContent';
import {getMapColors} from '@/theme/mapColors';

import {drawScene} from '../drawing/drawScene';
import {HEADER_HEIGHT} from '../MapScreen.style';
import type {MapCamera} from '../useMapCamera';
import {useMapScene} from '../useMapScene';

interface MapCanvasProps {
  content: MapContent;
  camera: MapCamera;
}

export function MapCanvas({content, camera}: MapCanvasProps) {
  const {viewport, restingViewport} = camera;
  const {ground} = getMapColors(useTheme(), content.dimension);
  const scrimHeight = useSafeAreaInsets().top + HEADER_HEIGHT;
  const scene = useMapScene(content, camera);
  const picture = useDerivedValue(() => {
    const currentScene = scene.get();
    const currentViewport = viewport.get();
    const {width, height} = currentViewport;
    return createPicture(
      canvas =>
        currentScene && drawScene(canvas, currentScene, currentViewport),
      {width, height},
    );
  });

  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Fill color={ground} />
      <Picture picture={picture} />
      {/* The scrim keeps the title and the status bar legible above the markers. */}
      <Rect x={0} y={0} width={restingViewport.width} height={scrimHeight}>
        <LinearGradient
          start={{x: 0, y: scrimHeight - HEADER_HEIGHT / 2}}
          end={{x: 0, y: scrimHeight}}
          colors={[`${ground}F2`, `${ground}00`]}
        />
      </Rect>
    </Canvas>
  );
}
