import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { api } from '../../api/generated';
import { getLoadStatus, type LoadStatus } from '../../api/loadStatus';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectConnectionStatus } from '../connection/connectionSlice';
import { selectUserId } from '../session/sessionSlice';
import type { QuoteSnapshot } from './quotesSlice';

const ENDPOINTS_BY_ROOM_KIND = {
  quotes: api.endpoints.listInstrumentQuotes,
  shop: api.endpoints.listShopQuotes,
};

interface QuoteRooms {
  /** In the order of `keys`. An entry is undefined until its first snapshot has arrived. */
  snapshots: (QuoteSnapshot | undefined)[];
  status: LoadStatus;
  /** False while the snapshots come from the cache, because the server has not confirmed them. */
  isLive: boolean;
}

/**
 * Returns the cached quotes of instruments (`quotes`) or shops (`shop`) at once, and keeps them
 * current, by a request and then the socket, while the calling screen is visible.
 */
export function useQuoteRooms(
  roomKind: keyof typeof ENDPOINTS_BY_ROOM_KIND,
  keys: string[],
): QuoteRooms {
  const dispatch = useAppDispatch();
  const { socket } = useServices();
  const endpoint = ENDPOINTS_BY_ROOM_KIND[roomKind];
  // A string, so that a new array with the same keys does not restart the effect.
  const joinedKeys = keys.join();

  const isFocused = useIsFocused();
  // The end of a session resets the API cache, and with it the subscriptions below.
  const userId = useAppSelector(selectUserId);

  useEffect(() => {
    if (!isFocused) return;
    const cleanups = joinedKeys
      .split(',')
      .filter(Boolean)
      .flatMap((key) => [
        socket.joinRoom(`${roomKind}:${key}`),
        dispatch(endpoint.initiate(key, { forceRefetch: true })).unsubscribe,
      ]);
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [dispatch, endpoint, isFocused, joinedKeys, roomKind, socket, userId]);

  const snapshots = useAppSelector(
    (state) => keys.map((key) => state.quotes.byRoom[`${roomKind}:${key}`]),
    shallowEqual,
  );
  const hasError = useAppSelector((state) =>
    keys.some((key) => endpoint.select(key)(state).isError),
  );
  const isLive = useAppSelector(
    (state) =>
      selectConnectionStatus(state) === 'online' &&
      keys.every((key) => endpoint.select(key)(state).isSuccess),
  );

  return {
    snapshots,
    isLive,
    status: getLoadStatus({ hasData: snapshots.every(Boolean), hasError }),
  };
}
