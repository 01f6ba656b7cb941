import { randomUUID } from 'node:crypto';
import { LiveHub } from '@cricket/core/coaching/LiveHub';
import { idSchema } from '@cricket/core/contracts/fields';
import {
  getSessionChannelPath,
  HEARTBEAT_INTERVAL_MS,
  MAX_EVENT_BYTE_COUNT,
  SQUAD_CHANNEL_PATH,
} from '@cricket/core/contracts/live';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ChangeListener } from './ChangeListener';
import { createLiveStore } from './createLiveStore';

/** How long a client has to answer a close frame before its socket is destroyed. */
const CLOSE_TIMEOUT_MS = 1000;

/** Resolves when the socket has closed and the hub has released it. */
function serveSocket(hub: LiveHub, socket: WebSocket, sessionId: string | null): Promise<void> {
  const { handleText, handleClose } = hub.acceptSocket({
    id: randomUUID(),
    sessionId,
    socket: {
      sendText: (text) => new Promise((resolve) => socket.send(text, () => resolve())),
      closeSocket() {
        socket.close();
        setTimeout(() => socket.terminate(), CLOSE_TIMEOUT_MS).unref();
      },
    },
  });
  socket.on('message', (data) => handleText(data.toString()));
  // Automatic pongs would queue without limit for a client that sends pings and never reads.
  socket.on('ping', (data) => socket.bufferedAmount === 0 && socket.pong(data));
  return new Promise((resolve) => socket.on('close', () => resolve(handleClose())));
}

export async function registerLiveSockets(
  server: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  const listener: ChangeListener = new ChangeListener(dependencies.database, {
    onChange: (change) => hub.deliverChange(change),
    onDisconnect: () => hub.interruptConnections(),
  });
  const hub = new LiveHub(createLiveStore(dependencies, listener), (error) =>
    server.log.error(error, 'live channel failed'),
  );

  // Shutdown waits for these, because they use the database.
  const runningTasks = new Set<Promise<void>>();
  function trackTask(task: Promise<void>): void {
    runningTasks.add(task);
    void task.finally(() => runningTasks.delete(task));
  }

  await server.register(websocket, {
    options: { maxPayload: MAX_EVENT_BYTE_COUNT, autoPong: false },
    // A malformed or oversized frame is the client's fault, so it is not logged as an error.
    errorHandler: (_, socket) => socket.terminate(),
    preClose: async () => hub.interruptConnections(),
  });
  server.get(SQUAD_CHANNEL_PATH, { websocket: true }, (socket) =>
    trackTask(serveSocket(hub, socket, null)),
  );
  server.get<{ Params: { sessionId: string } }>(
    getSessionChannelPath(':sessionId'),
    { websocket: true, schema: { params: z.object({ sessionId: idSchema }) } },
    (socket, { params }) => trackTask(serveSocket(hub, socket, params.sessionId)),
  );

  const heartbeatTimer = setInterval(() => {
    trackTask(hub.runHeartbeat());
    trackTask(listener.probeConnection());
  }, HEARTBEAT_INTERVAL_MS).unref();
  server.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await Promise.all(runningTasks);
    await listener.stopListening();
  });
}
