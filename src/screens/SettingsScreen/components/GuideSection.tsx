import BatteryLow from 'lucide-react-native/icons/battery-low';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';

import {ListCard} from '@/components/ListCard';
import {Section} from '@/components/Section';
import type {Settings} from '@/models/settings';

import {SwitchRow} from './SwitchRow';

interface GuideSectionProps {
  settings: Settings;
  onChange: (changedSettings: Partial<Settings>) => void;
}

export function GuideSection({settings, onChange}: GuideSectionProps) {
  return (
    <Section label="While you navigate">
      <ListCard>
        <SwitchRow
          icon={Volume2}
          title="Voice guidance"
          subtitle="Speaks turns aloud"
          value={settings.voice}
          onChange={voice => onChange({voice})}
        />
        <SwitchRow
          icon={Vibrate}
          title="Vibration"
          subtitle="Once, when you arrive"
          value={settings.vibrate}
          onChange={vibrate => onChange({vibrate})}
        />
        <SwitchRow
          icon={BatteryLow}
          title="Low-power mode"
          subtitle="No animation, dims after 30 seconds"
          value={settings.lowPower}
          onChange={lowPower => onChange({lowPower})}
        />
      </ListCard>
    </Section>
  );
}
