import Check from 'lucide-react-native/icons/check';

import {Button} from '@/components/Button';
import {StatusView} from '@/components/StatusView';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function RestoreSuccess({message}: {message: string}) {
  const navigation = useAppNavigation();
  return (
    <StatusView
      icon={Check}
      tone="success"
      title="Backup restored"
      message={message}
      footer={<Button label="See your worlds" onPress={navigation.popToTop} />}
    />
  );
}
