import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import styled from 'styled-components/native';

import type {ColorName} from '@/theme/themes';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'
> {
  title: string;
  titleColor?: ColorName;
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Right-aligned secondary text. */
  value?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  maxTitleLineCount,
  subtitle,
  value,
  leading,
  onPress,
  trailing = onPress && (
    <Icon icon={ChevronRight} color="secondaryText" size={20} />
  ),
  ...accessibilityProps
}: ListRowProps) {
  const content = (
    <Container $gap={12}>
      {leading}
      <Titles $fill>
        <AppText
          color={titleColor}
          numberOfLines={maxTitleLineCount}
          weight={subtitle ? 'semiBold' : 'medium'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </Titles>
      {value !== undefined && (
        <Value color="secondaryText" numberOfLines={1}>
          {value}
        </Value>
      )}
      {trailing}
    </Container>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable {...accessibilityProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const Container = styled(Row)`
  min-height: 52px;
  padding: 10px 0;
`;

/** The minimum width truncates a long value before it breaks a word of the title. */
const Titles = styled(Column)`
  min-width: 30%;
`;

const Value = styled(AppText)`
  max-width: 50%;
`;
