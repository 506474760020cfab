import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {Icon} from '@/components/Icon';
import {ListCard} from '@/components/ListCard';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {Column} from '@/components/Stack';
import {TextButton} from '@/components/TextButton';
import {formatCoordinates} from '@/domain/format/numbers';
import {getPortalAlignment} from '@/domain/guidance/portalAlignment';
import {
  ALIGNMENT_LABELS,
  getAlignmentAdvice,
} from '@/domain/locations/portalAdvice';
import {orderByDimension} from '@/domain/locations/portalLinks';
import {useEdition} from '@/hooks/useEdition';
import {DIMENSION_LABELS} from '@/models/dimension';
import type {Location} from '@/models/location';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface LinkedPortalCardProps {
  portal: Location;
  partner: Location;
  onChangeLink: () => void;
}

export function LinkedPortalCard({
  portal,
  partner,
  onChangeLink,
}: LinkedPortalCardProps) {
  const navigation = useAppNavigation();
  const edition = useEdition(portal.worldId);
  const alignment = getPortalAlignment(
    orderByDimension(portal, partner),
    edition,
  );
  const advice = getAlignmentAdvice(portal, alignment);
  return (
    <Column $gap={8}>
      <ListCard>
        <ListRow
          title={`Linked to ${partner.name}`}
          subtitle={[
            DIMENSION_LABELS[partner.dimension],
            formatCoordinates(partner),
            ALIGNMENT_LABELS[alignment].toLowerCase(),
          ].join(' · ')}
          leading={<Icon icon={Link} color={advice ? 'warning' : 'end'} />}
          onPress={() =>
            navigation.push('LocationDetail', {locationId: partner.id})
          }
        />
        <TextButton label="Change link" onPress={onChangeLink} />
      </ListCard>
      {advice && (
        <Notice icon={TriangleAlert} tone="warning" message={advice} />
      )}
    </Column>
  );
}
