import { useEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { useIsForeground } from '../connection/useIsForeground';
import { clockTicked } from './clockSlice';

const TICK_INTERVAL_MS = 10_000;

/** Advances the store's clock in the foreground, so that ages and opening states stay current. */
export function useClockTicks(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    dispatch(clockTicked());
    const timer = setInterval(() => dispatch(clockTicked()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isForeground]);
}
