import {
  createPicture,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';

import type {Category} from '@/models/category';
import {CATEGORY_STYLES} from '@/theme/categoryStyles';

import {createIconPath, ICON_PATH_SIZE} from './createIconPath';
import {createFillPaint, createShadowPaint, createStrokePaint} from './paints';

const MARKER_RADII = {
  location: 18,
  selected: 25,
  cluster: 20,
  player: 10,
  waypoint: 7,
};
const OUTLINE_WIDTH = 2.5;
/** The circle of the facing cone, which also encloses every other sprite. */
const CONE_BOUNDS = {x: -62, y: -62, width: 124, height: 124};
const CONE_ANGLE_DEG = 44;

/** A round marker, recorded about the origin. */
export interface MarkerSprite {
  picture: SkPicture;
  radius: number;
}

function drawDisc(canvas: SkCanvas, radius: number, color: string) {
  canvas.drawCircle(0, 1.5, radius, createShadowPaint());
  canvas.drawCircle(0, 0, radius, createFillPaint('white'));
  canvas.drawCircle(0, 0, radius - OUTLINE_WIDTH, createFillPaint(color));
}

function recordSprite(
  radius: number,
  drawContent: (canvas: SkCanvas) => void,
): MarkerSprite {
  return {radius, picture: createPicture(drawContent, CONE_BOUNDS)};
}

export function createLocationSprite(category: Category, isSelected: boolean) {
  const radius = isSelected ? MARKER_RADII.selected : MARKER_RADII.location;
  const iconScale = (0.92 * radius) / ICON_PATH_SIZE;
  return recordSprite(radius, canvas => {
    drawDisc(canvas, radius, CATEGORY_STYLES[category].color);
    canvas.scale(iconScale, iconScale);
    canvas.translate(-ICON_PATH_SIZE / 2, -ICON_PATH_SIZE / 2);
    canvas.drawPath(createIconPath(category), createStrokePaint('white', 2));
  });
}

export function createClusterSprite(countPicture: SkPicture, color: string) {
  return recordSprite(MARKER_RADII.cluster, canvas => {
    drawDisc(canvas, MARKER_RADII.cluster, color);
    canvas.drawPicture(countPicture);
  });
}

export function createWaypointSprite(color: string) {
  return recordSprite(MARKER_RADII.waypoint, canvas =>
    drawDisc(canvas, MARKER_RADII.waypoint, color),
  );
}

export function createPlayerSprite(facingDeg: number | null, color: string) {
  return recordSprite(MARKER_RADII.player, canvas => {
    if (facingDeg !== null) {
      // Skia measures clockwise from east, and yaw from south.
      const startDeg = facingDeg + 90 - CONE_ANGLE_DEG / 2;
      const paint = createFillPaint(color, 0.25);
      canvas.drawArc(CONE_BOUNDS, startDeg, CONE_ANGLE_DEG, true, paint);
    }
    drawDisc(canvas, MARKER_RADII.player, color);
  });
}
