import { EMPTY_SUMMARY } from '@cricket/core/sessions/summarizeSession';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { createTestDatabase } from '../../test/memoryStorage';
import { getShots } from './sessionReads';
import { sessionsTable, shotMotionsTable, shotsTable } from './sessionTables';
import { deleteSession, insertSession } from './sessionWrites';
import { insertShot } from './shotWrites';

async function storeSession(database) {
  const { session, shots } = createSessionWithShots();
  await insertSession(database, { ...session, summary: EMPTY_SUMMARY });
  for (const shot of shots) await insertShot(database, shot);
  return { session, shots };
}

test('reads stored shots back unchanged', async () => {
  const database = createTestDatabase();
  const { session, shots } = await storeSession(database);

  expect(await getShots(database, session.id)).toEqual(shots.map(({ shot }) => shot));
});

test('updates the summary with each shot', async () => {
  const database = createTestDatabase();
  const { session } = await storeSession(database);

  expect(await sessionsTable.findRow(database, session.id)).toEqual(session);
});

test('deleting a session leaves only the rows of other sessions', async () => {
  const database = createTestDatabase();
  const { session } = await storeSession(database);
  await storeSession(database);

  await deleteSession(database, session.id);

  const tables = await Promise.all(
    [sessionsTable, shotsTable, shotMotionsTable].map((table) => table.getRows(database)),
  );
  expect(tables.map((rows) => rows.length)).toEqual([1, 3, 3]);
});

test('deleting a session does not query its motions', async () => {
  const database = createTestDatabase();
  const { session } = await storeSession(database);
  const queryMotions = jest.spyOn(database.get('shotMotions'), 'query');

  await deleteSession(database, session.id);

  expect(queryMotions).not.toHaveBeenCalled();
});
