import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS } from '../contracts/live';
import { MAX_QUEUED_TASK_COUNT } from './LiveConnection';
import { LiveHub } from './LiveHub';
import { getNextSequence, MAX_CONNECTIONS_PER_USER } from './liveRules';

const TIMEOUT_HEARTBEAT_COUNT = HEARTBEAT_TIMEOUT_MS / HEARTBEAT_INTERVAL_MS + 1;
const CHANGE = { playerId: 'player', coachId: 'coach', topic: 'shots' };
const JOIN = { type: 'join', accessToken: 'token' };

const store = {
  startListening: async () => undefined,
  authenticateCaller: async () => ({ userId: 'coach', signInId: 'sign-in' }),
  getActiveSignInIds: async (ids) => ids,
  renewPresence: async (ids) => ids,
};

let hub;
beforeEach(() => {
  hub = new LiveHub(store, (error) => {
    throw error;
  });
});

const flushTasks = () => new Promise(setImmediate);

function connectClient() {
  const client = { events: [], isClosed: false, write: Promise.resolve() };
  const { handleText, handleClose } = hub.acceptSocket({
    id: 'connection',
    sessionId: null,
    socket: {
      sendText(text) {
        client.events.push(JSON.parse(text));
        return client.write;
      },
      closeSocket: () => (client.isClosed = true),
    },
  });
  const sendEvent = (event) => handleText(JSON.stringify(event));
  return Object.assign(client, { sendText: handleText, sendEvent, disconnect: handleClose });
}

async function joinClient() {
  const client = connectClient();
  client.sendEvent(JOIN);
  await flushTasks();
  return client;
}

async function runHeartbeats(count, answeringClient) {
  for (let index = 0; index < count; index++) {
    await hub.runHeartbeat();
    answeringClient?.sendEvent({ type: 'pong' });
  }
}

test('heartbeats drop only the client that does not answer', async () => {
  const [silentClient, answeringClient] = [await joinClient(), await joinClient()];

  await runHeartbeats(TIMEOUT_HEARTBEAT_COUNT, answeringClient);

  expect([silentClient.isClosed, answeringClient.isClosed]).toEqual([true, false]);
});

test('heartbeats drop a client that answers but never joins', async () => {
  const client = connectClient();

  await runHeartbeats(TIMEOUT_HEARTBEAT_COUNT, client);

  expect(client.isClosed).toBe(true);
});

test('a client that stops reading gets one event for all the changes it missed', async () => {
  const client = await joinClient();
  let resumeReading;
  client.write = new Promise((resolve) => (resumeReading = resolve));

  for (let index = 0; index < 100; index++) {
    hub.deliverChange(CHANGE);
    await flushTasks();
    await runHeartbeats(1, client);
  }
  resumeReading();
  await flushTasks();

  const event = { type: 'changes', changes: [CHANGE] };
  expect(client.events).toEqual([{ type: 'joined' }, event, event]);
});

test('a client that sends faster than the server works is closed', () => {
  const client = connectClient();

  for (let index = 0; index <= MAX_QUEUED_TASK_COUNT; index++) client.sendEvent(JOIN);

  expect(client.events).toMatchObject([{ type: 'closed', code: 'rateLimited' }]);
});

test.each(['', '{', 'null', '{"type":"dance"}'])('the text %j closes the connection', (text) => {
  const client = connectClient();

  client.sendText(text);

  expect(client.events).toMatchObject([{ type: 'closed', code: 'invalidRequest' }]);
});

test('a user’s connections are limited to those that are open', async () => {
  const clients = await Promise.all(Array.from({ length: MAX_CONNECTIONS_PER_USER }, joinClient));
  await clients[0].disconnect();

  expect((await joinClient()).events).toEqual([{ type: 'joined' }]);
  expect((await joinClient()).events).toMatchObject([{ code: 'limitExceeded' }]);
});

test('a session holds at most 1000 messages', () => {
  expect(getNextSequence(999)).toBe(1000);
  expect(() => getNextSequence(1000)).toThrow('at most 1000 messages');
});
