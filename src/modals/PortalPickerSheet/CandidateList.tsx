import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';

import {AppText} from '@/components/AppText';
import {Notice} from '@/components/Notice';
import {SearchField} from '@/components/SearchField';
import {Column} from '@/components/Stack';
import {filterByText} from '@/domain/format/filterByText';
import type {
  PortalCandidate,
  PortalPoint,
} from '@/domain/locations/listPortalCandidates';
import {describePartnerPoint} from '@/domain/locations/portalAdvice';

import {CandidateRow} from './CandidateRow';

/** A longer list is cut off here and gains a search field. */
const MAX_ROW_COUNT = 20;

interface CandidateListProps {
  portal: PortalPoint;
  candidates: PortalCandidate[];
  partnerId: string | null;
  onSelect: (candidate: PortalCandidate) => void;
}

export function CandidateList({
  portal,
  candidates,
  partnerId,
  onSelect,
}: CandidateListProps) {
  const [query, setQuery] = useState('');
  const matches = filterByText(
    candidates,
    query,
    ({location}) => location.name,
  );
  const {dimensionLabel, coordinatesText} = describePartnerPoint(portal);

  return (
    <>
      <Notice
        icon={Info}
        message={`Its partner belongs in the ${dimensionLabel} at ${coordinatesText}.`}
      />
      {candidates.length > MAX_ROW_COUNT && (
        <SearchField
          placeholder={`Search all ${dimensionLabel} portals`}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <Column>
        {matches.slice(0, MAX_ROW_COUNT).map(candidate => (
          <CandidateRow
            key={candidate.location.id}
            candidate={candidate}
            isCurrent={candidate.location.id === partnerId}
            onPress={() => onSelect(candidate)}
          />
        ))}
        {matches.length === 0 && (
          <AppText variant="secondary" color="secondaryText">
            No {dimensionLabel} portal found. Create the partner now and build
            it later.
          </AppText>
        )}
      </Column>
    </>
  );
}
