import type { ClientEvent, ServerEvent } from '@cricket/core/contracts/live';

export interface SocketListener {
  onEvent(event: ServerEvent): void;
  /** Called once when the connection fails or the server closes it. */
  onClose(): void;
}

export interface LiveSocket {
  /** Call only after the `joined` event. */
  sendEvent(event: ClientEvent): void;
  /** The listener is not called again. */
  closeSocket(): void;
}

export interface LiveChannel {
  /** Connects to the channel at `path` and asks to join it. Never calls `listener` synchronously. */
  openSocket(path: string, accessToken: string, listener: SocketListener): LiveSocket;
}
