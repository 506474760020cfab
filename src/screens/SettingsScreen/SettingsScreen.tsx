import {useAtomValue, useSetAtom} from 'jotai';
import {useState} from 'react';

import {settingsAtom} from '@/atoms/database';
import {updateSettingsAtom} from '@/atoms/settings';
import {Disclaimer} from '@/components/Disclaimer';
import {ScreenContent} from '@/components/ScreenContent';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {Section} from '@/components/Section';
import {TravelModeControl} from '@/components/TravelModeControl';

import {AboutSection} from './components/AboutSection';
import {CoordinatesHelpSection} from './components/CoordinatesHelpSection';
import {DistanceSection} from './components/DistanceSection';
import {GuideSection} from './components/GuideSection';
import {LicensesSheet} from './components/LicensesSheet';

export function SettingsScreen() {
  const settings = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  const [areLicensesVisible, setAreLicensesVisible] = useState(false);
  return (
    <ScreenLayout>
      <ScreenHeader title="Settings" />
      <ScreenContent>
        <Section label="Default travel mode">
          <TravelModeControl
            value={settings.travelMode}
            onChange={travelMode => updateSettings({travelMode})}
          />
        </Section>
        <GuideSection settings={settings} onChange={updateSettings} />
        <DistanceSection
          arrivalRadius={settings.arrivalRadius}
          onChange={arrivalRadius => updateSettings({arrivalRadius})}
        />
        <CoordinatesHelpSection />
        <AboutSection onShowLicenses={() => setAreLicensesVisible(true)} />
        <Disclaimer />
      </ScreenContent>
      <LicensesSheet
        isVisible={areLicensesVisible}
        onClose={() => setAreLicensesVisible(false)}
      />
    </ScreenLayout>
  );
}
