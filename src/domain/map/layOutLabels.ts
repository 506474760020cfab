import type {ScreenPoint, ScreenSize} from './viewport';

const LABEL_GAP = 2;

export interface LabelAnchor extends ScreenPoint {
  radius: number;
  /** Null for a marker that labels must avoid but that has no label itself. */
  label: ScreenSize | null;
}

/** `x` and `y` are the center. */
type Box = ScreenPoint & ScreenSize;

function isBoxFree({x, y, width, height}: Box, occupiedBoxes: Box[]): boolean {
  return !occupiedBoxes.some(
    box =>
      2 * Math.abs(box.y - y) < box.height + height &&
      2 * Math.abs(box.x - x) < box.width + width,
  );
}

/**
 * Returns the vertical offset from each anchor to the center of its label: below
 * the marker, else above it, else null. Earlier anchors take priority.
 * The screen area bounds the anchor count, whatever the location count.
 */
export function layOutLabels(anchors: LabelAnchor[]): (number | null)[] {
  const occupiedBoxes = anchors.map(({x, y, radius}) => ({
    x,
    y,
    width: 2 * radius,
    height: 2 * radius,
  }));
  return anchors.map(({x, y, radius, label}) => {
    if (label === null) {
      return null;
    }
    const {width, height} = label;
    const distance = radius + LABEL_GAP + height / 2;
    for (const offsetY of [distance, -distance]) {
      const box = {x, y: y + offsetY, width, height};
      if (isBoxFree(box, occupiedBoxes)) {
        occupiedBoxes.push(box);
        return offsetY;
      }
    }
    return null;
  });
}
