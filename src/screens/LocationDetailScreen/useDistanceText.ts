import {useMemo} from 'react';

import {locationCollectionsAtom} from '@/atoms/locations';
import {formatCount} from '@/domain/format/numbers';
import {createDistanceCalculator} from '@/domain/guidance/createDistanceCalculator';
import {getPortalPairs} from '@/domain/locations/getPortalPairs';
import {useFocusedAtomValue} from '@/hooks/useFocusedAtomValue';
import {usePlayerPosition} from '@/hooks/usePlayerPosition';
import type {Location} from '@/models/location';

/** Returns "244 blocks away", or null without a player position or a route. */
export function useDistanceText(location: Location): string | null {
  const collections = useFocusedAtomValue(locationCollectionsAtom);
  const position = usePlayerPosition(location.worldId);
  const portalPairs = useMemo(
    () => getPortalPairs(collections, location.worldId),
    [collections, location.worldId],
  );
  const result =
    position && createDistanceCalculator(position, portalPairs)(location);
  if (result === null) {
    return null;
  }
  if (result.distance === 0 && !result.isViaPortal) {
    return 'You’re here';
  }
  const suffix = result.isViaPortal ? 'via portal' : 'away';
  return `${formatCount(result.distance, 'block')} ${suffix}`;
}
