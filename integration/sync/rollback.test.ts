import { randomUUID } from 'node:crypto';
import { goalEndpoints } from '@cricket/core/contracts/goal';
import { scheduleEndpoints } from '@cricket/core/contracts/schedule';
import { syncEndpoints } from '@cricket/core/contracts/sync';
import {
  createGoal,
  createGoalFields,
  createScheduleFields,
} from '@cricket/core/test/goalFactories';
import { sql } from 'drizzle-orm';
import { goalsTable, saveOwnGoal } from '../../app/src/database/goals';
import { scheduleItemsTable } from '../../app/src/database/scheduleItems';
import { sessionsTable, shotsTable } from '../../app/src/database/sessionTables';
import { deleteSession, endSession } from '../../app/src/database/sessionWrites';
import { deleteShot, insertShot, updateShotVideos } from '../../app/src/database/shotWrites';
import { outboxTable } from '../../app/src/database/syncTables';
import { updateProfile, usersTable } from '../../app/src/database/users';
import { createUnavailableError } from '../../app/src/services/ApiTransport';
import { createApi } from '../../app/src/services/createApi';
import { findSession } from '../../server/src/sessions/queries';
import { playerVersions } from '../../server/src/sync/tables';
import { linkCoach } from '../../server/test/coachLinks';
import { backUpDatabase } from '../test/backUpDatabase';
import { FaultyServer } from '../test/FaultyServer';
import { syncPhones } from '../test/TestPhone';

const server = new FaultyServer();
beforeAll(() => server.startServer());
afterAll(() => server.destroyServer());

let player;
let phone;
let otherPhone;

beforeEach(async () => {
  player = await server.signUpUser();
  phone = await server.signInPhone(player.user);
  otherPhone = await server.signInPhone(player.user);
});

/** Syncs `phone` before and after `makeChanges`, then restores a backup from before the changes. */
async function loseOnServer(makeChanges) {
  await phone.requestSync();
  const restoreBackup = await backUpDatabase(server.database);
  const result = await makeChanges();
  await phone.requestSync();
  await restoreBackup();
  return result;
}

test('a lost session is uploaded again', async () => {
  const { session } = await loseOnServer(() => phone.recordSession());

  await phone.requestSync();

  expect(await findSession(server.database, session.id)).toEqual(session);
});

test('a session that is in the backup is not uploaded again', async () => {
  await phone.recordSession();
  const { session } = await loseOnServer(() => phone.recordSession({ shotCount: 0 }));
  phone.sendRequest.mockClear();

  await phone.requestSync();

  expect(phone.getRequestBodies(syncEndpoints.pushChanges)).toMatchObject([
    { changes: [{ id: session.id }] },
  ]);
});

test('a session that was live at the backup is completed', async () => {
  const { session, shots } = await phone.startSession({ shotCount: 3 });
  await insertShot(phone.database, shots[0]);
  await loseOnServer(() => insertShot(phone.database, shots[1]));
  await insertShot(phone.database, shots[2]);
  await endSession(phone.database, session.id, session.endedAt);

  await phone.requestSync();

  expect(await findSession(server.database, session.id)).toEqual(session);
});

test('a write of another phone after the restore does not hide the loss', async () => {
  const { session } = await loseOnServer(() => phone.recordSession());
  await otherPhone.recordSession();
  await phone.restartApp();

  await syncPhones(otherPhone, phone);

  expect(await findSession(server.database, session.id)).toEqual(session);
});

test('a phone that only pulled a lost session uploads it', async () => {
  const { session } = await otherPhone.recordSession();
  await loseOnServer(() => otherPhone.requestSync());

  await phone.requestSync();

  expect(await findSession(server.database, session.id)).toEqual(session);
});

test('a cursor that is ahead of the server misses no change', async () => {
  await phone.recordSession();
  await loseOnServer(async () => {
    const versionOfFastClock = sql`${playerVersions.version} + 3600000`;
    await server.database.update(playerVersions).set({ version: versionOfFastClock });
    await phone.recordSession();
  });
  const { session } = await otherPhone.recordSession();

  await syncPhones(otherPhone, phone);

  expect(await phone.findSession(session)).toEqual({ ...session, state: 'synced' });
});

test('a recovery that is interrupted resumes at the next sync', async () => {
  const { session } = await loseOnServer(() => phone.recordSession());
  const { adapter } = phone.database;
  const commitBatch = adapter.batch.bind(adapter);
  jest
    .spyOn(adapter, 'batch')
    .mockImplementationOnce(commitBatch)
    .mockRejectedValueOnce(new Error('disk full'));
  await phone.requestSync();
  await phone.restartApp();

  await phone.requestSync();

  expect(await findSession(server.database, session.id)).toEqual(session);
});

