import type {CoordinateReading} from '@/models/coordinateReading';
import {DEFAULT_Y} from '@/models/coordinates';
import type {CoordinateTexts} from '@/models/coordinateText';

/** Returns the contents of the X, Y and Z inputs, which are empty for null. */
export function formatCoordinateTexts(
  point: Pick<CoordinateReading, 'x' | 'y' | 'z'> | null,
): CoordinateTexts {
  if (point === null) {
    return {x: '', y: '', z: ''};
  }
  return {
    x: String(point.x),
    y: String(point.y ?? DEFAULT_Y),
    z: String(point.z),
  };
}
