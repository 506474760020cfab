import type {LocationDraft} from '@/atoms/locations';
import {isNewDuplicate} from '@/domain/locations/duplicates';
import {canLinkPortals} from '@/domain/locations/portalLinks';
import type {PartnerSelection} from '@/domain/locations/portalPartner';
import type {Location} from '@/models/location';

export interface SaveWarning {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Returns null unless `fields` can no longer link to the selected partner. */
export function getUnlinkWarning(
  fields: Pick<Location, 'category' | 'dimension'>,
  partner: PartnerSelection,
): SaveWarning | null {
  if (partner.type !== 'existing' || canLinkPortals(fields, partner.location)) {
    return null;
  }
  return {
    title: 'Remove the link?',
    message: `Saving removes the link to ${partner.location.name}. A link needs one Overworld portal and one Nether portal.`,
    confirmLabel: 'Remove link and save',
  };
}

function getDuplicateWarning(
  locations: Location[],
  {fields}: LocationDraft,
): SaveWarning | null {
  if (!isNewDuplicate(locations, fields)) {
    return null;
  }
  return {
    title: 'Already saved',
    message: `This world already has ${fields.name} at these coordinates. Saving makes a duplicate.`,
    confirmLabel: 'Save anyway',
  };
}

/** Returns the warnings that the player must confirm, in order, before `draft` is saved. */
export function listSaveWarnings(
  locations: Location[],
  draft: LocationDraft,
): SaveWarning[] {
  return [
    getUnlinkWarning(draft.fields, draft.partner),
    getDuplicateWarning(locations, draft),
  ].filter(warning => warning !== null);
}
