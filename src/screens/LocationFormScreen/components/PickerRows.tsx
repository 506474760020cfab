import Link from 'lucide-react-native/icons/link';
import Tag from 'lucide-react-native/icons/tag';
import Trees from 'lucide-react-native/icons/trees';
import Unlink from 'lucide-react-native/icons/unlink';
import {useFormState, useWatch} from 'react-hook-form';
import {match} from 'ts-pattern';

import {FieldError} from '@/components/FieldError';
import {Icon} from '@/components/Icon';
import {ListCard} from '@/components/ListCard';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {Column} from '@/components/Stack';
import {isLinkablePortal} from '@/domain/locations/portalLinks';
import type {PartnerSelection} from '@/domain/locations/portalPartner';

import type {LocationForm} from '../locationFormSchema';
import {getUnlinkWarning} from '../saveWarnings';
import type {PickerName} from './PickerSheets';

interface PickerRowsProps {
  form: LocationForm;
  onOpen: (pickerName: PickerName) => void;
}

function describePartner(partner: PartnerSelection): string {
  return match(partner)
    .with({type: 'none'}, () => 'None')
    .with({type: 'new'}, () => 'New portal')
    .with({type: 'existing'}, ({location}) => location.name)
    .exhaustive();
}

export function PickerRows({form: {control}, onOpen}: PickerRowsProps) {
  const [biome, tagLabels, category, dimension, partner] = useWatch({
    control,
    name: ['biome', 'tagLabels', 'category', 'dimension', 'partner'],
  });
  const {errors} = useFormState({control, name: 'biome'});
  const unlinkWarning = getUnlinkWarning({category, dimension}, partner);
  return (
    <Column $gap={8}>
      {unlinkWarning && (
        <Notice icon={Unlink} tone="warning" message={unlinkWarning.message} />
      )}
      <ListCard>
        <ListRow
          title="Biome"
          value={biome ?? 'None'}
          leading={<Icon icon={Trees} color="secondaryText" />}
          onPress={() => onOpen('biome')}
        />
        <ListRow
          title="Tags"
          value={tagLabels.join(', ') || 'None'}
          leading={<Icon icon={Tag} color="secondaryText" />}
          onPress={() => onOpen('tags')}
        />
        {isLinkablePortal({category, dimension}) && (
          <ListRow
            title="Partner portal"
            value={describePartner(unlinkWarning ? {type: 'none'} : partner)}
            leading={<Icon icon={Link} color="secondaryText" />}
            onPress={() => onOpen('partner')}
          />
        )}
      </ListCard>
      <FieldError message={errors.biome?.message} />
    </Column>
  );
}
