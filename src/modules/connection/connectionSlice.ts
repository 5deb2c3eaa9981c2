import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { serverResponded, serverUnreachable } from '../../api/baseApi';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';

export type ConnectionStatus = 'connecting' | 'online' | 'offline';

interface ConnectionState {
  isNetworkConnected: boolean;
  socketStatus: ConnectionStatus;
  hasRequestFailed: boolean;
}

const initialState: ConnectionState = {
  isNetworkConnected: true,
  socketStatus: 'connecting',
  hasRequestFailed: false,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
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
    });
  },
});

export const { networkChanged, socketStatusChanged } = connectionSlice.actions;

export function selectConnectionStatus({ connection }: RootState): ConnectionStatus {
  return connection.isNetworkConnected && !connection.hasRequestFailed
    ? connection.socketStatus
    : 'offline';
}

export function useIsOffline(): boolean {
  return useAppSelector((state) => selectConnectionStatus(state) === 'offline');
}

/** Not the negation of `useIsOffline`: both are false while the socket is connecting. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => selectConnectionStatus(state) === 'online');
}
