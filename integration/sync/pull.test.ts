import { INITIAL_PULL_CURSOR, syncEndpoints, toSyncedSession } from '@cricket/core/contracts/sync';
import { summarizeSession } from '@cricket/core/sessions/summarizeSession';
import { insertRecording } from '../../app/src/database/recordings';
import { shotMotionsTable, shotsTable, toMotionRow } from '../../app/src/database/sessionTables';
import { deleteSession } from '../../app/src/database/sessionWrites';
import { deleteShot, insertShot } from '../../app/src/database/shotWrites';
import { tombstonesTable } from '../../app/src/database/syncTables';
import { updateProfile, usersTable } from '../../app/src/database/users';
import { createUnavailableError } from '../../app/src/services/ApiTransport';
import { setUpPhones } from '../test/setUpPhones';
import { sortById, syncPhones } from '../test/TestPhone';

let backend;
let phone;
let otherPhone;
setUpPhones((created) => ({ backend, phone, otherPhone } = created));

function runDuringNextRequest(operation) {
  phone.sendRequest.mockImplementationOnce(async (...request) => {
    await operation();
    return backend.sendRequest(...request);
  });
}

test('restores a session as synced, with its summary', async () => {
  const { session } = await otherPhone.recordSession();

  await syncPhones(otherPhone, phone);

  expect(await phone.findSession(session)).toEqual({ ...session, state: 'synced' });
});

test('restores the motions', async () => {
  const { shots } = await otherPhone.recordSession();

  await syncPhones(otherPhone, phone);

  expect(await phone.getRows(shotMotionsTable)).toEqual(sortById(shots.map(toMotionRow)));
});

test('stores a session that another phone is recording as live', async () => {
  const { session } = await otherPhone.startSession();

  await syncPhones(otherPhone, phone);

  expect((await phone.findSession(session)).state).toBe('live');
});

describe('a session that the server has marked as interrupted', () => {
  let session;

  beforeEach(async () => {
    ({ session } = await phone.startSession());
    await insertRecording(phone.database, session.id);
    await phone.requestSync();
    const row = toSyncedSession({ ...session, state: 'interrupted', endedAt: null });
    const changes = [{ tableName: 'sessions', id: row.id, row }];
    jest
      .spyOn(backend, 'sendRequest')
      .mockResolvedValue({ changes, version: 1, cursor: INITIAL_PULL_CURSOR });
    await syncPhones(otherPhone, phone);
  });

  test('stays live on the recording phone', async () => {
    expect((await phone.findSession(session)).state).toBe('live');
  });

  test('is interrupted on another phone', async () => {
    expect((await otherPhone.findSession(session)).state).toBe('interrupted');
  });
});

test('does not push pulled rows back', async () => {
  await otherPhone.recordSession();
  await syncPhones(otherPhone, phone);

  await phone.requestSync();

  expect(phone.getRequestBodies(syncEndpoints.pushChanges)).toEqual([]);
});

test('does not download its own upload after a restart', async () => {
  await phone.recordSession();
  await phone.requestSync();
  await phone.restartApp();

  await phone.requestSync();

  expect((await phone.sendRequest.mock.results.at(-1).value).changes).toEqual([]);
});

test('receives a profile edit', async () => {
  await updateProfile(otherPhone.database, { speedUnit: 'mph' });

  await syncPhones(otherPhone, phone);

  expect(await phone.getRows(usersTable)).toMatchObject([{ speedUnit: 'mph' }]);
});

test('does not overwrite an unsent local edit', async () => {
  await updateProfile(otherPhone.database, { displayName: 'Remote' });
  runDuringNextRequest(() => updateProfile(phone.database, { displayName: 'Local' }));

  await syncPhones(otherPhone, phone);

  expect(await phone.getRows(usersTable)).toMatchObject([{ displayName: 'Local' }]);
});

test('does not restore shots of a session that was deleted during the pull', async () => {
  const { session, shots } = await otherPhone.startSession();
  await syncPhones(otherPhone, phone);
  await insertShot(otherPhone.database, shots[0]);
  runDuringNextRequest(() => deleteSession(phone.database, session.id));

  await syncPhones(otherPhone, phone);

  expect(await phone.getRows(shotsTable)).toEqual([]);
});

test('writes a tombstone for a pulled deletion', async () => {
  const { session } = await otherPhone.recordSession();
  await syncPhones(otherPhone, phone);
  await deleteSession(otherPhone.database, session.id);

  await syncPhones(otherPhone, phone);

  expect(await phone.getRows(tombstonesTable)).toEqual([{ id: session.id, tableName: 'sessions' }]);
});

test('corrects the summary for a pulled deletion of a shot', async () => {
  const { session, shots } = await otherPhone.recordSession();
  const [deleted, ...remaining] = shots.map(({ shot }) => shot);
  await syncPhones(otherPhone, phone);
  await deleteShot(otherPhone.database, deleted);

  await syncPhones(otherPhone, phone);

  expect((await phone.findSession(session)).summary).toEqual(summarizeSession(remaining));
});

test('counts no shot twice when a page is pulled again', async () => {
  const { session } = await otherPhone.recordSession();
  jest.spyOn(phone.database.localStorage, 'set').mockRejectedValueOnce(new Error('disk full'));
  await syncPhones(otherPhone, phone);

  await phone.requestSync();

  expect((await phone.findSession(session)).summary).toEqual(session.summary);
});

describe('a restore that is interrupted after its first page', () => {
  beforeEach(async () => {
    await otherPhone.recordLongSession({ shotCount: 110 });
    phone.sendRequest
      .mockImplementationOnce((...request) => backend.sendRequest(...request))
      .mockRejectedValueOnce(createUnavailableError());
    await syncPhones(otherPhone, phone);
  });

  test('is still reported as restoring', () => {
    expect(phone.engine.store.getState().isRestoring).toBe(true);
  });

  test('downloads only the remaining rows after a restart', async () => {
    await phone.restartApp();
    phone.sendRequest.mockClear();

    await phone.requestSync();

    expect((await phone.sendRequest.mock.results[0].value).changes).toHaveLength(11);
  });
});
