import { SYNC_MESSAGES } from '@cricket/core/contracts/sync';
import { MAX_SHOTS_PER_SESSION } from '@cricket/core/limits';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { storeSession } from '../../dev/storeSession';
import { setUpTestServer } from '../../test/testServer';
import { writePlayerData } from '../sync/writePlayerData';
import { findSession, getShots, updateSummary } from './queries';
import { syncedShots } from './syncedShots';
import { upsertShots } from './upsertShots';

const testServer = setUpTestServer();
let database;
let session;
let shots;

beforeEach(async () => {
  database = testServer.dependencies.database;
  const { user } = await testServer.signUpUser();
  ({ session, shots } = createSessionWithShots({ playerId: user.id, shotCount: 8 }));
  await storeSession(database, { session, shots: [] });
});

function writeShots(uploads, options) {
  return writePlayerData(database, session, (write) => upsertShots(write, uploads, options));
}

test('concurrent writers count each shot once', async () => {
  await Promise.all([...shots, ...shots].map((shot) => writeShots([shot])));

  expect(await findSession(database, session.id)).toEqual(session);
});

test('isInsertOnly keeps the video link of a stored shot', async () => {
  const linkedShot = { ...shots[0].shot, videoId: session.id, videoOffsetMs: 4000 };
  await writeShots([{ ...shots[0], shot: linkedShot }]);

  await writeShots([shots[0]], { isInsertOnly: true });

  expect(await getShots(database, session.id)).toEqual([linkedShot]);
});

test('ignores a deleted shot', async () => {
  await writePlayerData(database, session, (write) =>
    syncedShots.deleteRows(write, [shots[0].shot.id]),
  );

  await writeShots([shots[0]]);

  expect(await getShots(database, session.id)).toEqual([]);
});

test('rejects only the shots beyond the limit of a session', async () => {
  await updateSummary(database, session.id, {
    ...session.summary,
    shotCount: MAX_SHOTS_PER_SESSION - 1,
  });

  expect(await writeShots(shots.slice(0, 2))).toEqual([
    { id: shots[1].shot.id, message: SYNC_MESSAGES.sessionFull },
  ]);
});
