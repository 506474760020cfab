import type {SkCanvas} from '@shopify/react-native-skia';

import {getScaleDistance} from '@/domain/map/mapScale';
import {clipRouteLeg} from '@/domain/map/routeLeg';
import {
  convertToScreen,
  getPointsPerBlock,
  isOnScreen,
  type Viewport,
} from '@/domain/map/viewport';

import type {MapScene} from './buildScene';

/** Half the width of the longest label at the largest text size, in points. */
const MAX_SPRITE_EXTENT = 110;

function drawGrid(canvas: SkCanvas, {paints}: MapScene, viewport: Viewport) {
  'worklet';
  const {width, height, span} = viewport;
  const cellBlocks = Math.max(1, getScaleDistance(span) / 2);
  const cellSize = cellBlocks * getPointsPerBlock(viewport);
  const origin = convertToScreen(viewport, {x: 0, z: 0});
  for (let x = origin.x % cellSize; x <= width; x += cellSize) {
    const isAxis = Math.abs(x - origin.x) < 1;
    canvas.drawLine(x, 0, x, height, isAxis ? paints.axis : paints.grid);
  }
  for (let y = origin.y % cellSize; y <= height; y += cellSize) {
    const isAxis = Math.abs(y - origin.y) < 1;
    canvas.drawLine(0, y, width, y, isAxis ? paints.axis : paints.grid);
  }
}

function drawRings(canvas: SkCanvas, scene: MapScene, viewport: Viewport) {
  'worklet';
  for (const ring of scene.rings) {
    const center = convertToScreen(viewport, ring);
    const radius = ring.distance * getPointsPerBlock(viewport);
    if (isOnScreen(viewport, center, radius)) {
      canvas.drawCircle(center.x, center.y, radius, scene.paints.ring);
    }
  }
}

function drawRoute(canvas: SkCanvas, scene: MapScene, viewport: Viewport) {
  'worklet';
  for (const leg of scene.routeLegs) {
    const [start, end] = clipRouteLeg(viewport, leg);
    canvas.drawLine(start.x, start.y, end.x, end.y, scene.paints.routeOutline);
    canvas.drawLine(start.x, start.y, end.x, end.y, scene.paints.route);
  }
}

/** Sprites are translated and never scaled, so they keep their size at every zoom. */
function drawSprites(canvas: SkCanvas, scene: MapScene, viewport: Viewport) {
  'worklet';
  for (const sprite of scene.sprites) {
    const point = convertToScreen(viewport, sprite);
    if (isOnScreen(viewport, point, MAX_SPRITE_EXTENT)) {
      canvas.save();
      canvas.translate(point.x, point.y + sprite.offsetY);
      canvas.drawPicture(sprite.picture);
      canvas.restore();
    }
  }
}

/** Runs on the UI thread once per frame. */
export function drawScene(
  canvas: SkCanvas,
  scene: MapScene,
  viewport: Viewport,
) {
  'worklet';
  drawGrid(canvas, scene, viewport);
  drawRings(canvas, scene, viewport);
  drawRoute(canvas, scene, viewport);
  drawSprites(canvas, scene, viewport);
}
