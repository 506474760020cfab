import Check from 'lucide-react-native/icons/check';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {IconCircle} from '@/components/IconCircle';
import {Column} from '@/components/Stack';
import type {GuidanceStep} from '@/domain/guidance/guidance';

import {getStepColor, StepIcon} from './StepIcon';

const ICON_SIZE = 32;

export function RouteStepList({
  steps,
  currentStepIndex,
}: {
  steps: GuidanceStep[];
  currentStepIndex: number;
}) {
  return (
    <Column role="list">
      {steps.map((step, index) => {
        const isCompleted = index < currentStepIndex;
        return (
          <StepRow key={index} accessible role="listitem">
            <Column>
              {isCompleted ? (
                <IconCircle icon={Check} tone="neutral" size={ICON_SIZE} />
              ) : (
                <StepIcon step={step} size={ICON_SIZE} />
              )}
              {index < steps.length - 1 && (
                <Connector $color={getStepColor(step)} />
              )}
            </Column>
            <StepText>
              <AppText
                weight="semiBold"
                color={isCompleted ? 'secondaryText' : 'text'}>
                {step.title}
              </AppText>

              <AppText variant="caption" color="secondaryText">
                {step.caption}
              </AppText>
              {step.warning !== null && (
                <AppText variant="caption" color="warning">
                  {step.warning}
                </AppText>
              )}
            </StepText>
            <StepTiming>
              {step.durationText !== null && (
                <AppText variant="secondary" color="secondaryText" isTabular>
                  {step.durationText}
                </AppText>
              )}
              {index === currentStepIndex && (
                <Badge label="Now" tone="primary" />
              )}
            </StepTiming>
          </StepRow>
        );
      })}
    </Column>
  );
}

const StepRow = styled.View`
  flex-direction: row;
  gap: 12px;
`;

const Connector = styled.View<{$color: string}>`
  flex: 1;
  width: 3px;
  align-self: center;
  opacity: 0.5;
  background-color: ${({$color}) => $color};
`;

const StepText = styled.View`
  flex: 1;
  padding-bottom: 15px;
`;

const StepTiming = styled.View`
  align-items: flex-end;
`;
