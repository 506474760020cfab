import {StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from 'styled-components/native';
import {match} from 'ts-pattern';

import type {StorageState} from '@/atoms/storageState';
import {ScreenBackground} from '@/components/ScreenLayout';

import {LoadFailure} from './components/LoadFailure';
import {RecoveryNotice} from './components/RecoveryNotice';

/** Replaces the navigator until the data is usable. Blank for the moment that the check takes. */
export function RecoveryScreen({state}: {state: StorageState}) {
  const {isDark} = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <ScreenBackground style={{paddingTop}}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {match(state)
        .with({status: 'checking'}, {status: 'ready'}, () => null)
        .with({status: 'recovered'}, ({snapshotCreatedAt}) => (
          <RecoveryNotice snapshotCreatedAt={snapshotCreatedAt} />
        ))
        .otherwise(({status}) => (
          <LoadFailure status={status} />
        ))}
    </ScreenBackground>
  );
}
