import {useEffect} from 'react';

import {useServices} from '@/services/ServicesContext';

export function useWakeLock(isEnabled: boolean): void {
  const {wakeLock} = useServices();
  useEffect(() => {
    if (isEnabled) {
      wakeLock.acquireLock();
      return () => wakeLock.releaseLock();
    }
  }, [isEnabled, wakeLock]);
}
