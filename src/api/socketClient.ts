import { io } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS } from './baseApi';
import type { Alarm, MarketRate, QuoteUpdate } from './generated';

const MAX_RECONNECT_DELAY_MS = 15_000;
const REFUSAL_RETRY_DELAY_MS = 5000;

export interface SocketListeners {
  onConnect: () => void;
  onDisconnect: () => void;
  onRateUpdate: (rates: MarketRate[]) => void;
  onQuoteUpdate: (update: QuoteUpdate) => void;
  onAlarmSync: (alarm: Alarm) => void;
}

export interface SocketClient {
  /** Connects, and reconnects with backoff until the returned function is called. */
  connect: (listeners: SocketListeners, sessionToken: string | undefined) => () => void;
  /** Stays in `room`, across reconnections, until the returned function is called. */
  joinRoom: (room: string) => () => void;
}

export function createSocketClient(url: string): SocketClient {
  const socket = io(url, {
    autoConnect: false,
    transports: ['websocket'],
    timeout: REQUEST_TIMEOUT_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  const subscriberCountByRoom = new Map<string, number>();

  function changeSubscriberCount(room: string, change: 1 | -1): void {
    const subscriberCount = (subscriberCountByRoom.get(room) ?? 0) + change;
    if (subscriberCount > 0) subscriberCountByRoom.set(room, subscriberCount);
    else subscriberCountByRoom.delete(room);
    if (socket.connected) socket.emit(subscriberCount > 0 ? 'room:join' : 'room:leave', room);
  }

  return {
    connect(listeners, sessionToken) {
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      function handleConnectionLoss(): void {
        listeners.onDisconnect();
        // The library does not retry after the server has refused or closed the connection.
        if (!socket.active) retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
      }

      socket.auth = { token: sessionToken };
      socket.on('connect', () => {
        subscriberCountByRoom.forEach((_, room) => socket.emit('room:join', room));
        listeners.onConnect();
      });
      socket.on('disconnect', handleConnectionLoss);
      socket.on('connect_error', handleConnectionLoss);
      socket.on('alarm:sync', listeners.onAlarmSync);
      socket.on('rate:update', listeners.onRateUpdate);
      socket.on('quote:update', listeners.onQuoteUpdate);
      socket.connect();
      return () => {
        clearTimeout(retryTimer);
        socket.off().disconnect();
      };
    },

    joinRoom(room) {
      changeSubscriberCount(room, 1);
      return () => changeSubscriberCount(room, -1);
    },
  };
}
