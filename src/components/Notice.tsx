import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import styled from 'styled-components/native';

import {RADII} from '@/theme/metrics';
import {type Tone, TONES} from '@/theme/tones';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Stack';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  trailing?: ReactNode;
}

/** An inline banner. */
export function Notice({
  icon,
  message,
  tone = 'primary',
  trailing,
}: NoticeProps) {
  const color = TONES[tone].foreground;
  return (
    <Container $gap={10} $tone={tone}>
      <Icon icon={icon} color={color} size={18} />
      <Message color={color}>{message}</Message>
      {trailing}
    </Container>
  );
}

const Container = styled(Row)<{$tone: Tone}>`
  padding: 0 14px;
  border-radius: ${RADII.field}px;
  background-color: ${({theme, $tone}) => theme.colors[TONES[$tone].background]};
`;

const Message = styled(AppText)`
  flex: 1;
  padding: 12px 0;
  font-size: 14px;
  line-height: 20px;
`;
