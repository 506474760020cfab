import {locationsAtom} from '@/atoms/database';
import {formatCount} from '@/domain/format/numbers';
import {useDistanceCalculator} from '@/hooks/useDistanceCalculator';
import {useFocusedAtomValue} from '@/hooks/useFocusedAtomValue';
import {usePlayerPosition} from '@/hooks/usePlayerPosition';
import type {Location} from '@/models/location';

/** Returns "244 blocks away", or null without a player position or a route. */
export function useDistanceText(location: Location): string | null {
  const locations = useFocusedAtomValue(locationsAtom);
  const position = usePlayerPosition(location.worldId);
  const calculateDistance = useDistanceCalculator(locations, position);
  const result = calculateDistance?.(location);
  if (!result) {
    return null;
  }
  if (result.distance === 0 && !result.isViaPortal) {
    return 'You’re here';
  }
  const suffix = result.isViaPortal ? 'via portal' : 'away';
  return `${formatCount(result.distance, 'block')} ${suffix}`;
}
