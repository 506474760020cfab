import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

interface RotatingLayerProps extends PropsWithChildren {
  rotationDeg: DerivedValue<number>;
  testID?: string;
}

/** Fills its parent, centers its children and rotates them clockwise. */
export function RotatingLayer({rotationDeg, ...viewProps}: RotatingLayerProps) {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${rotationDeg.get()}deg`}],
  }));
  return (
    <Animated.View
      {...viewProps}
      style={[StyleSheet.absoluteFill, styles.centered, rotationStyle]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
});
