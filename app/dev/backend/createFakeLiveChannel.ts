import { LiveHub } from '@cricket/core/coaching/LiveHub';
import type { LiveStore } from '@cricket/core/coaching/LiveStore';
import { HEARTBEAT_INTERVAL_MS, serverEventSchema } from '@cricket/core/contracts/live';
import { v4 as createUuid } from 'uuid';
import type { LiveChannel } from '../../src/services/LiveChannel';
import type { FakeAccess } from './FakeAccess';

/** Connects each socket to a `LiveHub` of its own, as if it reached another server process. */
export function createFakeLiveChannel(store: LiveStore, access: FakeAccess): LiveChannel {
  return {
    openSocket(path, accessToken, listener) {
      const hub = new LiveHub(store, console.error);
      const subscription = access.changes.subscribe((change) => hub.deliverChange(change));
      const heartbeatTimer = setInterval(() => hub.runHeartbeat(), HEARTBEAT_INTERVAL_MS);
      const { handleText, handleClose } = hub.acceptSocket({
        id: createUuid(),
        sessionId: path.split('/sessions/')[1] ?? null,
        socket: {
          async sendText(text) {
            if (!subscription.closed) listener.onEvent(serverEventSchema.parse(JSON.parse(text)));
          },
          closeSocket() {
            if (subscription.closed) return;
            subscription.unsubscribe();
            listener.onClose();
          },
        },
      });
      subscription.add(() => clearInterval(heartbeatTimer));
      subscription.add(() => void handleClose());

      handleText(JSON.stringify({ type: 'join', accessToken }));
      return {
        sendEvent: (event) => handleText(JSON.stringify(event)),
        closeSocket: () => subscription.unsubscribe(),
      };
    },
  };
}
