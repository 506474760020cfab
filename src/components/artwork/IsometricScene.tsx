import {memo} from 'react';
import Svg, {G, Polygon} from 'react-native-svg';

import {MATERIALS} from './materials';
import type {Scene} from './scenes';

const EDGE_LENGTH = 20;
const HALF_WIDTH = 17;
/** Top, left and right faces of a cube whose front top corner is the origin. */
const FACE_POINTS = [
  '0,0 -17,-10 0,-20 17,-10',
  '0,0 -17,-10 -17,10 0,20',
  '0,0 17,-10 17,10 0,20',
];

/** Returns the cubes of a scene in paint order. */
function projectCubes(scene: Scene) {
  return scene.flatMap((layer, layerIndex) =>
    layer.split(' ').flatMap((row, rowIndex) =>
      [...row].flatMap((materialKey, columnIndex) => {
        const faceColors = MATERIALS[materialKey];
        const x = (columnIndex - rowIndex) * HALF_WIDTH;
        const y = ((columnIndex + rowIndex) / 2 - layerIndex) * EDGE_LENGTH;
        return faceColors ? [{x, y, faceColors}] : [];
      }),
    ),
  );
}

function calculateExtent(centers: number[]) {
  const start = Math.min(...centers) - EDGE_LENGTH;
  return {start, length: Math.max(...centers) + EDGE_LENGTH - start};
}

export const IsometricScene = memo(
  ({scene, size}: {scene: Scene; size: number}) => {
    const cubes = projectCubes(scene);
    const horizontal = calculateExtent(cubes.map(cube => cube.x));
    const vertical = calculateExtent(cubes.map(cube => cube.y));
    return (
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`${horizontal.start} ${vertical.start} ${horizontal.length} ${vertical.length}`}>
        {cubes.map(({x, y, faceColors}, cubeIndex) => (
          <G key={cubeIndex} transform={`translate(${x} ${y})`}>
            {faceColors.map((color, faceIndex) => (
              // The stroke covers the antialiasing seam between adjacent faces.
              <Polygon
                key={faceIndex}
                points={FACE_POINTS[faceIndex]}
                fill={color}
                stroke={color}
                strokeWidth={0.5}
                strokeLinejoin="round"
              />
            ))}
          </G>
        ))}
      </Svg>
    );
  },
);
