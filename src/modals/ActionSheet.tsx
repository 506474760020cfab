import type {LucideIcon} from 'lucide-react-native';

import {IconCircle} from '@/components/IconCircle';
import {ListRow} from '@/components/ListRow';
import {Column} from '@/components/Stack';

import {BottomSheet, type SheetVisibilityProps} from './BottomSheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetVisibilityProps {
  title: string;
  actions: SheetAction[];
}

/** A menu. Selecting an action calls `onClose`, then the action's `onPress`. */
export function ActionSheet({actions, ...sheetProps}: ActionSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <Column>
        {actions.map(({label, icon, onPress, description, isDestructive}) => (
          <ListRow
            key={label}
            aria-label={label}
            title={label}
            titleColor={isDestructive ? 'error' : 'text'}
            subtitle={description}
            leading={
              <IconCircle
                icon={icon}
                tone={isDestructive ? 'error' : 'primary'}
              />
            }
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
