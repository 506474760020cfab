import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';

import {AppText} from '@/components/AppText';
import {WorldThumbnail} from '@/components/artwork/WorldThumbnail';
import {Badge} from '@/components/Badge';
import {IconButton} from '@/components/IconButton';
import {Column} from '@/components/Stack';
import {formatAge} from '@/domain/format/formatAge';
import {formatCount} from '@/domain/format/numbers';
import type {WorldSummary} from '@/domain/worlds/summarizeWorlds';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {EDITION_LABELS} from '@/models/world';

import * as S from '../WorldsScreen.style';

interface WorldCardProps extends WorldSummary {
  onOpen: () => void;
  onShowActions: () => void;
}

export function WorldCard({
  world,
  locationCount,
  onOpen,
  onShowActions,
}: WorldCardProps) {
  const isCompact = useIsCompactScreen();
  const lastUsed = world.lastUsedAt
    ? formatAge(world.lastUsedAt, Date.now())
    : 'new';
  const summary = `${formatCount(locationCount, 'location')} · ${lastUsed}`;
  return (
    <S.CardRow $background="surface">
      <S.CardButton
        aria-label={world.name}
        accessibilityHint={`${EDITION_LABELS[world.edition]}, ${summary}`}
        onPress={onOpen}
        onLongPress={onShowActions}>
        <WorldThumbnail worldId={world.id} size={isCompact ? 48 : 72} />
        <Column $fill $gap={2}>
          <S.CardTitleRow $wrap>
            <AppText
              variant={isCompact ? 'body' : 'headline'}
              weight="semiBold"
              numberOfLines={2}>
              {world.name}
            </AppText>
            <Badge label={EDITION_LABELS[world.edition]} />
          </S.CardTitleRow>
          <AppText
            variant={isCompact ? 'caption' : 'secondary'}
            color="secondaryText">
            {summary}
          </AppText>
        </Column>
      </S.CardButton>
      <IconButton
        icon={EllipsisVertical}
        label={`Actions for ${world.name}`}
        color="secondaryText"
        onPress={onShowActions}
      />
    </S.CardRow>
  );
}
