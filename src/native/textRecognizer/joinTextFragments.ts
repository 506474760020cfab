import type {ImagePoint, TextFragment} from '../specs/NativeVisionTextDetector';

// Both limits are in line heights.
const MAX_ROW_OFFSET = 0.5;
/** A wider gap separates the left and right columns of the debug overlay. */
const MAX_WORD_GAP = 3;

/** A fragment's extent after rotating the image so that its text is horizontal. */
interface TextBox {
  text: string;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

/** Returns the mean text direction, weighted by fragment length. */
function calculateTextAngleRad(fragments: TextFragment[]): number {
  let totalX = 0;
  let totalY = 0;
  for (const {topLeft, topRight} of fragments) {
    totalX += topRight.x - topLeft.x;
    totalY += topRight.y - topLeft.y;
  }
  return Math.atan2(totalY, totalX);
}

function rotatePoint({x, y}: ImagePoint, angleRad: number): ImagePoint {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return {x: x * cosine - y * sine, y: x * sine + y * cosine};
}

function convertToBox(fragment: TextFragment, textAngleRad: number): TextBox {
  const topLeft = rotatePoint(fragment.topLeft, -textAngleRad);
  const topRight = rotatePoint(fragment.topRight, -textAngleRad);
  const bottomLeft = rotatePoint(fragment.bottomLeft, -textAngleRad);
  return {
    text: fragment.text,
    left: topLeft.x,
    right: topRight.x,
    centerY: (topRight.y + bottomLeft.y) / 2,
    height: bottomLeft.y - topLeft.y,
  };
}

/** Splits `boxes` between every two neighbors for which `isSameGroup` is false. */
function groupAdjacentBoxes(
  boxes: TextBox[],
  isSameGroup: (previous: TextBox, next: TextBox) => boolean,
): TextBox[][] {
  const groups: TextBox[][] = [];
  for (const box of boxes) {
    const group = groups.at(-1) ?? [];
    const previous = group.at(-1);
    if (previous !== undefined && isSameGroup(previous, box)) {
      group.push(box);
    } else {
      groups.push([box]);
    }
  }
  return groups;
}

function isSameRow(upper: TextBox, lower: TextBox): boolean {
  const lineHeight = Math.min(upper.height, lower.height);
  return lower.centerY - upper.centerY <= MAX_ROW_OFFSET * lineHeight;
}

function isSameColumn(previous: TextBox, next: TextBox): boolean {
  return next.left - previous.right <= MAX_WORD_GAP * previous.height;
}

/**
 * Returns lines in reading order. Recognizers return fragments unordered, and
 * often split a label from its numbers.
 */
export function joinTextFragments(fragments: TextFragment[]): string {
  const textAngleRad = calculateTextAngleRad(fragments);
  const boxes = fragments
    .map(fragment => convertToBox(fragment, textAngleRad))
    .sort((first, second) => first.centerY - second.centerY);
  return groupAdjacentBoxes(boxes, isSameRow)
    .map(row => row.sort((first, second) => first.left - second.left))
    .flatMap(row => groupAdjacentBoxes(row, isSameColumn))
    .map(line => line.map(box => box.text).join(' '))
    .join('\n');
}
