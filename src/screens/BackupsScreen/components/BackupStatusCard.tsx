import {useAtomValue} from 'jotai';

import {lastBackupAtAtom} from '@/atoms/database';
import {AppText} from '@/components/AppText';
import {IsometricScene} from '@/components/artwork/IsometricScene';
import type {Scene} from '@/components/artwork/scenes';
import {Column} from '@/components/Stack';
import {formatAge} from '@/domain/format/formatAge';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';

import * as S from '../BackupsScreen.style';

const STOREHOUSE_SCENE: Scene = [
  'dddd dddd dddd dddd',
  'gggg grrg grrs ggsw',
  'rrr. rb.. r... ....',
  'rrr. r... r... ....',
];

export function BackupStatusCard({hasWorlds}: {hasWorlds: boolean}) {
  const lastBackupAt = useAtomValue(lastBackupAtAtom);
  const artworkSize = useIsCompactScreen() ? 72 : 160;
  const savedTitle = lastBackupAt
    ? `Last saved ${formatAge(lastBackupAt, Date.now())}`
    : 'No backup saved yet';
  return (
    <S.StatusCard>
      <IsometricScene scene={STOREHOUSE_SCENE} size={artworkSize} />
      <Column $gap={4}>
        <AppText role="heading" variant="title" align="center">
          {hasWorlds ? savedTitle : 'Nothing to back up yet'}
        </AppText>
        <AppText variant="secondary" color="secondaryText" align="center">
          {hasWorlds
            ? 'Your worlds aren’t in your phone’s cloud backup. A backup file is their only copy, so keep one off this phone.'
            : 'Create a world first. Coming from another phone? Restore its backup file here.'}
        </AppText>
      </Column>
    </S.StatusCard>
  );
}
