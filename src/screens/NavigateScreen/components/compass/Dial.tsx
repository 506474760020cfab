import {memo} from 'react';
import {type SharedValue, useDerivedValue} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';

import {DialSvg} from './DialSvg';
import {RotatingLayer} from './RotatingLayer';

const OUTER_RADIUS = 98;
const TICK_ANGLES_DEG = Array.from(
  {length: 72},
  (_, index) => index * 5,
).filter(angleDeg => angleDeg % 90 !== 0);
const CARDINAL_LABELS = [
  {letter: 'N', color: 'error', left: '50%', top: '4%'},
  {letter: 'E', color: 'secondaryText', left: '96%', top: '50%'},
  {letter: 'S', color: 'secondaryText', left: '50%', top: '96%'},
  {letter: 'W', color: 'secondaryText', left: '4%', top: '50%'},
] as const;

function createTickPath(anglesDeg: number[], innerRadius: number): string {
  return anglesDeg
    .map(angleDeg => {
      const x = Math.sin((angleDeg * Math.PI) / 180);
      const y = Math.cos((angleDeg * Math.PI) / 180);
      return `M${x * innerRadius} ${y * innerRadius}L${x * OUTER_RADIUS} ${y * OUTER_RADIUS}`;
    })
    .join('');
}

const MINOR_TICK_PATH = createTickPath(TICK_ANGLES_DEG, 94);
const MAJOR_TICK_PATH = createTickPath(
  TICK_ANGLES_DEG.filter(angleDeg => angleDeg % 30 === 0),
  90,
);

/** The ticks and upright N, E, S and W labels, rotated so that `headingDeg` is at the top. */
export const Dial = memo(({headingDeg}: {headingDeg: SharedValue<number>}) => {
  const dialRotationDeg = useDerivedValue(() => -headingDeg.get());
  return (
    <RotatingLayer rotationDeg={dialRotationDeg}>
      <DialSvg>
        <Path
          d={MINOR_TICK_PATH}
          stroke="white"
          strokeOpacity={0.25}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
        <Path
          d={MAJOR_TICK_PATH}
          stroke="white"
          strokeOpacity={0.45}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </DialSvg>
      {CARDINAL_LABELS.map(({letter, color, ...position}) => (
        <LabelAnchor key={letter} style={position}>
          <RotatingLayer rotationDeg={headingDeg}>
            <AppText
              variant="caption"
              weight="bold"
              color={color}
              allowFontScaling={false}>
              {letter}
            </AppText>
          </RotatingLayer>
        </LabelAnchor>
      ))}
    </RotatingLayer>
  );
});

const LabelAnchor = styled.View`
  position: absolute;
  width: 20px;
  height: 20px;
  margin: -10px;
`;
