import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Route from 'lucide-react-native/icons/route';

import {IconCircle} from '@/components/IconCircle';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {PositionBanner} from '@/components/PositionBanner';
import {TextButton} from '@/components/TextButton';
import {DIMENSION_LABELS} from '@/models/dimension';
import {DIMENSION_TONES} from '@/theme/tones';

import {NearestLocationPrompt} from './NearestLocationPrompt';
import * as S from '../MapScreen.style';
import type {MapCamera} from '../useMapCamera';
import type {MapState} from '../useMapState';

interface MapPromptsProps {
  map: MapState;
  camera: MapCamera;
  hasVisibleMarkers: boolean;
  onEditPosition: () => void;
}

/** Explains an empty view or dimension, a route in another dimension and a missing position. */
export function MapPrompts({
  map,
  camera,
  hasVisibleMarkers,
  onEditPosition,
}: MapPromptsProps) {
  const {content, otherRouteDimension, filterControls} = map;
  return (
    <>
      {!hasVisibleMarkers && content.routeLegs.length === 0 && (
        <NearestLocationPrompt locations={content.locations} camera={camera} />
      )}
      {map.unfilteredCount === 0 && (
        <S.PromptCard>
          <ListRow
            title={`Nothing in the ${DIMENSION_LABELS[content.dimension]} yet`}
            subtitle="Touch and hold the map to plan a location."
            leading={
              <IconCircle
                icon={MapPinPlus}
                tone={DIMENSION_TONES[content.dimension]}
              />
            }
          />
        </S.PromptCard>
      )}
      {otherRouteDimension && (
        <S.FloatingCard>
          <Notice
            icon={Route}
            message={`Part of this route is in the ${DIMENSION_LABELS[otherRouteDimension]}`}
            trailing={
              <TextButton
                label="Show"
                accessibilityLabel={`Show the ${DIMENSION_LABELS[otherRouteDimension]}`}
                onPress={() =>
                  filterControls.updateFilter({dimension: otherRouteDimension})
                }
              />
            }
          />
        </S.FloatingCard>
      )}
      {map.position === null && (
        <S.FloatingCard>
          <PositionBanner position={null} onEdit={onEditPosition} />
        </S.FloatingCard>
      )}
    </>
  );
}
