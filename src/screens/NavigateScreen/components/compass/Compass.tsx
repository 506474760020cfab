import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, G, Path} from 'react-native-svg';

import {Dial} from './Dial';
import {DialSvg} from './DialSvg';
import {RotatingLayer} from './RotatingLayer';
import {TurnArc} from './TurnArc';
import {useAnimatedAngle} from '../../hooks/useAnimatedAngle';

const ARROW_RIGHT_HALF = 'M0 -62 Q2.8 -62 3.8 -59 L33 42 Q34 49 27 47 L0 32';
const ARROW_OUTLINE = `${ARROW_RIGHT_HALF} L-27 47 Q-34 49 -33 42 L-3.8 -59 Q-2.8 -62 0 -62`;

interface CompassProps {
  arrowDeg: number;
  /** Null shows north up, without the facing dot and turn arc. */
  headingDeg: number | null;
  arrowColor: string;
  isAnimated: boolean;
  isStale: boolean;
}

/** Fills its square parent. */
export const Compass = memo(
  ({arrowDeg, headingDeg, arrowColor, isAnimated, isStale}: CompassProps) => {
    const animatedArrowDeg = useAnimatedAngle(arrowDeg, isAnimated);
    const animatedHeadingDeg = useAnimatedAngle(headingDeg ?? 0, isAnimated);
    return (
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Dial headingDeg={animatedHeadingDeg} />
        <DialSvg>
          <Circle r={70} fill="white" fillOpacity={0.06} />
          {headingDeg !== null && !isStale && (
            <TurnArc arrowDeg={animatedArrowDeg} color={arrowColor} />
          )}
        </DialSvg>
        <RotatingLayer testID="compass-arrow" rotationDeg={animatedArrowDeg}>
          <DialSvg>
            <G opacity={isStale ? 0.4 : 1}>
              <Path d={ARROW_OUTLINE} fill={arrowColor} />
              <Path d={ARROW_RIGHT_HALF} fill="black" fillOpacity={0.13} />
            </G>
          </DialSvg>
        </RotatingLayer>
      </View>
    );
  },
);
