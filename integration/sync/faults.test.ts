import { createRandom } from '@cricket/core/dev/random';
import { sortShots } from '@cricket/core/sessions/sortShots';
import { summarizeSession } from '@cricket/core/sessions/summarizeSession';
import { eq } from 'drizzle-orm';
import {
  sessionsTable,
  shotMotionsTable,
  shotsTable,
  toMotionRow,
} from '../../app/src/database/sessionTables';
import { deleteSession, endSession } from '../../app/src/database/sessionWrites';
import { deleteShot, insertShot, updateShotVideos } from '../../app/src/database/shotWrites';
import { outboxTable } from '../../app/src/database/syncTables';
import { getShots, getShotsWithMotions } from '../../server/src/sessions/queries';
import { sessions as serverSessions } from '../../server/src/sessions/tables';
import { FAULTS, FaultyServer, ROLLBACK_FAULTS } from '../test/FaultyServer';
import { sortById } from '../test/TestPhone';

const STEP_COUNT = 200;
const FAULT_PROBABILITY = 0.3;

const server = new FaultyServer();
beforeAll(() => server.startServer());
afterEach(() => (server.selectFault = () => null));
afterAll(() => server.destroyServer());

/** Operates phones at random, and records which rows must exist in the end. */
class Scenario {
  recordings = [];
  insertedShotsById = new Map();
  deletedIds = new Set();

  constructor(random) {
    this.random = random;
  }

  runStep(phone) {
    const weightedActions = [
      [2, () => this.startSession(phone)],
      [14, () => this.insertShot(phone)],
      [2, () => this.linkVideo(phone)],
      [2, () => this.endSessions(phone)],
      [2, () => this.deleteRow(phone, shotsTable, (shot) => deleteShot(phone.database, shot))],
      [
        1,
        () => this.deleteRow(phone, sessionsTable, ({ id }) => deleteSession(phone.database, id)),
      ],
      [10, () => phone.requestSync()],
      [2, () => this.killAppDuringRequest(phone)],
    ];
    return this.random.pickItem(
      weightedActions.flatMap(([weight, action]) => Array(weight).fill(action)),
    )();
  }

  getRecordings(phone) {
    return this.recordings.filter((recording) => recording.phone === phone);
  }

  pickOwnShot(phone, isInserted) {
    const shots = this.getRecordings(phone).flatMap((recording) => recording.shots);
    return this.random.pickItem(
      shots.filter(({ shot }) => this.insertedShotsById.has(shot.id) === isInserted),
    );
  }

  async startSession(phone) {
    const startedAt = Date.UTC(2027, 0, this.random.pickItem([1, 2, 3]));
    this.recordings.push({ phone, ...(await phone.startSession({ startedAt, shotCount: 10 })) });
  }

  async insertShot(phone) {
    const upload = this.pickOwnShot(phone, false);
    if (!upload) return this.startSession(phone);
    await insertShot(phone.database, upload);
    this.insertedShotsById.set(upload.shot.id, upload);
  }

  async linkVideo(phone) {
    const upload = this.pickOwnShot(phone, true);
    if (!upload) return;
    const shot = { ...upload.shot, videoId: this.random.createUuid(), videoOffsetMs: 4000 };
    await updateShotVideos(phone.database, [shot]);
    this.insertedShotsById.set(shot.id, { ...upload, shot });
  }

  async endSessions(phone) {
    for (const { session } of this.getRecordings(phone))
      await endSession(phone.database, session.id, session.endedAt);
  }

  async deleteRow(phone, table, deleteOnPhone) {
    const row = this.random.pickItem(await phone.getRows(table));
    if (!row) return;
    await deleteOnPhone(row);
    this.deletedIds.add(row.id);
  }

  async killAppDuringRequest(phone) {
    phone.sendRequest.mockImplementationOnce((...request) =>
      server.sendRequest(...request).finally(() => phone.engine.stopSync()),
    );
    await phone.requestSync();
    await phone.restartApp();
  }

  getExpectedRows(state) {
    const uploads = [...this.insertedShotsById.values()].filter(
      ({ shot }) => !this.deletedIds.has(shot.id) && !this.deletedIds.has(shot.sessionId),
    );
    const shots = sortShots(uploads.map(({ shot }) => shot));
    const sessions = this.recordings
      .filter(({ session }) => !this.deletedIds.has(session.id))
      .map(({ session }) => ({
        ...session,
        state,
        summary: summarizeSession(shots.filter(({ sessionId }) => sessionId === session.id)),
      }));
    return toSortedRows(sessions, uploads);
  }
}

function toSortedRows(sessions, uploads) {
  return [sessions, uploads.map(({ shot }) => shot), uploads.map(toMotionRow)].map(sortById);
}

async function getServerRows(playerId) {
  const { database } = server;
  const sessions = await database
    .select()
    .from(serverSessions)
    .where(eq(serverSessions.playerId, playerId));
  const shots = (await Promise.all(sessions.map(({ id }) => getShots(database, id)))).flat();
  return toSortedRows(
    sessions,
    await getShotsWithMotions(
      database,
      shots.map(({ id }) => id),
    ),
  );
}

function getPhoneRows(phone) {
  return Promise.all(
    [sessionsTable, shotsTable, shotMotionsTable].map((table) => phone.getRows(table)),
  );
}

test.each([
  ['faults', 1, FAULTS],
  ['faults', 2, FAULTS],
  ['restored backups', 3, ROLLBACK_FAULTS],
])('two phones converge with the server despite %s, seed %i', async (_, seed, faults) => {
  server.stopPhones();
  const random = createRandom(seed);
  const { user } = await server.signUpUser();
  const phones = [await server.signInPhone(user), await server.signInPhone(user)];
  const scenario = new Scenario(random);
  let faultCount = 0;
  server.selectFault = () =>
    random.getUniform(0, 1) < FAULT_PROBABILITY ? faults[faultCount++ % faults.length] : null;

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++)
    await scenario.runStep(random.pickItem(phones));
  server.selectFault = () => null;
  for (const phone of phones) await scenario.endSessions(phone);
  for (const phone of [...phones, ...phones]) await phone.requestSync();

  expect(faultCount).toBeGreaterThan(2 * faults.length);
  expect(await getServerRows(user.id)).toEqual(scenario.getExpectedRows('ended'));
  for (const phone of phones) {
    expect(await getPhoneRows(phone)).toEqual(scenario.getExpectedRows('synced'));
    expect(await phone.getRows(outboxTable)).toEqual([]);
  }
});

describe('when the server loses its database connections during a push', () => {
  let phone;
  let session;

  beforeAll(async () => {
    phone = await server.signInPhone((await server.signUpUser()).user);
    ({ session } = await phone.recordSession());
    server.selectFault = jest.fn().mockReturnValueOnce('lostConnections');
    await phone.requestSync();
  });

  test('the push fails with a temporary error', () => {
    expect(phone.engine.store.getState().error.isTemporary).toBe(true);
  });

  test('the next push succeeds', async () => {
    await phone.requestSync();

    expect((await phone.findSession(session)).state).toBe('synced');
  });
});
