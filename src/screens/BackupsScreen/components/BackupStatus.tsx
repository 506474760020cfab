import {useAtomValue} from 'jotai';

import {lastBackupAtAtom} from '@/atoms/database';
import {AppText} from '@/components/AppText';
import {IsometricScene} from '@/components/artwork/IsometricScene';
import type {Scene} from '@/components/artwork/scenes';
import {EmptyState} from '@/components/EmptyState';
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

export function NothingToBackUp() {
  const artworkSize = useIsCompactScreen() ? 140 : 200;
  return (
    <EmptyState
      artwork={<IsometricScene scene={STOREHOUSE_SCENE} size={artworkSize} />}
      title="Nothing to back up yet"
      message="Create a world first. Coming from another phone? Restore its backup file here."
    />
  );
}

export function LastBackupCard() {
  const lastBackupAt = useAtomValue(lastBackupAtAtom);
  const artworkSize = useIsCompactScreen() ? 64 : 160;
  return (
    <S.StatusCard>
      <IsometricScene scene={STOREHOUSE_SCENE} size={artworkSize} />
      <Column $gap={4}>
        <AppText role="heading" variant="title" align="center">
          {lastBackupAt
            ? `Last saved ${formatAge(lastBackupAt, Date.now())}`
            : 'No backup saved yet'}
        </AppText>
        <AppText variant="secondary" color="secondaryText" align="center">
          Your worlds aren’t in your phone’s cloud backup. A backup file is
          their only copy, so keep one off this phone.
        </AppText>
      </Column>
    </S.StatusCard>
  );
}
