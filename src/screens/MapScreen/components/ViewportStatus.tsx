import type {AccessibilityActionEvent} from 'react-native';

import {formatCoordinate, formatCount} from '@/domain/format/numbers';
import {clampToWorldBorder} from '@/domain/guidance/worldBorder';
import {panViewport, type Viewport} from '@/domain/map/viewport';
import type {Dimension} from '@/models/dimension';

import {ScaleBar} from './ScaleBar';
import * as S from '../MapScreen.style';
import type {MapCamera} from '../useMapCamera';

const PAN_STEP = 240;
const PAN_ACTIONS = [
  {name: 'Move north', offset: {x: 0, y: PAN_STEP}},
  {name: 'Move east', offset: {x: -PAN_STEP, y: 0}},
  {name: 'Move south', offset: {x: 0, y: -PAN_STEP}},
  {name: 'Move west', offset: {x: PAN_STEP, y: 0}},
];

function describeViewport({x, z, span}: Viewport): string {
  const [textX, textZ] = [x, z].map(clampToWorldBorder).map(formatCoordinate);
  return `Map centered on X ${textX}, Z ${textZ}, ${formatCount(span, 'block')} across`;
}

/** Shows the scale bar. For screen readers it describes the viewport and offers panning. */
export function ViewportStatus({
  camera,
  dimension,
}: {
  camera: MapCamera;
  dimension: Dimension;
}) {
  function handleAction({nativeEvent}: AccessibilityActionEvent) {
    const action = PAN_ACTIONS.find(
      ({name}) => name === nativeEvent.actionName,
    );
    if (action) {
      camera.animateViewport(panViewport(camera.viewport.get(), action.offset));
    }
  }

  return (
    <S.ScaleContainer
      $dimension={dimension}
      accessible
      aria-label={describeViewport(camera.restingViewport)}
      accessibilityActions={PAN_ACTIONS.map(({name}) => ({name, label: name}))}
      onAccessibilityAction={handleAction}>
      <ScaleBar camera={camera} />
    </S.ScaleContainer>
  );
}
