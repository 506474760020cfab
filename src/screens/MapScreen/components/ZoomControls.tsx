import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import {IconButton} from '@/components/IconButton';
import {
  MAX_SPAN_BLOCKS,
  MIN_SPAN_BLOCKS,
  ZOOM_STEP_FACTOR,
  zoomViewport,
} from '@/domain/map/viewport';

import * as S from '../MapScreen.style';
import type {MapCamera} from '../useMapCamera';

export function ZoomControls({camera}: {camera: MapCamera}) {
  const {span} = camera.restingViewport;

  function applyZoom(factor: number) {
    camera.animateViewport(zoomViewport(camera.viewport.get(), factor));
  }

  return (
    <S.FloatingCard>
      <IconButton
        icon={Plus}
        label="Zoom in"
        isDisabled={span <= MIN_SPAN_BLOCKS}
        onPress={() => applyZoom(ZOOM_STEP_FACTOR)}
      />
      <IconButton
        icon={Minus}
        label="Zoom out"
        isDisabled={span >= MAX_SPAN_BLOCKS}
        onPress={() => applyZoom(1 / ZOOM_STEP_FACTOR)}
      />
      <IconButton
        icon={LocateFixed}
        label="Recenter"
        color="primary"
        onPress={camera.recenterViewport}
      />
    </S.FloatingCard>
  );
}