test('a lost deletion is repeated', async () => {
  const { session } = await phone.recordSession();
  await loseOnServer(() => deleteSession(phone.database, session.id));

  await phone.requestSync();

  expect(await findSession(server.database, session.id)).toBeUndefined();
});

test('a session becomes synced when its lost shot is deleted before the recovery', async () => {
  const { session, shots } = await phone.startSession({ shotCount: 1 });
  await endSession(phone.database, session.id, session.endedAt);
  await loseOnServer(() => insertShot(phone.database, shots[0]));
  await deleteShot(phone.database, shots[0].shot);

  await phone.requestSync();

  expect(await phone.getRows(sessionsTable)).toMatchObject([{ state: 'synced' }]);
});

test('a lost video link is uploaded again', async () => {
  const { shots } = await phone.recordSession({ shotCount: 1 });
  const link = { id: shots[0].shot.id, videoId: randomUUID(), videoOffsetMs: 4000 };
  await loseOnServer(() => updateShotVideos(phone.database, [link]));

  await syncPhones(phone, otherPhone);

  expect(await otherPhone.getRows(shotsTable)).toMatchObject([link]);
});

test('a lost profile edit is uploaded again', async () => {
  await loseOnServer(() => updateProfile(phone.database, { speedUnit: 'mph' }));

  await syncPhones(phone, otherPhone);

  expect(await otherPhone.getRows(usersTable)).toMatchObject([{ speedUnit: 'mph' }]);
});

describe('a lost edit wins over the earlier copy that another phone pulled', () => {
  let editedGoal;

  beforeEach(() =>
    loseOnServer(async () => {
      const goal = createGoal({ playerId: player.user.id });
      await saveOwnGoal(phone.database, goal);
      await syncPhones(phone, otherPhone);
      await saveOwnGoal(phone.database, { ...goal, target: goal.target + 1 });
      [editedGoal] = await phone.getRows(goalsTable);
    }),
  );

  test('when the editing phone recovers first', async () => {
    await syncPhones(phone, otherPhone);

    expect(await otherPhone.getRows(goalsTable)).toEqual([editedGoal]);
  });

  test('when the push of that copy is delayed', async () => {
    otherPhone.sendRequest
      .mockImplementationOnce((...request) => server.sendRequest(...request))
      .mockImplementationOnce((...request) => server.sendRequest(...request))
      .mockRejectedValueOnce(createUnavailableError());

    await syncPhones(otherPhone, phone, otherPhone);

    expect(await otherPhone.getRows(goalsTable)).toEqual([editedGoal]);
  });

  test('when the editing phone recovers last', async () => {
    await syncPhones(otherPhone, phone, otherPhone);

    expect(await otherPhone.getRows(goalsTable)).toEqual([editedGoal]);
  });
});

describe('of the changes of a coach', () => {
  let coachApi;
  let playerIds;

  beforeEach(async () => {
    const coach = await server.signUpUser({ role: 'coach' });
    await linkCoach(server.devServer, player, { coach });
    coachApi = createApi({ ...goalEndpoints, ...scheduleEndpoints }, (endpoint, request) =>
      server.sendRequest(endpoint, request, coach.accessToken),
    );
    playerIds = [player.user.id];
  });

  test('a lost goal becomes the player’s own', async () => {
    const fields = createGoalFields();
    await loseOnServer(() =>
      coachApi.assignGoal({ params: { assignmentId: randomUUID() }, body: { playerIds, fields } }),
    );

    await phone.requestSync();

    expect(await phone.getRows(goalsTable)).toMatchObject([{ ...fields, coachId: null }]);
  });

  test('a drill whose deletion is lost returns to the phone', async () => {
    const params = { seriesId: randomUUID() };
    const changeSeries = (change) => coachApi.changeSeries({ params, body: { playerIds, change } });
    await changeSeries({ type: 'create', fields: createScheduleFields(), weekCount: 1 });
    await loseOnServer(() =>
      changeSeries({ type: 'delete', weekIndex: 0, includesFollowing: false }),
    );

    await phone.requestSync();

    expect(await phone.getRows(scheduleItemsTable)).toMatchObject([params]);
    expect(await phone.getRows(outboxTable)).toEqual([]);
  });
});
