import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import type {Tone} from '@/theme/tones';

import {IconCircle} from './IconCircle';

export interface StatusIconProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function StatusIcon(props: StatusIconProps) {
  const size = useIsCompactScreen() ? 60 : 88;
  return (
    <Ring style={{padding: size / 6}}>
      <IconCircle {...props} size={size} />
    </Ring>
  );
}

const Ring = styled.View`
  border-radius: 999px;
  background-color: ${({theme}) => theme.colors.surface};
`;
