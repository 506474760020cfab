import type {CameraFraming} from '@/services/Camera';

import type {GameFrame} from './createGameSession';

const PALETTES = {
  overworld: {sky: '#86B6F8', surface: '#5BB266', ground: '#9A734E'},
  nether: {sky: '#5A1A16', surface: '#E2762B', ground: '#8A2F2A'},
  end: {sky: '#1D1433', surface: '#E9E3A8', ground: '#C9C28A'},
};
const COLUMN_COUNT = 12;
const TEXT_INSET = 14;
const MAX_FONT_SIZE = 18;
/** The advance width of a monospace character, in em. */
const CHARACTER_WIDTH = 0.6;

interface GameSceneProps {
  frame: GameFrame;
  framing: CameraFraming;
}

function Terrain({
  frame,
  framing: {box, previewWidth, previewHeight},
}: GameSceneProps) {
  const {surface, ground} = PALETTES[frame.dimension];
  const blockSize = Math.ceil(previewWidth / COLUMN_COUNT);
  const horizonY = box.y + box.height;
  return Array.from({length: COLUMN_COUNT}, (_, index) => {
    const x = index * blockSize;
    const y =
      horizonY +
      Math.round(1.4 * Math.sin(index * 0.6 + frame.yawDeg / 15)) *
        blockSize *
        0.6;
    return (
      <g key={index} shapeRendering="crispEdges">
        <rect
          x={x}
          y={y}
          width={blockSize}
          height={previewHeight}
          fill={ground}
        />
        <rect
          x={x}
          y={y}
          width={blockSize}
          height={blockSize * 0.6}
          fill={surface}
        />
      </g>
    );
  });
}

function Overlay({frame, framing: {box}}: GameSceneProps) {
  const lines = frame.overlayText.split('\n');
  const columnCount = Math.max(...lines.map(line => line.length));
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    Math.max(1, box.width - 2 * TEXT_INSET) / (columnCount * CHARACTER_WIDTH),
  );
  const lineHeight = fontSize * 1.9;
  const top = box.y + (box.height - lines.length * lineHeight) / 2;
  return lines.map((line, index) => (
    <g
      key={index}
      transform={`translate(${box.x + TEXT_INSET} ${top + index * lineHeight})`}>
      <rect
        x={-2}
        width={line.length * fontSize * CHARACTER_WIDTH + 4}
        height={fontSize * 1.5}
        fillOpacity={0.5}
      />
      <text
        y={fontSize * 1.1}
        fontSize={fontSize}
        fontFamily="monospace"
        fontWeight="bold"
        fill="white">
        {line}
      </text>
    </g>
  ));
}

/** Draws the game with its overlay text inside the framing box. */
export function GameScene(props: GameSceneProps) {
  const {previewWidth, previewHeight} = props.framing;
  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${previewWidth} ${previewHeight}`}
      preserveAspectRatio="xMidYMid slice"
      style={{background: PALETTES[props.frame.dimension].sky}}>
      <Terrain {...props} />
      {props.frame.overlayText !== '' && <Overlay {...props} />}
    </svg>
  );
}
