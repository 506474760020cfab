import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import {Button} from '@/components/Button';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {StatusView} from '@/components/StatusView';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Shown when the location was deleted from another screen in the stack. */
export function DeletedLocationState() {
  const navigation = useAppNavigation();
  return (
    <ScreenLayout>
      <ScreenHeader />
      <StatusView
        icon={MapPinOff}
        tone="neutral"
        title="Location deleted"
        message="This location is no longer in your world."
        footer={<Button label="Go back" onPress={navigation.goBack} />}
      />
    </ScreenLayout>
  );
}
