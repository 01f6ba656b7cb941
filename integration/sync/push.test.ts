import { ApiError } from '@cricket/core/contracts/ApiError';
import { syncEndpoints } from '@cricket/core/contracts/sync';
import { shotsTable } from '../../app/src/database/sessionTables';
import { deleteSession, endSession } from '../../app/src/database/sessionWrites';
import { insertShot } from '../../app/src/database/shotWrites';
import { outboxTable } from '../../app/src/database/syncTables';
import { updateProfile } from '../../app/src/database/users';
import { createUnavailableError } from '../../app/src/services/ApiTransport';
import { setUpPhones } from '../test/setUpPhones';

let backend;
let phone;
setUpPhones((created) => ({ backend, phone } = created));

function getPushedBatches() {
  return phone.getRequestBodies(syncEndpoints.pushChanges).map(({ changes }) => changes);
}

async function getSessionState(session) {
  return (await phone.findSession(session)).state;
}

test('an acknowledged session becomes synced', async () => {
  const { session } = await phone.recordSession();

  await phone.requestSync();

  expect(await getSessionState(session)).toBe('synced');
});

test('an acknowledged live session stays live', async () => {
  const { session } = await phone.startSession();

  await phone.requestSync();

  expect(await getSessionState(session)).toBe('live');
});

describe('with two sessions of 60 shots', () => {
  let older;
  let newer;

  beforeEach(async () => {
    newer = await phone.recordLongSession({ shotCount: 60, startedAt: Date.UTC(2027, 0, 2) });
    older = await phone.recordLongSession({ shotCount: 60, startedAt: Date.UTC(2027, 0, 1) });
  });

  test('a batch holds 100 rows', async () => {
    await phone.requestSync();

    expect(getPushedBatches().map(({ length }) => length)).toEqual([100, 22]);
  });

  test('the first batch completes only the newer session', async () => {
    phone.sendRequest
      .mockImplementationOnce((...request) => backend.sendRequest(...request))
      .mockRejectedValue(createUnavailableError());

    await phone.requestSync();

    expect(await getSessionState(newer)).toBe('synced');
    expect(await getSessionState(older)).toBe('ended');
  });

  test('batches restart smaller after a timeout', async () => {
    phone.sendRequest.mockRejectedValueOnce(createUnavailableError());

    await phone.requestSync();
    await phone.requestSync();

    expect(getPushedBatches().map(({ length }) => length)).toEqual([100, 25, 50, 47]);
  });
});

test('a late shot takes a synced session back to ended', async () => {
  const { session, shots } = await phone.startSession();
  await endSession(phone.database, session.id, session.endedAt);
  await phone.requestSync();

  await insertShot(phone.database, shots[0]);

  expect(await getSessionState(session)).toBe('ended');
});

test('a row that changes during its push stays in the outbox', async () => {
  await updateProfile(phone.database, { displayName: 'First' });
  phone.sendRequest.mockImplementationOnce(async (...request) => {
    await updateProfile(phone.database, { displayName: 'Second' });
    return backend.sendRequest(...request);
  });

  await phone.requestSync();

  expect(await phone.getRows(outboxTable)).toMatchObject([{ id: phone.user.id }]);
});

test('a session deleted before its upload sends only its deletion', async () => {
  const { session } = await phone.recordSession();
  await deleteSession(phone.database, session.id);

  await phone.requestSync();

  expect(getPushedBatches()).toEqual([[{ tableName: 'sessions', id: session.id, row: null }]]);
});

test('a row that makes the server refuse its whole batch is isolated', async () => {
  const refusedId = (await phone.recordSession()).shots[1].shot.id;
  phone.sendRequest.mockImplementation(async (endpoint, request, accessToken) => {
    if (request.body.changes?.some(({ id }) => id === refusedId))
      throw new ApiError('limitExceeded', 'Too large.');
    return backend.sendRequest(endpoint, request, accessToken);
  });

  for (let attemptCount = 0; attemptCount < 10; attemptCount++) await phone.requestSync();

  expect(await phone.getRows(outboxTable)).toMatchObject([
    { id: refusedId, rejectionMessage: 'Too large.' },
  ]);
});

describe('a rejected shot', () => {
  let session;
  let rejectedShot;

  beforeEach(async () => {
    const started = await phone.startSession();
    const [first, ...others] = started.shots;
    session = started.session;
    rejectedShot = { ...first.shot, seq: -1 };
    for (const shot of [{ ...first, shot: rejectedShot }, ...others])
      await insertShot(phone.database, shot);
    await endSession(phone.database, session.id, session.endedAt);
    await phone.requestSync();
    phone.sendRequest.mockClear();
  });

  test('is the only entry left in the outbox', async () => {
    expect(await phone.getRows(outboxTable)).toMatchObject([
      { id: rejectedShot.id, rejectionMessage: 'A value isn’t valid (shots.seq).' },
    ]);
  });

  test('stays on the phone', async () => {
    expect(await phone.getRows(shotsTable)).toContainEqual(rejectedShot);
  });

  test('keeps its session from becoming synced', async () => {
    expect(await getSessionState(session)).toBe('ended');
  });

  test('is not sent by the next sync', async () => {
    await phone.requestSync();

    expect(getPushedBatches()).toEqual([]);
  });

  test('is sent again by a retry', async () => {
    await phone.engine.retrySync();

    expect(getPushedBatches()).toMatchObject([[{ id: rejectedShot.id }]]);
  });
});
