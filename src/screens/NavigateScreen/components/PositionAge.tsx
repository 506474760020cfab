import {useCallback, useState} from 'react';

import {formatAge} from '@/domain/format/formatAge';

import {useFocusedInterval} from '../hooks/useFocusedInterval';

const REFRESH_INTERVAL_MS = 1000;

/** Text that re-renders by itself, so that the passing time does not re-render the guide. */
export function PositionAge({updatedAt}: {updatedAt: number}) {
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusedInterval(
    useCallback(() => setNowMs(Date.now()), []),
    REFRESH_INTERVAL_MS,
  );
  return formatAge(updatedAt, nowMs);
}
