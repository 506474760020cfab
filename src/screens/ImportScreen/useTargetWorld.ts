import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {worldsAtom} from '@/atoms/database';
import {worldSummariesAtom} from '@/atoms/worlds';

/**
 * Returns a world created since the last selection, else the selected world,
 * else the most recently used. `world` is undefined when there is none.
 */
export function useTargetWorld(initialWorldId: string | undefined) {
  const worlds = useAtomValue(worldsAtom);
  const [recentSummary] = useAtomValue(worldSummariesAtom);
  const [selection, setSelection] = useState({
    worldId: initialWorldId,
    worldCount: worlds.length,
  });
  const createdWorld = worlds.slice(selection.worldCount).at(-1);
  return {
    world:
      createdWorld ??
      worlds.find(({id}) => id === selection.worldId) ??
      recentSummary?.world,
    selectWorld: (worldId: string) =>
      setSelection({worldId, worldCount: worlds.length}),
  };
}
