import Check from 'lucide-react-native/icons/check';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {IconCircle} from '@/components/IconCircle';
import {ScreenFooter} from '@/components/ScreenFooter';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function RestoreSuccess({message}: {message: string}) {
  const navigation = useAppNavigation();
  return (
    <>
      <EmptyState
        artwork={<IconCircle icon={Check} tone="success" size={72} />}
        title="Backup restored"
        message={message}
      />
      <ScreenFooter>
        <Button label="See your worlds" onPress={navigation.popToTop} />
      </ScreenFooter>
    </>
  );
}
