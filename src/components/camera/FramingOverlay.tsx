import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {CameraFraming} from '@/services/Camera';
import {RADII} from '@/theme/metrics';
import {darkTheme} from '@/theme/themes';

/** Keeps white text over a white scene above a contrast of 4.5:1. */
const SCRIM_OPACITY = 0.66;
const BORDER_WIDTH = 3;

interface FramingOverlayProps {
  framing: CameraFraming;
  /** Turns the border green. */
  isFound: boolean;
}

function buildBoxPath({x, y, width, height}: CameraFraming['box']): string {
  const radius = RADII.card;
  const arc = `a${radius},${radius} 0 0 1`;
  return [
    `M${x + radius},${y}`,
    `H${x + width - radius} ${arc} ${radius},${radius}`,
    `V${y + height - radius} ${arc} ${-radius},${radius}`,
    `H${x + radius} ${arc} ${-radius},${-radius}`,
    `V${y + radius} ${arc} ${radius},${-radius} Z`,
  ].join(' ');
}

/** Dims the camera preview outside the framing box. Touches pass through to the preview. */
export function FramingOverlay({framing, isFound}: FramingOverlayProps) {
  const {previewWidth, previewHeight, box} = framing;
  const {background, success, text} = darkTheme.colors;
  const boxPath = buildBoxPath(box);
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width={previewWidth} height={previewHeight}>
        <Path
          d={`M0,0 H${previewWidth} V${previewHeight} H0 Z ${boxPath}`}
          fill={background}
          fillOpacity={SCRIM_OPACITY}
          fillRule="evenodd"
        />
        <Path
          d={boxPath}
          fill="none"
          stroke={isFound ? success : text}
          strokeWidth={BORDER_WIDTH}
        />
      </Svg>
    </View>
  );
}
