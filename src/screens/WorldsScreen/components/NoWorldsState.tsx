import {IsometricScene} from '@/components/artwork/IsometricScene';
import {PORTAL_SCENE} from '@/components/artwork/scenes';
import {EmptyState} from '@/components/EmptyState';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';

export function NoWorldsState() {
  const artworkSize = useIsCompactScreen() ? 160 : 230;
  return (
    <EmptyState
      artwork={<IsometricScene scene={PORTAL_SCENE} size={artworkSize} />}
      title="Create your first world"
      message="Save your base, villages and portals, and always find your way back. Everything stays on this phone."
    />
  );
}
