import { sessionEndpoints } from '@cricket/core/contracts/session';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { sql } from 'drizzle-orm';
import { storeSession } from '../../dev/storeSession';
import { linkCoach } from '../../test/coachLinks';
import { setUpTestServer } from '../../test/testServer';
import { pullChanges } from '../sync/pullChanges';
import { changeLog } from '../sync/tables';
import { LIVE_SESSION_TIMEOUT_MS, markInterruptedSessions } from './markInterruptedSessions';
import { findSession } from './queries';

const testServer = setUpTestServer();
let database;
let player;
let session;

beforeEach(async () => {
  database = testServer.dependencies.database;
  player = await testServer.signUpUser();
  ({ session } = createSessionWithShots({ playerId: player.user.id, startedAt: 0, shotCount: 0 }));
  const liveSession = { ...session, state: 'live', endedAt: null, sharedLive: false };
  await storeSession(database, { session: liveSession, shots: [] });
});

async function markAfterTimeout() {
  const version = sql`${changeLog.version} - ${LIVE_SESSION_TIMEOUT_MS + 1}`;
  await database.update(changeLog).set({ version });
  await markInterruptedSessions(database);
}

test('a recently pushed session stays live, whatever its startedAt', async () => {
  await markInterruptedSessions(database);

  expect((await findSession(database, session.id)).state).toBe('live');
});

test('a phone pulls an overdue session as interrupted', async () => {
  const request = { clientId: session.id, cursor: { version: 0, scan: null }, maxRowCount: 10 };
  const { cursor } = await pullChanges(database, player.user.id, request);

  await markAfterTimeout();

  const { changes } = await pullChanges(database, player.user.id, { ...request, cursor });
  expect(changes).toMatchObject([{ row: { state: 'interrupted', endedAt: null } }]);
});

test('the coach can view an interrupted session that was not shared live', async () => {
  const coach = await linkCoach(testServer, player);

  await markAfterTimeout();

  const { status } = await testServer.callEndpoint(coach, sessionEndpoints.getSession, {
    params: { sessionId: session.id },
  });
  expect(status).toBe(200);
});

test('the recording phone can still end an interrupted session', async () => {
  await markAfterTimeout();

  await storeSession(database, { session, shots: [] });

  expect(await findSession(database, session.id)).toEqual(session);
});
