import {useStore} from 'jotai';
import {useCallback, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {match} from 'ts-pattern';

import {settingsAtom} from '@/atoms/database';
import {recordArrivalAtom} from '@/atoms/trip';
import type {TripEffect} from '@/domain/guidance/trip';
import {useServices} from '@/services/ServicesContext';

/** Returns a function that executes one effect of `reduceTrip` under the current settings. */
export function useTripEffects() {
  const store = useStore();
  const {speechSynthesizer, vibrator} = useServices();

  useEffect(() => () => speechSynthesizer.stopSpeech(), [speechSynthesizer]);

  return useCallback(
    (effect: TripEffect) => {
      const settings = store.get(settingsAtom);
      match(effect)
        .with({type: 'speak'}, ({text}) =>
          settings.voice
            ? speechSynthesizer.speakText(text)
            : AccessibilityInfo.announceForAccessibility(text),
        )
        .with(
          {type: 'vibrate'},
          () => settings.vibrate && vibrator.triggerVibration(),
        )
        .with({type: 'record-arrival'}, ({locationId}) =>
          store.set(recordArrivalAtom, locationId),
        )
        .exhaustive();
    },
    [store, speechSynthesizer, vibrator],
  );
}
