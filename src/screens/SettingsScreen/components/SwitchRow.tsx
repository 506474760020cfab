import type {LucideIcon} from 'lucide-react-native';
import {Switch, View} from 'react-native';
import {useTheme} from 'styled-components/native';

import {IconCircle} from '@/components/IconCircle';
import {ListRow} from '@/components/ListRow';

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the `Switch` only displays its value. */
export function SwitchRow({
  icon,
  title,
  subtitle,
  value,
  onChange,
}: SwitchRowProps) {
  const {colors} = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      leading={<IconCircle icon={icon} tone={value ? 'primary' : 'neutral'} />}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch
            value={value}
            thumbColor="white"
            trackColor={{false: colors.secondaryText, true: colors.primary}}
          />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}
