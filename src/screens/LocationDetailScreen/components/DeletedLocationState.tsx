import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {IconCircle} from '@/components/IconCircle';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Shown when the location was deleted from another screen in the stack. */
export function DeletedLocationState() {
  const navigation = useAppNavigation();
  return (
    <ScreenLayout>
      <ScreenHeader />
      <EmptyState
        artwork={<IconCircle icon={MapPinOff} tone="neutral" size={72} />}
        title="Location deleted"
        message="This location is no longer in your world.">
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </ScreenLayout>
  );
}
