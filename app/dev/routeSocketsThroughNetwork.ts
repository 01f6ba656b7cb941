import type { LiveChannel, LiveSocket, SocketListener } from '../src/services/LiveChannel';
import type { Network } from '../src/services/Network';

function createFailingSocket(listener: SocketListener): LiveSocket {
  const timer = setTimeout(() => listener.onClose(), 0);
  return { sendEvent: () => undefined, closeSocket: () => clearTimeout(timer) };
}

/** Returns a channel whose sockets drop when `network` goes offline. */
export function routeSocketsThroughNetwork(channel: LiveChannel, network: Network): LiveChannel {
  return {
    openSocket(path, accessToken, listener) {
      if (!network.getState().isOnline) return createFailingSocket(listener);

      const socket = channel.openSocket(path, accessToken, { ...listener, onClose: dropSocket });
      const unsubscribe = network.subscribe(({ isOnline }) => isOnline || dropSocket());

      function closeSocket(): void {
        unsubscribe();
        socket.closeSocket();
      }

      function dropSocket(): void {
        closeSocket();
        listener.onClose();
      }

      return { ...socket, closeSocket };
    },
  };
}
