import {OVERSCAN_MARGIN} from './clusterLocations';
import {getPointsPerBlock, type Viewport} from './viewport';

const MAX_PAN_DISTANCE = OVERSCAN_MARGIN / 2;
const MAX_ZOOM_RATIO = 1.3;

/** True when markers that were laid out for layoutViewport must be laid out again for viewport. */
export function isLayoutStale(
  layoutViewport: Viewport,
  viewport: Viewport,
): boolean {
  'worklet';
  const panDistance =
    Math.hypot(viewport.x - layoutViewport.x, viewport.z - layoutViewport.z) *
    getPointsPerBlock(viewport);
  const zoomRatio = viewport.span / layoutViewport.span;
  return (
    panDistance > MAX_PAN_DISTANCE ||
    Math.max(zoomRatio, 1 / zoomRatio) > MAX_ZOOM_RATIO
  );
}
