import { randomUUID } from 'node:crypto';
import {
  INITIAL_PULL_CURSOR,
  MAX_PUSH_BYTE_COUNT,
  syncEndpoints,
} from '@cricket/core/contracts/sync';
import { createLongestShots } from '@cricket/core/dev/createLongestShots';
import { createRandom } from '@cricket/core/dev/random';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import { MAX_BATCH_ROW_COUNT } from '@cricket/core/limits';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { setUpTestServer } from '../../test/testServer';
import { pushChanges } from './pushChanges';
import { writePlayerData } from './writePlayerData';

const testServer = setUpTestServer();
let player;

beforeEach(async () => (player = await testServer.signUpUser()));

function createEmptySession() {
  return createSessionWithShots({ playerId: player.user.id, shotCount: 0 });
}

async function sendPush(changes) {
  const body = { clientId: randomUUID(), changes };
  return (await testServer.callEndpoint(player, syncEndpoints.pushChanges, { body })).body;
}

async function sendPull(cursor) {
  const body = { clientId: randomUUID(), cursor, maxRowCount: MAX_BATCH_ROW_COUNT };
  return (await testServer.callEndpoint(player, syncEndpoints.pullChanges, { body })).body;
}

async function waitUntilSettledOrBlocked(request) {
  let isSettled = false;
  void request.finally(() => (isSettled = true));
  while (!isSettled) {
    const { rowCount } = await testServer.dependencies.database.execute(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    if (rowCount > 0) return;
  }
}

test('a cursor does not pass a write that has not committed', async () => {
  const [slowChange] = toRowChanges(createEmptySession());
  const [fastChange] = toRowChanges(createEmptySession());
  let fastPush;
  const firstPage = await writePlayerData(
    testServer.dependencies.database,
    { playerId: player.user.id },
    async (write) => {
      await pushChanges(write, [slowChange]);
      fastPush = sendPush([fastChange]);
      await waitUntilSettledOrBlocked(fastPush);
      return sendPull(INITIAL_PULL_CURSOR);
    },
  );
  await fastPush;

  const secondPage = await sendPull(firstPage.cursor);

  expect([...firstPage.changes, ...secondPage.changes]).toEqual(
    expect.arrayContaining([slowChange, fastChange]),
  );
});

test('a full batch of 255-sample shots fits the body limit', async () => {
  const { session } = createEmptySession();
  const shots = createLongestShots(session, MAX_BATCH_ROW_COUNT, createRandom(7));
  const [sessionChange, ...shotChanges] = toRowChanges({ session, shots });
  await sendPush([sessionChange]);

  expect(await sendPush(shotChanges)).toMatchObject({ rejections: [] });
});

test('names the limit when a body exceeds it', async () => {
  const change = { tableName: 'shots', id: randomUUID(), row: 'x'.repeat(MAX_PUSH_BYTE_COUNT) };

  expect(await sendPush([change])).toEqual({
    code: 'limitExceeded',
    message: expect.stringContaining('4000000 bytes'),
  });
});
