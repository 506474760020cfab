import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import {useState} from 'react';

import {Button} from '@/components/Button';
import {Column} from '@/components/Stack';
import {TextButton} from '@/components/TextButton';
import type {
  PortalCandidate,
  PortalPoint,
} from '@/domain/locations/listPortalCandidates';
import {getLinkWarning} from '@/domain/locations/portalAdvice';
import type {PartnerSelection} from '@/domain/locations/portalPartner';
import type {Location} from '@/models/location';

import {BottomSheet} from '../BottomSheet';
import {ConfirmSheet} from '../ConfirmSheet';
import {CandidateList} from './CandidateList';
import {usePortalCandidates} from './usePortalCandidates';

interface PortalPickerSheetProps {
  /** Null hides the sheet. */
  portal: PortalPoint | null;
  value: PartnerSelection;
  onChange: (partner: PartnerSelection) => void;
  onClose: () => void;
}

interface UnconfirmedLink {
  location: Location;
  warning: string;
}

/** Selects the partner of a portal. A candidate with a warning needs a confirmation. */
export function PortalPickerSheet({
  portal,
  value,
  onChange,
  onClose,
}: PortalPickerSheetProps) {
  const [unconfirmed, setUnconfirmed] = useState<UnconfirmedLink | null>(null);
  const candidates = usePortalCandidates(portal);
  const isPartnerPointFree = candidates.every(({offset}) => offset > 0);

  function selectPartner(partner: PartnerSelection) {
    onClose();
    onChange(partner);
  }

  function selectCandidate(candidate: PortalCandidate) {
    const {location} = candidate;
    const warning = portal && getLinkWarning(portal, candidate);
    if (warning) {
      setUnconfirmed({location, warning});
    } else {
      selectPartner({type: 'existing', location});
    }
  }

  return (
    <>
      <BottomSheet
        title="Link portal"
        isVisible={portal !== null && unconfirmed === null}
        onClose={onClose}
        footer={
          <Column $gap={4}>
            {isPartnerPointFree && (
              <Button
                label="Create partner portal"
                icon={Plus}
                variant="secondary"
                onPress={() => selectPartner({type: 'new'})}
              />
            )}
            {value.type !== 'none' && (
              <TextButton
                label="Remove link"
                icon={Unlink}
                color="error"
                onPress={() => selectPartner({type: 'none'})}
              />
            )}
          </Column>
        }>
        {portal && (
          <CandidateList
            portal={portal}
            candidates={candidates}
            partnerId={value.type === 'existing' ? value.location.id : null}
            onSelect={selectCandidate}
          />
        )}
      </BottomSheet>
      <ConfirmSheet
        isVisible={unconfirmed !== null}
        title={`Link to ${unconfirmed?.location.name}?`}
        message={unconfirmed?.warning ?? ''}
        confirmLabel="Link anyway"
        onConfirm={() =>
          unconfirmed &&
          selectPartner({type: 'existing', location: unconfirmed.location})
        }
        onClose={() => setUnconfirmed(null)}
      />
    </>
  );
}
