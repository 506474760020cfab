import {useSetAtom} from 'jotai';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import {useMemo} from 'react';
import {ThemeProvider} from 'styled-components/native';

import {databaseAtom} from '@/atoms/database';
import {saveActiveTripAtom} from '@/atoms/trip';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {Column} from '@/components/Stack';
import {formatCount} from '@/domain/format/numbers';
import {createStoredTrip} from '@/domain/guidance/createStoredTrip';
import {findLocation} from '@/domain/locations/getLocationDetails';
import {useFocusedAtomValue} from '@/hooks/useFocusedAtomValue';
import type {Database} from '@/models/database';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {GUIDE_THEMES} from '@/theme/guideThemes';

import * as S from '../WorldsScreen.style';

function describeActiveTrip(database: Database) {
  const {activeTrip, locations, worlds} = database;
  const target =
    activeTrip && findLocation(locations, activeTrip.targetLocationId);
  if (!target) {
    return null;
  }
  const worldName = worlds.find(({id}) => id === target.worldId)?.name;
  const route = createStoredTrip(database, target, Date.now()).progress?.route;
  return {
    target,
    caption: route
      ? `${worldName} · ${formatCount(route.totalDistance, 'block')} to go`
      : worldName,
  };
}

export function ContinueTripCard() {
  const navigation = useAppNavigation();
  const saveActiveTrip = useSetAtom(saveActiveTripAtom);
  const database = useFocusedAtomValue(databaseAtom);
  const trip = useMemo(() => describeActiveTrip(database), [database]);
  if (trip === null) {
    return null;
  }
  const title = `Continue to ${trip.target.name}`;
  return (
    <ThemeProvider theme={GUIDE_THEMES.overworld}>
      <S.CardRow $background="background">
        <S.CardButton
          aria-label={title}
          accessibilityHint={trip.caption}
          onPress={() =>
            navigation.navigate('Navigate', {locationId: trip.target.id})
          }>
          <S.TripIconCircle>
            <Icon icon={Navigation} color="background" />
          </S.TripIconCircle>
          <Column $fill>
            <AppText weight="semiBold" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {trip.caption}
            </AppText>
          </Column>
        </S.CardButton>
        <IconButton
          icon={X}
          label="End trip"
          onPress={() => saveActiveTrip(null)}
        />
      </S.CardRow>
    </ThemeProvider>
  );
}
