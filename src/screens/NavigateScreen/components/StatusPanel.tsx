import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import type {ActiveGuidance, Guidance} from '@/domain/guidance/guidance';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import type {GuideTheme} from '@/theme/guideThemes';

import {GuideBody} from './GuideBody';
import {SquareArea} from './SquareArea';
import {StatusEmblem} from './StatusEmblem';

const ICONS = {
  'no-position': LocateFixed,
  'target-in-end': Eye,
  'player-in-end': LogOut,
  'within-radius': MapPinCheck,
  arrived: Check,
};

interface StatusPanelProps {
  guidance: Exclude<Guidance, ActiveGuidance>;
  theme: GuideTheme;
}

/** Every state without directions, including the arrival. */
export function StatusPanel({guidance, theme}: StatusPanelProps) {
  const isCompact = useIsCompactScreen();
  // The arrival is announced by its spoken cue.
  useAnnouncement(guidance.kind === 'arrived' ? undefined : guidance.title);
  return (
    <GuideBody>
      <EmblemArea>
        <SquareArea>
          <StatusEmblem
            icon={ICONS[guidance.kind]}
            iconColor={theme.colors.background}
            discColor={theme.arrowColor}
          />
        </SquareArea>
      </EmblemArea>
      {guidance.kind === 'arrived' ? (
        <ArrivedTitle role="heading" variant="largeTitle" align="center">
          Arrived
        </ArrivedTitle>
      ) : (
        <AppText
          role="heading"
          variant={isCompact ? 'title' : 'largeTitle'}
          align="center">
          {guidance.title}
        </AppText>
      )}
      <AppText color="secondaryText" align="center">
        {guidance.message}
      </AppText>
    </GuideBody>
  );
}

const EmblemArea = styled.View`
  flex-grow: 1;
  max-height: 286px;
`;

const ArrivedTitle = styled(AppText)`
  font-size: 44px;
  line-height: 52px;
`;
