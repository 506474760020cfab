import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import Settings from 'lucide-react-native/icons/settings';

import {ActionSheet} from '@/modals/ActionSheet';
import type {SheetVisibilityProps} from '@/modals/BottomSheet';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function WorldsMenuSheet(sheetProps: SheetVisibilityProps) {
  const navigation = useAppNavigation();
  return (
    <ActionSheet
      {...sheetProps}
      title="Wayblock"
      actions={[
        {
          label: 'Import',
          description: 'Add locations from a file or a message',
          icon: FileDown,
          onPress: () => navigation.navigate('Import', {}),
        },
        {
          label: 'Backups',
          description: 'Save or restore your worlds',
          icon: Archive,
          onPress: () => navigation.navigate('Backups', {}),
        },
        {
          label: 'Settings',
          description: 'Voice, vibration, battery and help',
          icon: Settings,
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
    />
  );
}
