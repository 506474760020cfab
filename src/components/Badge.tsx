import styled from 'styled-components/native';

import {type Tone, TONES} from '@/theme/tones';

import {AppText} from './AppText';

export function Badge({label, tone = 'neutral'}: {label: string; tone?: Tone}) {
  return (
    <Container $tone={tone}>
      <AppText variant="badge" color={TONES[tone].foreground} numberOfLines={1}>
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled.View<{$tone: Tone}>`
  max-width: 100%;
  padding: 2px 8px;
  border-radius: 8px;
  background-color: ${({theme, $tone}) => theme.colors[TONES[$tone].background]};
`;
