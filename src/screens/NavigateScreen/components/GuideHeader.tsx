import {useAtomValue, useSetAtom} from 'jotai';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {memo} from 'react';

import {settingsAtom} from '@/atoms/database';
import {updateSettingsAtom} from '@/atoms/settings';
import {IconButton} from '@/components/IconButton';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useServices} from '@/services/ServicesContext';

export const GuideHeader = memo(({title}: {title: string}) => {
  const {speechSynthesizer} = useServices();
  const {voice} = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);

  function toggleVoice() {
    speechSynthesizer.stopSpeech();
    updateSettings({voice: !voice});
  }

  return (
    <ScreenHeader title={title} exitButton="close">
      <IconButton
        icon={voice ? Volume2 : VolumeX}
        label={voice ? 'Turn voice off' : 'Turn voice on'}
        onPress={toggleVoice}
      />
    </ScreenHeader>
  );
});
