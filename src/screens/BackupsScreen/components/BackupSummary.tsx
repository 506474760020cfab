import {AppText} from '@/components/AppText';
import {WorldThumbnail} from '@/components/artwork/WorldThumbnail';
import {Badge} from '@/components/Badge';
import {ListCard} from '@/components/ListCard';
import {ListRow} from '@/components/ListRow';
import {ScreenContent} from '@/components/ScreenContent';
import {Section} from '@/components/Section';
import {Column, Row} from '@/components/Stack';
import {StepTitle} from '@/components/StepTitle';
import {formatDate, formatTime} from '@/domain/format/dates';
import {formatCount, formatInteger} from '@/domain/format/numbers';
import {summarizeWorlds} from '@/domain/worlds/summarizeWorlds';
import type {Backup} from '@/models/backup';
import {EDITION_LABELS} from '@/models/world';

import * as S from '../BackupsScreen.style';

const SCOPE_LABELS = {full: 'Full backup', world: 'World backup'};

export function BackupSummary({
  backup,
  fileName,
}: {
  backup: Backup;
  fileName: string;
}) {
  const countsByLabel = {
    Locations: backup.locations.length,
    Screenshots: backup.screenshots.length,
    Tags: backup.tags.length,
    'Portal links': backup.portalLinks.length,
  };
  return (
    <ScreenContent>
      <Column $gap={2}>
        <StepTitle
          title={SCOPE_LABELS[backup.scope]}
          subtitle={`Made ${formatDate(backup.createdAt)} at ${formatTime(backup.createdAt)}`}
        />
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          ellipsizeMode="middle">
          {fileName}
        </AppText>
      </Column>
      <Row $gap={8} $wrap>
        {Object.entries(countsByLabel).map(([label, count]) => (
          <S.CountTile key={label} accessible aria-label={`${label}: ${count}`}>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
            <AppText variant="title" isTabular>
              {formatInteger(count)}
            </AppText>
          </S.CountTile>
        ))}
      </Row>
      <Section label={formatCount(backup.worlds.length, 'world')}>
        <ListCard>
          {summarizeWorlds(backup.worlds, backup.locations).map(
            ({world, locationCount}) => (
              <ListRow
                key={world.id}
                title={world.name}
                subtitle={formatCount(locationCount, 'location')}
                leading={<WorldThumbnail worldId={world.id} size={48} />}
                trailing={<Badge label={EDITION_LABELS[world.edition]} />}
              />
            ),
          )}
        </ListCard>
      </Section>
    </ScreenContent>
  );
}
