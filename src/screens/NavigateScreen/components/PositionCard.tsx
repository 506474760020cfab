import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pencil from 'lucide-react-native/icons/pencil';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {IconCircle} from '@/components/IconCircle';
import {Column} from '@/components/Stack';
import {formatDate, formatTime} from '@/domain/format/dates';
import {
  formatCoordinates,
  formatSpacedCoordinates,
} from '@/domain/format/numbers';
import type {Guidance} from '@/domain/guidance/guidance';
import {formatFacing} from '@/domain/guidance/text/directionText';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {DIMENSION_LABELS} from '@/models/dimension';

import * as S from '../NavigateScreen.style';
import {PositionAge} from './PositionAge';
import {TrackingBadge} from './TrackingBadge';

interface PositionCardProps {
  guidance: Guidance;
  isLowPower: boolean;
}

/** Replaces the ticking age in low-power mode: today's time, or an earlier date. */
function formatUpdateTime(updatedAt: number): string {
  const dateText = formatDate(updatedAt);
  return dateText === formatDate(Date.now()) ? formatTime(updatedAt) : dateText;
}

function PositionSummary({
  guidance: {pose, poseUpdatedAt, isPoseStale, trackingStatus},
  isLowPower,
}: PositionCardProps) {
  // The camera thumbnail leaves no room for the facing on a compact screen.
  const isNarrow = useIsCompactScreen() && trackingStatus !== 'off';
  if (pose === null) {
    return (
      <Column $fill>
        <AppText weight="semiBold">No position yet</AppText>
        <AppText variant="caption" color="secondaryText">
          The guide starts from where you are
        </AppText>
      </Column>
    );
  }
  const facingText =
    pose.facingDeg === null || isNarrow
      ? ''
      : `${formatFacing(pose.facingDeg)} · `;
  return (
    <Column $fill>
      <AppText weight="semiBold" isTabular>
        {formatSpacedCoordinates(pose)}
      </AppText>
      <AppText
        variant="caption"
        color={isPoseStale ? 'warning' : 'secondaryText'}>
        {`${DIMENSION_LABELS[pose.dimension]} · ${facingText}`}
        {isLowPower ? (
          formatUpdateTime(poseUpdatedAt)
        ) : (
          <PositionAge updatedAt={poseUpdatedAt} />
        )}
      </AppText>
    </Column>
  );
}

export function PositionCard({
  onEdit,
  onAimCamera,
  ...summaryProps
}: PositionCardProps & {onEdit: () => void; onAimCamera: () => void}) {
  const {trackingStatus, isPoseStale, pose} = summaryProps.guidance;
  const isCompact = useIsCompactScreen();
  const accessibilityHint = pose
    ? `You are at ${formatCoordinates(pose)}`
    : undefined;
  if (trackingStatus !== 'off') {
    return (
      <S.TouchableCard
        aria-label="Aim camera"
        accessibilityHint={accessibilityHint}
        onPress={onAimCamera}>
        {/* ShrinkingPreview draws its thumbnail over this space. */}
        <View style={S.CAMERA_THUMBNAIL_SIZE} />
        <PositionSummary {...summaryProps} />
        <TrackingBadge status={trackingStatus} />
      </S.TouchableCard>
    );
  }
  return (
    <S.TouchableCard
      aria-label="Edit position"
      accessibilityHint={accessibilityHint}
      onPress={onEdit}>
      {!isCompact && (
        <IconCircle
          icon={isPoseStale ? ClockAlert : LocateFixed}
          tone={isPoseStale ? 'warning' : 'primary'}
        />
      )}
      <PositionSummary {...summaryProps} />
      <Icon icon={Pencil} size={20} />
    </S.TouchableCard>
  );
}
