import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

/** Calls the memoized `callback` every `intervalMs` while the screen is focused. */
export function useFocusedInterval(
  callback: () => void,
  intervalMs: number,
): void {
  useFocusEffect(
    useCallback(() => {
      const intervalId = setInterval(callback, intervalMs);
      return () => clearInterval(intervalId);
    }, [callback, intervalMs]),
  );
}
