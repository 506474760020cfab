import {useAtomValue} from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Box from 'lucide-react-native/icons/box';
import {useState} from 'react';

import {databaseAtom} from '@/atoms/database';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconCircle} from '@/components/IconCircle';
import {ListCard} from '@/components/ListCard';
import {ListRow} from '@/components/ListRow';
import {ScreenContent} from '@/components/ScreenContent';
import {ScreenFooter} from '@/components/ScreenFooter';
import {describeRecordCounts} from '@/domain/backup/describeRecordCounts';
import {WorldPickerSheet} from '@/modals/WorldPickerSheet';

import {LastBackupCard, NothingToBackUp} from './BackupStatus';
import {PreservedImagesCard} from './PreservedImagesCard';
import {PreservedImagesSheets} from './PreservedImagesSheets';

interface BackupsOverviewProps {
  /** `worldId` is null for a full backup. */
  onBackup: (worldId: string | null) => void;
  onRestore: () => void;
}

export function BackupsOverview({onBackup, onRestore}: BackupsOverviewProps) {
  const database = useAtomValue(databaseAtom);
  const [openSheet, setOpenSheet] = useState<'worlds' | 'images' | null>(null);
  const preservedImagesCard = (
    <PreservedImagesCard onPress={() => setOpenSheet('images')} />
  );

  return (
    <>
      {database.worlds.length === 0 ? (
        <>
          <NothingToBackUp />
          <ScreenFooter>
            {preservedImagesCard}
            <Button label="Restore" icon={ArchiveRestore} onPress={onRestore} />
          </ScreenFooter>
        </>
      ) : (
        <>
          <ScreenContent>
            <LastBackupCard />
            <ListCard>
              <ListRow
                aria-label="World backup"
                title="World backup"
                subtitle="One world, to keep or share"
                leading={<IconCircle icon={Box} />}
                onPress={() => setOpenSheet('worlds')}
              />
              <ListRow
                aria-label="Restore"
                title="Restore"
                subtitle="From a backup file"
                leading={<IconCircle icon={ArchiveRestore} tone="success" />}
                onPress={onRestore}
              />
            </ListCard>
            {preservedImagesCard}
          </ScreenContent>
          <ScreenFooter>
            <Button
              label="Full backup"
              icon={Archive}
              onPress={() => onBackup(null)}
            />
            <AppText variant="caption" color="secondaryText" align="center">
              {describeRecordCounts(database)}
            </AppText>
          </ScreenFooter>
        </>
      )}
      <WorldPickerSheet
        isVisible={openSheet === 'worlds'}
        title="Back up which world?"
        onSelect={onBackup}
        onClose={() => setOpenSheet(null)}
      />
      <PreservedImagesSheets
        isVisible={openSheet === 'images'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
