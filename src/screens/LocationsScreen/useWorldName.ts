import {useEffect} from 'react';

import {worldsAtom} from '@/atoms/database';
import {useFocusedAtomValue} from '@/hooks/useFocusedAtomValue';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Returns to the Worlds screen when the world no longer exists, as after "Replace all". */
export function useWorldName(worldId: string): string {
  const navigation = useAppNavigation();
  const world = useFocusedAtomValue(worldsAtom).find(({id}) => id === worldId);

  useEffect(() => {
    if (world === undefined) {
      navigation.popToTop();
    }
  }, [world, navigation]);

  return world?.name ?? '';
}
