import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** True while the screen is focused and the app is in the foreground. */
export function useIsCameraActive(): boolean {
  const isFocused = useIsFocused();
  const [appState, setAppState] = useState(() => AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  // iOS reports 'inactive' under Control Center. Stopping there would reset the zoom.
  return isFocused && appState !== 'background';
}
