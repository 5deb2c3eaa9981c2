import { useEffect, useRef } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { alarmReceived } from '../alarms/alarmsSlice';
import { storeQuotes } from '../quotes/quotesSlice';
import { ratesReceived } from '../rates/ratesSlice';
import { networkChanged, socketStatusChanged } from './connectionSlice';
import { refetchQueries } from './refetchQueries';
import { useIsForeground } from './useIsForeground';

const FAILED_REQUEST_RETRY_INTERVAL_MS = 15_000;

/** Keeps the socket open while the app is in the foreground, and catches up after every gap. */
export function useLiveConnection(): void {
  const dispatch = useAppDispatch();
  const { network, socket } = useServices();
  const isForeground = useIsForeground();
  const isNetworkConnected = useAppSelector((state) => state.connection.isNetworkConnected);
  const needsResync = useAppSelector((state) => state.connection.needsResync);
  const sessionToken = useAppSelector((state) => state.session.account?.sessionToken);
  const hasMissedUpdatesRef = useRef(false);
  const shouldConnect = isForeground && isNetworkConnected;

  useEffect(
    () => network.addListener((isConnected) => dispatch(networkChanged(isConnected))),
    [dispatch, network],
  );

  useEffect(() => {
    if (!shouldConnect) return;
    const disconnect = socket.connect(
      {
        onConnect() {
          dispatch(socketStatusChanged('online'));
          if (hasMissedUpdatesRef.current) void dispatch(refetchQueries());
        },
        onDisconnect() {
          hasMissedUpdatesRef.current = true;
          dispatch(socketStatusChanged('offline'));
        },
        onRateUpdate: (rates) => dispatch(ratesReceived(rates)),
        onQuoteUpdate: (update) => dispatch(storeQuotes(update)),
        onAlarmSync: (alarm) => dispatch(alarmReceived(alarm)),
      },
      sessionToken,
    );
    return () => {
      hasMissedUpdatesRef.current = true;
      disconnect();
      dispatch(socketStatusChanged('connecting'));
    };
  }, [dispatch, sessionToken, shouldConnect, socket]);

  useEffect(() => {
    if (!shouldConnect || !needsResync) return;
    const timer = setInterval(() => dispatch(refetchQueries()), FAILED_REQUEST_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, needsResync, shouldConnect]);
}
