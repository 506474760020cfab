import {locationCollectionsAtom} from '@/atoms/locations';
import {
  listPortalCandidates,
  type PortalCandidate,
  type PortalPoint,
} from '@/domain/locations/listPortalCandidates';
import {useEdition} from '@/hooks/useEdition';
import {useFocusedAtomValue} from '@/hooks/useFocusedAtomValue';

/** Returns an empty list for null. */
export function usePortalCandidates(
  portal: PortalPoint | null,
): PortalCandidate[] {
  const collections = useFocusedAtomValue(locationCollectionsAtom);
  const edition = useEdition(portal?.worldId);
  return portal ? listPortalCandidates(collections, portal, edition) : [];
}
