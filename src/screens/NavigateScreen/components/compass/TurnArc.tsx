import Animated, {
  type SharedValue,
  useAnimatedProps,
} from 'react-native-reanimated';
import {Circle, Path} from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const RADIUS = 78;

/** An arc from the player's facing, the dot at the top, to the arrow by the shorter side. */
export function TurnArc({
  arrowDeg,
  color,
}: {
  arrowDeg: SharedValue<number>;
  color: string;
}) {
  const animatedProps = useAnimatedProps(() => {
    const radians = (arrowDeg.get() * Math.PI) / 180;
    const endX = RADIUS * Math.sin(radians);
    const endY = -RADIUS * Math.cos(radians);
    const sweepFlag = endX >= 0 ? 1 : 0;
    return {
      d: `M0 ${-RADIUS} A${RADIUS} ${RADIUS} 0 0 ${sweepFlag} ${endX.toFixed(2)} ${endY.toFixed(2)}`,
    };
  });
  return (
    <>
      <AnimatedPath
        animatedProps={animatedProps}
        fill="none"
        stroke={color}
        strokeWidth={3.6}
        strokeLinecap="round"
      />
      <Circle cy={-RADIUS} r={3.6} fill="white" />
    </>
  );
}
