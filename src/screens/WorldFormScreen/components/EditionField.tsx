import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Monitor from 'lucide-react-native/icons/monitor';

import {IconCircle} from '@/components/IconCircle';
import {ListCard} from '@/components/ListCard';
import {OptionRow} from '@/components/OptionRow';
import {Section} from '@/components/Section';
import {type Edition, EDITION_LABELS, EDITIONS} from '@/models/world';

const EDITION_DETAILS = {
  java: {icon: Monitor, platforms: 'Windows, Mac, Linux'},
  bedrock: {icon: Gamepad2, platforms: 'Consoles, phones, Windows'},
};

export function EditionField({
  value,
  onChange,
}: {
  value: Edition;
  onChange: (edition: Edition) => void;
}) {
  return (
    <Section label="Edition">
      <ListCard>
        {EDITIONS.map(edition => (
          <OptionRow
            key={edition}
            title={EDITION_LABELS[edition]}
            subtitle={EDITION_DETAILS[edition].platforms}
            leading={
              <IconCircle
                icon={EDITION_DETAILS[edition].icon}
                tone={edition === value ? 'primary' : 'neutral'}
              />
            }
            isSelected={edition === value}
            onPress={() => onChange(edition)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
