import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import Settings from 'lucide-react-native/icons/settings';

import {ActionSheet} from '@/modals/ActionSheet';
import type {SheetVisibilityProps} from '@/modals/BottomSheet';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function LocationsMenuSheet({
  worldId,
  ...sheetProps
}: SheetVisibilityProps & {worldId: string; title: string}) {
  const navigation = useAppNavigation();
  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          label: 'Import',
          description: 'Add locations from a file or a message',
          icon: FileDown,
          onPress: () => navigation.navigate('Import', {worldId}),
        },
        {
          label: 'Back up',
          description: 'Save a copy of this world',
          icon: Archive,
          onPress: () => navigation.navigate('Backups', {worldId}),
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
