import styled from 'styled-components/native';

import type {Edition} from '@/models/world';

import {AppText} from './AppText';
import {Column, Row} from './Stack';

const STEPS: Record<Edition, string[]> = {
  java: [
    'Press F3 in the game (Fn + F3 on some laptops).',
    'Find the XYZ and Facing lines on the left.',
  ],
  bedrock: [
    'Turn on Show Coordinates in the world’s settings.',
    'Find the Position line at the top left.',
  ],
};

/** Explains how to make the game display the player's coordinates. */
export function ShowCoordinatesSteps({edition}: {edition: Edition}) {
  return (
    <Column $gap={8}>
      {STEPS[edition].map((step, index) => (
        <Row key={step} $gap={10}>
          <StepNumber>
            <AppText variant="badge" color="primary">
              {index + 1}
            </AppText>
          </StepNumber>
          <AppText variant="secondary">{step}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const StepNumber = styled.View`
  width: 26px;
  height: 26px;
  align-items: center;
  justify-content: center;
  border-radius: 13px;
  background-color: ${({theme}) => theme.colors.primaryContainer};
`;
