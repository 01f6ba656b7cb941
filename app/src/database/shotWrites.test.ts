import { EMPTY_SUMMARY } from '@cricket/core/sessions/summarizeSession';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { firstValueFrom } from 'rxjs';
import { createTestDatabase } from '../../test/memoryStorage';
import { sessionsTable, shotMotionsTable, toMotionRow } from './sessionTables';
import { insertSession } from './sessionWrites';
import { deleteShot, insertShot } from './shotWrites';

const { session, shots } = createSessionWithShots();
const [firstShot] = shots;
let database;

beforeEach(async () => {
  database = createTestDatabase();
  await insertSession(database, { ...session, summary: EMPTY_SUMMARY });
});

test('stores the outbox entry in the transaction of its shot', async () => {
  const batch = jest.spyOn(database.adapter, 'batch');

  await insertShot(database, firstShot);

  const tableNames = batch.mock.calls.map(([operations]) =>
    operations.map(([, name]) => name).sort(),
  );
  expect(tableNames).toEqual([['outbox', 'sessions', 'shotMotions', 'shots']]);
});

test('the summary does not depend on the order of arrival', async () => {
  for (const shot of [...shots].reverse()) await insertShot(database, shot);

  expect(await sessionsTable.findRow(database, session.id)).toEqual(session);
});

test('a retry after a failed commit counts the shot once', async () => {
  jest.spyOn(database.adapter, 'batch').mockRejectedValueOnce(new Error('disk full'));
  await expect(insertShot(database, firstShot)).rejects.toThrow('disk full');

  await insertShot(database, firstShot);

  expect((await sessionsTable.findRow(database, session.id)).summary.shotCount).toBe(1);
});

test('a deleted shot cannot be inserted again', async () => {
  await insertShot(database, firstShot);
  await deleteShot(database, firstShot.shot);

  expect(await insertShot(database, firstShot)).toBe('deleted');
});

test('an observer receives the stored motion', async () => {
  await insertShot(database, firstShot);

  expect(await firstValueFrom(shotMotionsTable.observeRow(database, firstShot.shot.id))).toEqual(
    toMotionRow(firstShot),
  );
});

test('the record cache does not retain the path', async () => {
  await insertShot(database, firstShot);

  const cachedRecord = await database.get('shotMotions').find(firstShot.shot.id);
  expect(cachedRecord._getRaw('path')).toBeNull();
});
