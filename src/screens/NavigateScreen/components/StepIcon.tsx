import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';

import {IconCircle} from '@/components/IconCircle';
import type {GuidanceStep} from '@/domain/guidance/guidance';
import {CATEGORY_STYLES} from '@/theme/categoryStyles';
import {lightTheme} from '@/theme/themes';
import {DIMENSION_TONES, TONES} from '@/theme/tones';

const ICONS = {
  travel: Footprints,
  portal: CATEGORY_STYLES.portal.icon,
  destination: Flag,
};

export function getStepColor({kind, dimension}: GuidanceStep): string {
  return kind === 'portal'
    ? CATEGORY_STYLES.portal.color
    : lightTheme.colors[TONES[DIMENSION_TONES[dimension]].foreground];
}

export function StepIcon({step, size}: {step: GuidanceStep; size: number}) {
  return (
    <IconCircle
      icon={ICONS[step.kind]}
      solidColor={getStepColor(step)}
      size={size}
    />
  );
}
