import { once } from 'node:events';
import { randomUUID } from 'node:crypto';
import { authEndpoints } from '@cricket/core/contracts/auth';
import {
  getSessionChannelPath,
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_TIMEOUT_MS,
  MAX_EVENT_BYTE_COUNT,
} from '@cricket/core/contracts/live';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { WebSocket } from 'ws';
import { startDevServer } from '../../dev/startDevServer';
import { storeSession } from '../../dev/storeSession';
import { linkCoach } from '../../test/coachLinks';
import { setUpTestServer } from '../../test/testServer';
import { upsertPresence } from './presenceQueries';

let time = Date.UTC(2027, 0, 8);
const logLines = [];
const intervalSpy = jest.spyOn(globalThis, 'setInterval');
const testServer = setUpTestServer({
  getTime: () => time,
  logger: { level: 'trace', stream: { write: (line) => logLines.push(line) } },
});

let player, coach, session, uploads;
beforeEach(async () => {
  player = await testServer.signUpUser();
  coach = await linkCoach(testServer, player);
  ({ session, shots: uploads } = createSessionWithShots({
    playerId: player.user.id,
    shotCount: 1,
    state: 'live',
    endedAt: null,
    sharedLive: true,
  }));
  await storeSession(testServer.dependencies.database, { session, shots: [] });
});

function runHeartbeat() {
  const [callback] = intervalSpy.mock.calls.find(([, delay]) => delay === HEARTBEAT_INTERVAL_MS);
  callback();
}

function waitForEvent(socket, isExpected) {
  return new Promise((resolve) =>
    socket.on('message', (data) => isExpected(JSON.parse(data)) && resolve(JSON.parse(data))),
  );
}

async function joinSession({ accessToken }, { serverUrl } = testServer) {
  const socket = new WebSocket(serverUrl + getSessionChannelPath(session.id));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'join', accessToken }));
  await waitForEvent(socket, ({ type }) => type === 'presence');
  return socket;
}

async function relayShot(playerSocket, coachSocket) {
  playerSocket.send(JSON.stringify({ type: 'shot', clientId: randomUUID(), ...uploads[0] }));
  return (await waitForEvent(coachSocket, ({ type }) => type === 'shots')).shots;
}

test('a shot crosses from one server to another', async () => {
  const otherServer = await startDevServer({
    databaseUrl: testServer.databaseUrl,
    getTime: () => time,
  });
  const shots = await relayShot(await joinSession(player, otherServer), await joinSession(coach));
  await otherServer.stopServer();

  expect(shots).toEqual([uploads[0].shot]);
});

test('a coach can rejoin after the server loses its listening connection', async () => {
  const closure = waitForEvent(await joinSession(coach), ({ type }) => type === 'closed');
  await testServer.dependencies.database.execute(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'live-listener'`,
  );

  expect(await closure).toMatchObject({ code: 'unavailable' });
  expect(await relayShot(await joinSession(player), await joinSession(coach))).toHaveLength(1);
});

test('a heartbeat closes the socket of a phone that has signed out', async () => {
  const closure = waitForEvent(await joinSession(coach), ({ type }) => type === 'closed');
  await testServer.callEndpoint(null, authEndpoints.signOut, { body: coach });

  runHeartbeat();

  expect(await closure).toMatchObject({ code: 'unauthorized' });
});

test('a heartbeat removes the presence that a stopped process left behind', async () => {
  const entry = {
    connectionId: randomUUID(),
    sessionId: session.id,
    linkId: coach.linkId,
    sensorStatus: null,
  };
  await upsertPresence(testServer.dependencies.database, entry, time);
  const playerSocket = await joinSession(player);

  time += HEARTBEAT_TIMEOUT_MS;
  runHeartbeat();

  const event = await waitForEvent(playerSocket, ({ type }) => type === 'presence');
  expect(event.presence.isCoachWatching).toBe(false);
});

test('an oversized event closes the socket', async () => {
  const socket = await joinSession(player);

  socket.send('x'.repeat(MAX_EVENT_BYTE_COUNT + 1));

  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(1009);
});

test('the access token stays out of the log', async () => {
  await joinSession(coach);

  expect(logLines.join()).toContain(getSessionChannelPath(session.id));
  expect(logLines.join()).not.toContain(coach.accessToken);
});
