import type {LucideIcon} from 'lucide-react-native';
import {type PropsWithChildren} from 'react';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import type {ColorName} from '@/theme/themes';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {JustifiedRow, Row} from '../Stack';

interface CaptureHeadingProps extends PropsWithChildren {
  title: string;
  /** Without an icon, a spinner shows. */
  icon?: LucideIcon;
  iconColor?: ColorName;
}

/** The status in a `CapturePanel`, which screen readers announce. Children trail the title. */
export function CaptureHeading({
  title,
  icon,
  iconColor,
  children,
}: CaptureHeadingProps) {
  const {colors} = useTheme();
  const isCompact = useIsCompactScreen();
  useAnnouncement(title);

  return (
    <JustifiedRow $gap={4} $wrap>
      <TitleRow $gap={8}>
        {icon ? (
          <Icon icon={icon} color={iconColor} size={isCompact ? 20 : 24} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
        <AppText role="heading" variant={isCompact ? 'headline' : 'title'}>
          {title}
        </AppText>
      </TitleRow>
      {children}
    </JustifiedRow>
  );
}

const TitleRow = styled(Row)`
  max-width: 100%;
`;
