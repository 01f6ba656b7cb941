import { serverEventSchema, type ClientEvent } from '@cricket/core/contracts/live';
import type { LiveChannel } from '../services/LiveChannel';

export function createWebSocketLiveChannel(serverUrl: string): LiveChannel {
  return {
    openSocket(path, accessToken, listener) {
      // React Native's URL class cannot change a protocol, so the address is built as a string.
      const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + path);
      const sendEvent = (event: ClientEvent): void => socket.send(JSON.stringify(event));
      let isClosed = false;

      socket.onopen = () => {
        // Android ignores `close` until the socket has opened.
        if (isClosed) socket.close();
        // The token goes in a frame, because proxies log URLs.
        else sendEvent({ type: 'join', accessToken });
      };
      socket.onmessage = ({ data }) => {
        // An event that only a newer version of the app knows is skipped.
        const { data: event } = serverEventSchema.safeParse(JSON.parse(data));
        if (event && !isClosed) listener.onEvent(event);
      };
      // A close event follows every error event.
      socket.onerror = () => undefined;
      socket.onclose = () => {
        if (!isClosed) listener.onClose();
      };

      return {
        sendEvent,
        closeSocket() {
          isClosed = true;
          socket.close();
        },
      };
    },
  };
}
