import {useEffect} from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {calculateRelativeTurn} from '@/domain/guidance/angles';

const TIMING_CONFIG = {duration: 350, easing: Easing.out(Easing.cubic)};

/** Follows `angleDeg` on the UI thread by the shortest rotation, so the value can leave [0, 360). */
export function useAnimatedAngle(
  angleDeg: number,
  isAnimated: boolean,
): SharedValue<number> {
  const rotationDeg = useSharedValue(angleDeg);
  useEffect(() => {
    const currentDeg = rotationDeg.get();
    const targetDeg = currentDeg + calculateRelativeTurn(angleDeg, currentDeg);
    rotationDeg.set(
      isAnimated ? withTiming(targetDeg, TIMING_CONFIG) : targetDeg,
    );
  }, [angleDeg, isAnimated, rotationDeg]);
  return rotationDeg;
}
