import {useEffect, useState} from 'react';

/** `isIdle` becomes true `timeoutMs` after enabling or after the last `resetTimeout` call. */
export function useIdleTimeout(isEnabled: boolean, timeoutMs: number) {
  const [isIdle, setIsIdle] = useState(false);
  const [resetCount, setResetCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const timeoutId = setTimeout(() => setIsIdle(true), timeoutMs);
    return () => {
      clearTimeout(timeoutId);
      setIsIdle(false);
    };
  }, [isEnabled, timeoutMs, resetCount]);

  return {isIdle, resetTimeout: () => setResetCount(count => count + 1)};
}
