import {useAtomValue} from 'jotai';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import {locationsAtom, portalLinksAtom, settingsAtom} from '@/atoms/database';
import {Button} from '@/components/Button';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {StatusView} from '@/components/StatusView';
import {findLocation} from '@/domain/locations/getLocationDetails';
import {getPortalPairs} from '@/domain/locations/getPortalPairs';
import {useFocusedAtomValue} from '@/hooks/useFocusedAtomValue';
import type {Location} from '@/models/location';
import type {PortalPair} from '@/models/portalLink';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {Guide} from './components/Guide';

/** Changes when the target or a portal is edited, which is possible from the map above this screen. */
function getTripKey(target: Location, portalPairs: PortalPair[]): string {
  const portals = portalPairs.flatMap(pair => [pair.overworld, pair.nether]);
  return [target, ...portals].map(({id, updatedAt}) => id + updatedAt).join();
}

export function NavigateScreen({navigation, route}: ScreenProps<'Navigate'>) {
  const locations = useFocusedAtomValue(locationsAtom);
  const portalLinks = useFocusedAtomValue(portalLinksAtom);
  const {lowPower} = useAtomValue(settingsAtom);
  const target = findLocation(locations, route.params.locationId);

  if (!target) {
    return (
      <ScreenLayout>
        <ScreenHeader exitButton="close" />
        <StatusView
          icon={MapPinOff}
          tone="neutral"
          title="This trip has ended"
          message="Its location was deleted."
          footer={<Button label="Done" onPress={navigation.goBack} />}
        />
      </ScreenLayout>
    );
  }
  const portalPairs = getPortalPairs({locations, portalLinks}, target.worldId);
  return (
    <Guide
      key={getTripKey(target, portalPairs)}
      target={target}
      isLowPower={lowPower}
    />
  );
}
