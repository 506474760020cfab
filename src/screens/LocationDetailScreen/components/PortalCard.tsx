import Link from 'lucide-react-native/icons/link';

import {Icon} from '@/components/Icon';
import {ListCard} from '@/components/ListCard';
import {ListRow} from '@/components/ListRow';
import type {Location} from '@/models/location';

import {LinkedPortalCard} from './LinkedPortalCard';

interface PortalCardProps {
  portal: Location;
  partner: Location | null;
  onChangeLink: () => void;
}

export function PortalCard({partner, ...props}: PortalCardProps) {
  if (partner) {
    return <LinkedPortalCard partner={partner} {...props} />;
  }
  return (
    <ListCard>
      <ListRow
        aria-label="Link portal"
        title="Link portal"
        titleColor="primary"
        subtitle="Choose its other end for routes"
        leading={<Icon icon={Link} color="primary" />}
        onPress={props.onChangeLink}
      />
    </ListCard>
  );
}
