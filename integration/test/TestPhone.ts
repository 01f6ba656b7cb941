import { randomUUID } from 'node:crypto';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { EMPTY_SUMMARY } from '@cricket/core/sessions/summarizeSession';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { createFakeNetwork } from '../../app/dev/fakeNetwork';
import { openDeviceStorage } from '../../app/src/database/openDatabase';
import { sessionsTable } from '../../app/src/database/sessionTables';
import { endSession, insertSession } from '../../app/src/database/sessionWrites';
import { insertShot } from '../../app/src/database/shotWrites';
import { insertUserIfMissing } from '../../app/src/database/users';
import { AuthManager } from '../../app/src/features/auth/AuthManager';
import { createDataApi } from '../../app/src/services/DataApi';
import { SyncEngine } from '../../app/src/sync/SyncEngine';
import {
  createMemoryAdapter,
  createMemorySecureStore,
  createTestDatabase,
} from '../../app/test/memoryStorage';
import { TEST_PASSWORD } from '../../server/test/testServer';

logger.silence();

export function sortById(rows) {
  return [...rows].sort((a, b) => a.id.localeCompare(b.id));
}

/** Syncs one phone after the other. */
export async function syncPhones(...phones) {
  for (const phone of phones) await phone.requestSync();
}

/** The app without its screens: database, sign-in and sync. It syncs only on request until `engine.startSync()`. */
export class TestPhone {
  database = createTestDatabase();
  deviceStorage = openDeviceStorage(createMemoryAdapter);
  secureStore = createMemorySecureStore();
  network = createFakeNetwork();

  constructor(transport) {
    /** A test can replace the implementation to fail or delay a request. */
    this.sendRequest = jest.fn((...request) => transport.sendRequest(...request));
  }

  async signIn(user) {
    this.user = user;
    await this.restartApp();
    await this.auth.signIn({ email: user.email, password: TEST_PASSWORD });
    await insertUserIfMissing(this.database, user);
    this.sendRequest.mockClear();
    return this;
  }

  /** Keeps only what is in storage. */
  async restartApp() {
    this.engine?.stopSync();
    this.auth = new AuthManager({ apiTransport: this, secureStore: this.secureStore });
    await this.auth.restoreCredentials(this.deviceStorage);
    const dataApi = createDataApi(this.auth.createRequestSender(this.user.id));
    this.engine = new SyncEngine(this.database, dataApi, this.network);
  }

  requestSync() {
    return this.engine.requestSync();
  }

  /** Stores a live session. Returns `{ session, shots }` as they are once it is played to its end. */
  async startSession(plan) {
    const simulated = createSessionWithShots({ playerId: this.user.id, ...plan });
    await insertSession(this.database, {
      ...simulated.session,
      state: 'live',
      endedAt: null,
      summary: EMPTY_SUMMARY,
    });
    return simulated;
  }

  async recordSession(plan) {
    const { session, shots } = await this.startSession(plan);
    for (const shot of shots) await insertShot(this.database, shot);
    await endSession(this.database, session.id, session.endedAt);
    return { session, shots };
  }

  /** Repeats one shot under new ids, which is much faster than simulating each swing. */
  async recordLongSession({ shotCount, ...plan }) {
    const { session, shots } = await this.recordSession({ ...plan, shotCount: 1 });
    const [{ shot, motion }] = shots;
    for (let index = 1; index < shotCount; index++)
      await insertShot(this.database, { shot: { ...shot, id: randomUUID() }, motion });
    return session;
  }

  findSession({ id }) {
    return sessionsTable.findRow(this.database, id);
  }

  async getRows(table) {
    return sortById(await table.getRows(this.database));
  }

  getRequestBodies(endpoint) {
    return this.sendRequest.mock.calls
      .filter(([called]) => called === endpoint)
      .map(([, { body }]) => body);
  }
}
