import {useSetAtom} from 'jotai';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';

import {markWorldUsedAtom, worldSummariesAtom} from '@/atoms/worlds';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Disclaimer} from '@/components/Disclaimer';
import {IconButton} from '@/components/IconButton';
import {ScreenContent} from '@/components/ScreenContent';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenLayout} from '@/components/ScreenLayout';
import {useFocusedAtomValue} from '@/hooks/useFocusedAtomValue';
import type {World} from '@/models/world';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {ContinueTripCard} from './components/ContinueTripCard';
import {NoWorldsState} from './components/NoWorldsState';
import {WorldActionSheets} from './components/WorldActionSheets';
import {WorldCard} from './components/WorldCard';
import {WorldsMenuSheet} from './components/WorldsMenuSheet';
import * as S from './WorldsScreen.style';

export function WorldsScreen({navigation}: ScreenProps<'Worlds'>) {
  const summaries = useFocusedAtomValue(worldSummariesAtom);
  const markWorldUsed = useSetAtom(markWorldUsedAtom);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [selectedWorld, setSelectedWorld] = useState<World | null>(null);

  function openWorld(worldId: string) {
    navigation.navigate('Locations', {worldId});
    markWorldUsed(worldId);
  }

  return (
    <ScreenLayout>
      <S.Header>
        <AppText role="heading" variant="largeTitle">
          Worlds
        </AppText>
        <IconButton
          icon={Ellipsis}
          label="Menu"
          background="surface"
          onPress={() => setIsMenuVisible(true)}
        />
      </S.Header>
      {summaries.length === 0 ? (
        <NoWorldsState />
      ) : (
        <ScreenContent gap={12}>
          <ContinueTripCard />
          {summaries.map(summary => (
            <WorldCard
              key={summary.world.id}
              {...summary}
              onOpen={() => openWorld(summary.world.id)}
              onShowActions={() => setSelectedWorld(summary.world)}
            />
          ))}
        </ScreenContent>
      )}
      <ScreenFooter>
        <Button
          label="New world"
          icon={Plus}
          onPress={() => navigation.navigate('WorldForm', {})}
        />
        <Disclaimer />
      </ScreenFooter>
      <WorldsMenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
      <WorldActionSheets
        world={selectedWorld}
        onClose={() => setSelectedWorld(null)}
      />
    </ScreenLayout>
  );
}
