import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';

import { createSocketClient } from './socketClient';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function connectClient() {
  const serverEvents = new EventEmitter();
  const socket = {
    connected: true,
    active: true,
    on: serverEvents.on.bind(serverEvents),
    emit: jest.fn(),
    connect: jest.fn(),
  };
  io.mockReturnValue(socket);
  const client = createSocketClient('https://api.test');
  const listenerNames = [
    'onConnect',
    'onDisconnect',
    'onRateUpdate',
    'onQuoteUpdate',
    'onAlarmSync',
  ];
  client.connect(Object.fromEntries(listenerNames.map((name) => [name, jest.fn()])), undefined);
  return { client, socket, serverEvents };
}

it('joins its rooms again after a reconnection', () => {
  const { client, socket, serverEvents } = connectClient();
  client.joinRoom('quotes:USD');
  socket.emit.mockClear();

  serverEvents.emit('connect');

  expect(socket.emit.mock.calls).toEqual([['room:join', 'quotes:USD']]);
});

it('stays in a room while another screen uses it', () => {
  const { client, socket } = connectClient();
  const leaveRoom = client.joinRoom('quotes:USD');
  client.joinRoom('quotes:USD');

  leaveRoom();

  expect(socket.emit).not.toHaveBeenCalledWith('room:leave', 'quotes:USD');
});

it('connects again after the server has refused the connection', () => {
  const { socket, serverEvents } = connectClient();
  socket.active = false;

  serverEvents.emit('connect_error');
  jest.advanceTimersByTime(5000);

  expect(socket.connect).toHaveBeenCalledTimes(2);
});
