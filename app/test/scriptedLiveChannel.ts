import { createFakeNetwork } from '../dev/fakeNetwork';

/** Returns `ChannelDependencies` whose `sockets` the test operates as the server. */
export function createScriptedChannel() {
  const sockets = [];
  return {
    sockets,
    network: createFakeNetwork(),
    runWithAccessToken: (operation) => operation('token'),
    liveChannel: {
      openSocket(path, accessToken, { onEvent, onClose }) {
        const socket = {
          path,
          accessToken,
          sentEvents: [],
          isClosed: false,
          emitEvents: (...events) => events.forEach((event) => onEvent(event)),
          dropConnection: onClose,
          sendEvent: (event) => socket.sentEvents.push(event),
          closeSocket: () => (socket.isClosed = true),
        };
        sockets.push(socket);
        return socket;
      },
    },
  };
}

export function createMessagesEvent(sender, ...texts) {
  const fields = { senderId: sender.id, senderName: sender.displayName, sentAt: 0 };
  return { type: 'messages', messages: texts.map((text) => ({ ...fields, id: text, text })) };
}
