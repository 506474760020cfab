import {useAtomValue, useSetAtom} from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Box from 'lucide-react-native/icons/box';
import Images from 'lucide-react-native/icons/images';
import {useEffect, useState} from 'react';

import {databaseAtom} from '@/atoms/database';
import {
  loadPreservedPathsAtom,
  preservedPathsAtom,
} from '@/atoms/preservedImages';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconCircle} from '@/components/IconCircle';
import {ListCard} from '@/components/ListCard';
import {ListRow} from '@/components/ListRow';
import {ScreenContent} from '@/components/ScreenContent';
import {ScreenFooter} from '@/components/ScreenFooter';
import {describeRecordCounts} from '@/domain/backup/describeRecordCounts';
import {formatCount} from '@/domain/format/numbers';
import {WorldPickerSheet} from '@/modals/WorldPickerSheet';

import {BackupStatusCard} from './BackupStatusCard';
import {PreservedImagesSheets} from './PreservedImagesSheets';

interface BackupsOverviewProps {
  /** `worldId` is null for a full backup. */
  onBackup: (worldId: string | null) => void;
  onRestore: () => void;
}

export function BackupsOverview({onBackup, onRestore}: BackupsOverviewProps) {
  const database = useAtomValue(databaseAtom);
  const preservedCount = useAtomValue(preservedPathsAtom).length;
  const loadPreservedPaths = useSetAtom(loadPreservedPathsAtom);
  const [openSheet, setOpenSheet] = useState<'worlds' | 'images' | null>(null);
  const hasWorlds = database.worlds.length > 0;

  useEffect(() => {
    loadPreservedPaths();
  }, [loadPreservedPaths]);

  return (
    <>
      <ScreenContent>
        <BackupStatusCard hasWorlds={hasWorlds} />
        <ListCard>
          {hasWorlds && (
            <ListRow
              aria-label="World backup"
              title="World backup"
              subtitle="One world, to keep or to send to a friend"
              leading={<IconCircle icon={Box} />}
              onPress={() => setOpenSheet('worlds')}
            />
          )}
          {hasWorlds && (
            <ListRow
              aria-label="Restore"
              title="Restore"
              subtitle="Pick a backup file and see what’s in it first"
              leading={<IconCircle icon={ArchiveRestore} tone="success" />}
              onPress={onRestore}
            />
          )}
          {preservedCount > 0 && (
            <ListRow
              aria-label="Recovered screenshots"
              title="Recovered screenshots"
              subtitle={`${formatCount(preservedCount, 'screenshot')} without a location`}
              leading={<IconCircle icon={Images} tone="warning" />}
              onPress={() => setOpenSheet('images')}
            />
          )}
        </ListCard>
      </ScreenContent>
      {hasWorlds ? (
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
      ) : (
        <ScreenFooter>
          <Button label="Restore" icon={ArchiveRestore} onPress={onRestore} />
        </ScreenFooter>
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
