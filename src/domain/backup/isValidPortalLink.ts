import type {Dimension} from '@/models/dimension';
import type {Location} from '@/models/location';
import type {PortalLink} from '@/models/portalLink';

/** A link joins an Overworld portal and a Nether portal of its own world. */
export function isValidPortalLink(
  link: PortalLink,
  locationsById: ReadonlyMap<string, Location>,
): boolean {
  function isPortalIn(dimension: Dimension, locationId: string) {
    const location = locationsById.get(locationId);
    return (
      location?.category === 'portal' &&
      location.dimension === dimension &&
      location.worldId === link.worldId
    );
  }
  return (
    isPortalIn('overworld', link.overworldLocationId) &&
    isPortalIn('nether', link.netherLocationId)
  );
}
