import {AppText} from '@/components/AppText';
import {ScreenHeader} from '@/components/ScreenHeader';

import * as S from '../ImportScreen.style';
import type {ImportStep} from '../ImportStep';

const NUMBERED_STEPS: ImportStep['name'][] = ['source', 'mapping', 'preview'];

export function ImportHeader({step}: {step: ImportStep}) {
  const stepIndex = NUMBERED_STEPS.indexOf(step.name);
  if (stepIndex === -1) {
    return (
      <ScreenHeader
        title="Import"
        exitButton={step.name === 'result' ? 'close' : 'back'}
      />
    );
  }
  return (
    <>
      <ScreenHeader title="Import">
        <S.StepCount>
          <AppText variant="secondary" color="secondaryText">
            Step {stepIndex + 1} of {NUMBERED_STEPS.length}
          </AppText>
        </S.StepCount>
      </ScreenHeader>
      <S.StepBars aria-hidden>
        {NUMBERED_STEPS.map((name, index) => (
          <S.StepBar key={name} $isReached={index <= stepIndex} />
        ))}
      </S.StepBars>
    </>
  );
}
