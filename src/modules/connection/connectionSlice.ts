import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { serverResponded, serverUnreachable } from '../../api/baseApi';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';

export type ConnectionStatus = 'connecting' | 'online' | 'offline';

interface ConnectionState {
  isNetworkConnected: boolean;
  socketStatus: ConnectionStatus;
  /** The most recent request failed. */
  hasRequestFailed: boolean;
  /** Some request has failed since the last resync, whether or not a later one succeeded. */
  needsResync: boolean;
  resyncCount: number;
}

const initialState: ConnectionState = {
  isNetworkConnected: true,
  socketStatus: 'connecting',
  hasRequestFailed: false,
  needsResync: false,
  resyncCount: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    resyncStarted(state) {
      state.needsResync = false;
      state.resyncCount += 1;
    },
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.isNetworkConnected = payload;
    },
    socketStatusChanged(state, { payload }: PayloadAction<ConnectionStatus>) {
      state.socketStatus = payload;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(serverResponded, serverUnreachable), (state, action) => {
      state.hasRequestFailed = serverUnreachable.match(action);
      state.needsResync ||= state.hasRequestFailed;
    });
  },
});

export const { resyncStarted, networkChanged, socketStatusChanged } = connectionSlice.actions;

export function selectConnectionStatus({ connection }: RootState): ConnectionStatus {
  return connection.isNetworkConnected && !connection.hasRequestFailed
    ? connection.socketStatus
    : 'offline';
}

export function useIsOffline(): boolean {
  return useAppSelector((state) => selectConnectionStatus(state) === 'offline');
}

/** A dependency for effects that send data: it changes whenever a failed send should be repeated. */
export function useResyncCount(): number {
  return useAppSelector((state) => state.connection.resyncCount);
}
