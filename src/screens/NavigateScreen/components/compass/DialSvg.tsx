import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';

/** The coordinate system of the compass: the origin is its center and the radius is 100. */
export function DialSvg({children}: PropsWithChildren) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-100 -100 200 200"
      style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
