import styled from 'styled-components/native';

import {IsometricScene} from '@/components/artwork/IsometricScene';
import {DIMENSION_SCENES} from '@/components/artwork/scenes';
import type {Dimension} from '@/models/dimension';
import {RADII} from '@/theme/metrics';
import {DIMENSION_TONES, type Tone, TONES} from '@/theme/tones';

/** Replaces the carousel for a location without screenshots. */
export function DimensionArtwork({dimension}: {dimension: Dimension}) {
  return (
    <Container $tone={DIMENSION_TONES[dimension]}>
      <IsometricScene scene={DIMENSION_SCENES[dimension]} size={112} />
    </Container>
  );
}

const Container = styled.View<{$tone: Tone}>`
  padding: 12px;
  align-items: center;
  border-radius: ${RADII.card}px;
  background-color: ${({theme, $tone}) => theme.colors[TONES[$tone].background]};
`;
