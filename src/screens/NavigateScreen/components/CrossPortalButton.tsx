import {Button} from '@/components/Button';
import type {ActiveGuidance} from '@/domain/guidance/guidance';
import {DIMENSION_LABELS} from '@/models/dimension';
import {CATEGORY_STYLES} from '@/theme/categoryStyles';

import {getNextPortalStep} from '../getNextPortalStep';

interface CrossPortalButtonProps {
  guidance: ActiveGuidance;
  variant: 'primary' | 'secondary';
  onPress: () => void;
}

/** Moves the player to the far side of the next portal. Hidden when no portal is ahead. */
export function CrossPortalButton({
  guidance,
  ...buttonProps
}: CrossPortalButtonProps) {
  const portalStep = getNextPortalStep(guidance);
  if (!portalStep) {
    return null;
  }
  return (
    <Button
      {...buttonProps}
      icon={CATEGORY_STYLES.portal.icon}
      label={`I’m in the ${DIMENSION_LABELS[portalStep.dimension]}`}
    />
  );
}
