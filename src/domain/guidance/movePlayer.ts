import type {PlayerPose} from '@/models/playerPosition';

import {DIRECT_ROUTE_ID} from './buildRoute';
import {getNextPortal, type RouteProgress} from './routeProgress';
import type {TripState} from './trip';
import {updateProgress} from './updateProgress';

/** A selected shortcut ends at its last portal. Restored later, it would lead back to the first. */
function isSelectionActive(
  selectedRouteId: string | null,
  progress: RouteProgress | null,
): boolean {
  return (
    selectedRouteId === DIRECT_ROUTE_ID ||
    (progress?.route.id === selectedRouteId && getNextPortal(progress) !== null)
  );
}

/** Sets the pose and brings the route up to date with it. */
export function movePlayer(state: TripState, pose: PlayerPose): TripState {
  const {config, selectedRouteId} = state;
  const progress = updateProgress(
    state.progress,
    {...config, player: pose},
    selectedRouteId,
  );
  return {
    ...state,
    pose,
    progress,
    selectedRouteId: isSelectionActive(selectedRouteId, progress)
      ? selectedRouteId
      : null,
  };
}
