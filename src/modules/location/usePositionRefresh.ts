import { useEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { useIsForeground } from '../connection/useIsForeground';
import { locateDevice } from './locationSlice';

/** Rechecks the permission and the position whenever the app comes to the foreground. */
export function usePositionRefresh(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) void dispatch(locateDevice({ shouldPrompt: false }));
  }, [dispatch, isForeground]);
}
