import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';

import {ActionSheet} from '@/modals/ActionSheet';
import {DeleteWorldSheet} from '@/modals/DeleteWorldSheet';
import type {World} from '@/models/world';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface WorldActionSheetsProps {
  /** Null hides the menu. */
  world: World | null;
  onClose: () => void;
}

/** The menu of one world and the confirmation that its Delete opens. */
export function WorldActionSheets({world, onClose}: WorldActionSheetsProps) {
  const navigation = useAppNavigation();
  const [worldToDelete, setWorldToDelete] = useState<World | null>(null);
  const params = {worldId: world?.id};
  return (
    <>
      <ActionSheet
        isVisible={world !== null}
        title={world?.name ?? ''}
        onClose={onClose}
        actions={[
          {
            label: 'Rename',
            icon: Pencil,
            onPress: () => navigation.navigate('WorldForm', params),
          },
          {
            label: 'Back up',
            icon: Archive,
            onPress: () => navigation.navigate('Backups', params),
          },
          {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => setWorldToDelete(world),
          },
        ]}
      />
      <DeleteWorldSheet
        world={worldToDelete}
        onClose={() => setWorldToDelete(null)}
      />
    </>
  );
}
