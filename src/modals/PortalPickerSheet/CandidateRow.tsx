import {Badge} from '@/components/Badge';
import {CategoryIcon} from '@/components/CategoryIcon';
import {ListRow} from '@/components/ListRow';
import {formatCoordinates} from '@/domain/format/numbers';
import type {PortalAlignment} from '@/domain/guidance/portalAlignment';
import type {PortalCandidate} from '@/domain/locations/listPortalCandidates';
import {ALIGNMENT_LABELS} from '@/domain/locations/portalAdvice';
import type {Tone} from '@/theme/tones';

const ALIGNMENT_TONES: Record<PortalAlignment, Tone> = {
  aligned: 'success',
  'one-way': 'warning',
  misaligned: 'warning',
};

interface CandidateRowProps {
  candidate: PortalCandidate;
  isCurrent: boolean;
  onPress: () => void;
}

export function CandidateRow({
  candidate: {location, alignment, isLinkedElsewhere},
  isCurrent,
  onPress,
}: CandidateRowProps) {
  const alignmentLabel = ALIGNMENT_LABELS[alignment];
  const subtitle = [
    formatCoordinates(location),
    isCurrent ? 'current' : isLinkedElsewhere && 'linked',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      aria-label={`${location.name}, ${alignmentLabel}, ${subtitle}`}
      title={location.name}
      titleColor={isCurrent ? 'primary' : 'text'}
      subtitle={subtitle}
      leading={<CategoryIcon category="portal" />}
      trailing={
        <Badge label={alignmentLabel} tone={ALIGNMENT_TONES[alignment]} />
      }
      onPress={onPress}
    />
  );
}
