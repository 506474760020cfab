import ChevronUp from 'lucide-react-native/icons/chevron-up';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {Column} from '@/components/Stack';
import type {ActiveGuidance} from '@/domain/guidance/guidance';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';

import {getNextPortalStep} from '../getNextPortalStep';
import * as S from '../NavigateScreen.style';
import {StepIcon} from './StepIcon';

/** Opens the route sheet. Hidden for a direct route without alternatives. */
export function CurrentStepCard({
  guidance,
  onPress,
}: {
  guidance: ActiveGuidance;
  onPress: () => void;
}) {
  const isCompact = useIsCompactScreen();
  const {steps, currentStepIndex, progressText, routeOptions} = guidance;
  const currentStep = steps[currentStepIndex];
  if (!currentStep || (steps.length === 1 && routeOptions.length === 0)) {
    return null;
  }
  const nextPortalStep = getNextPortalStep(guidance);
  const warning = nextPortalStep?.warning;
  return (
    <S.TouchableCard
      aria-label="Show route"
      accessibilityHint={`${currentStep.title}. ${warning ?? progressText}`}
      onPress={onPress}>
      {!isCompact && (
        <StepIcon step={nextPortalStep ?? currentStep} size={36} />
      )}
      <Column $fill>
        <AppText variant="secondary" weight="semiBold" numberOfLines={1}>
          {currentStep.title}
        </AppText>
        <AppText
          variant="caption"
          color={warning ? 'warning' : 'secondaryText'}>
          {warning ?? progressText}
        </AppText>
      </Column>
      <Icon icon={ChevronUp} size={20} />
    </S.TouchableCard>
  );
}
