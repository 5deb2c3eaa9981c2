import type { SocketClient, SocketListeners } from '../../src/api/socketClient';

/** A socket without a server: the script emits events by calling `listeners`. */
export class ScriptedSocket implements SocketClient {
  /** Null while the app is disconnected. */
  listeners: SocketListeners | null = null;
  readonly rooms: string[] = [];

  constructor(private readonly isServerReachable: () => boolean) {}

  connect(listeners: SocketListeners): () => void {
    this.listeners = listeners;
    if (this.isServerReachable()) listeners.onConnect();
    else listeners.onDisconnect();
    return () => {
      this.listeners = null;
    };
  }

  joinRoom(room: string): () => void {
    this.rooms.push(room);
    return () => void this.rooms.splice(this.rooms.indexOf(room), 1);
  }
}
