import {formatCount} from '@/domain/format/numbers';
import type {Cluster} from '@/domain/map/clusterLocations';
import {formatRelativePosition} from '@/domain/map/formatRelativePosition';
import {convertToScreen, type Viewport} from '@/domain/map/viewport';
import type {HorizontalPoint} from '@/models/coordinates';

import * as S from '../MapScreen.style';

const ACTIVATE_ACTIONS = [{name: 'activate'}];

interface AccessibleMarkersProps {
  clusters: Cluster[];
  viewport: Viewport;
  player: HorizontalPoint | null;
  onActivate: (cluster: Cluster) => void;
}

function formatLabel({locations}: Cluster): string {
  const {name} = locations[0];
  return locations.length === 1
    ? name
    : `${formatCount(locations.length, 'location')} around ${name}`;
}

/** Transparent views that expose the markers of the canvas to screen readers. */
export function AccessibleMarkers({
  clusters,
  viewport,
  player,
  onActivate,
}: AccessibleMarkersProps) {
  return clusters.map(cluster => {
    const {x, y} = convertToScreen(viewport, cluster);
    return (
      <S.MarkerTarget
        key={cluster.locations[0].id}
        accessible
        role="button"
        aria-label={formatLabel(cluster)}
        accessibilityHint={
          player ? formatRelativePosition(player, cluster) : undefined
        }
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={() => onActivate(cluster)}
        onAccessibilityTap={() => onActivate(cluster)}
        style={{left: x, top: y}}
      />
    );
  });
}
