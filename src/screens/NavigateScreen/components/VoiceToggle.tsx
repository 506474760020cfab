import {useAtomValue, useSetAtom} from 'jotai';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import {settingsAtom} from '@/atoms/database';
import {updateSettingsAtom} from '@/atoms/settings';
import {IconButton} from '@/components/IconButton';
import {useServices} from '@/services/ServicesContext';

export function VoiceToggle() {
  const {speechSynthesizer} = useServices();
  const {voice} = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);

  function toggleVoice() {
    speechSynthesizer.stopSpeech();
    updateSettings({voice: !voice});
  }

  return (
    <IconButton
      icon={voice ? Volume2 : VolumeX}
      label={voice ? 'Turn voice off' : 'Turn voice on'}
      onPress={toggleVoice}
    />
  );
}
