import {useMemo} from 'react';

import {portalLinksAtom} from '@/atoms/database';
import {
  createDistanceCalculator,
  type DistanceCalculator,
} from '@/domain/guidance/createDistanceCalculator';
import {getPortalPairs} from '@/domain/locations/getPortalPairs';
import type {Location} from '@/models/location';
import type {PlayerPosition} from '@/models/playerPosition';

import {useFocusedAtomValue} from './useFocusedAtomValue';

/** Returns null while position is null. */
export function useDistanceCalculator(
  locations: Location[],
  position: PlayerPosition | null,
): DistanceCalculator | null {
  const portalLinks = useFocusedAtomValue(portalLinksAtom);
  return useMemo(
    () =>
      position &&
      createDistanceCalculator(
        position,
        getPortalPairs({locations, portalLinks}, position.worldId),
      ),
    [position, locations, portalLinks],
  );
}
