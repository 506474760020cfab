import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import {IconCircle} from '@/components/IconCircle';
import {ListCard} from '@/components/ListCard';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';

import {AppLogo} from './AppLogo';
import appManifest from '../../../../package.json';

export function AboutSection({onShowLicenses}: {onShowLicenses: () => void}) {
  return (
    <Section label="About">
      <ListCard>
        <ListRow
          title="Wayblock"
          subtitle={`Version ${appManifest.version}`}
          leading={<AppLogo size={40} />}
        />
        <ListRow
          title="Private and offline"
          subtitle="No account. Your data leaves this phone only when you share it."
          leading={<IconCircle icon={ShieldCheck} tone="success" />}
        />
        <ListRow
          title="Open-source licenses"
          subtitle="Pretendard, Lucide and more"
          leading={<IconCircle icon={Scale} tone="neutral" />}
          onPress={onShowLicenses}
        />
      </ListCard>
    </Section>
  );
}
