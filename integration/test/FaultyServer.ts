import { ApiError } from '@cricket/core/contracts/ApiError';
import { ACCESS_TOKEN_LIFETIME_MS, authEndpoints } from '@cricket/core/contracts/auth';
import { Client } from 'pg';
import { createHttpTransport } from '../../app/src/adapters/httpTransport';
import { createUnavailableError } from '../../app/src/services/ApiTransport';
import { createTemporaryDatabase } from '../../server/dev/devDatabase';
import { startDevServer } from '../../server/dev/startDevServer';
import { backUpDatabase } from './backUpDatabase';
import { createSignUpBody } from './createSignUpBody';
import { TestPhone } from './TestPhone';

export const FAULTS = [
  'droppedRequest',
  'lostResponse',
  'serverError',
  'expiredToken',
  'serverRestart',
  'lostConnections',
];

/** Has no `expiredToken`, because a restore signs out a phone that has refreshed its tokens since. */
export const ROLLBACK_FAULTS = [
  'backup',
  'lostResponse',
  'serverError',
  'restoredBackup',
  'droppedRequest',
];

/** The real server behind a transport that injects the fault that `selectFault` returns. */
export class FaultyServer {
  time = Date.UTC(2027, 0, 8);
  selectFault = () => null;
  phones = [];

  async startServer() {
    this.temporaryDatabase ??= await createTemporaryDatabase();
    const { databaseUrl } = this.temporaryDatabase;
    this.devServer = await startDevServer({
      databaseUrl,
      logger: { level: 'silent' },
      getTime: () => this.time,
    });
    this.database = this.devServer.dependencies.database;
  }

  /** Keeps their timers from sending requests during a later test. */
  stopPhones() {
    for (const phone of this.phones.splice(0)) phone.engine.stopSync();
  }

  async destroyServer() {
    this.stopPhones();
    await this.devServer.stopServer();
    await this.temporaryDatabase.dropDatabase();
  }

  /** Returns the credentials of a new account. */
  signUpUser(fields) {
    return this.sendRequest(authEndpoints.signUp, { body: createSignUpBody(fields) });
  }

  signInPhone(user) {
    const phone = new TestPhone(this);
    this.phones.push(phone);
    return phone.signIn(user);
  }

  async sendRequest(...request) {
    const fault = this.selectFault();
    if (fault === 'droppedRequest') throw createUnavailableError();
    if (fault === 'serverError') throw new ApiError('serverError', 'Something went wrong.');
    if (fault === 'expiredToken') this.time += ACCESS_TOKEN_LIFETIME_MS + 1;
    if (fault === 'backup') this.restoreBackup = await backUpDatabase(this.database);
    if (fault === 'restoredBackup') await this.restoreBackup();
    if (fault === 'serverRestart') {
      await this.devServer.stopServer();
      await this.startServer();
    }
    const sendToServer = () =>
      createHttpTransport(this.devServer.serverUrl).sendRequest(...request);
    if (fault === 'lostConnections') return this.terminateConnectionsDuring(sendToServer);
    const response = await sendToServer();
    if (fault === 'lostResponse') throw createUnavailableError();
    return response;
  }

  /** A table lock stops a sync request at its first use of the change log, so a push fails inside its transaction. */
  async terminateConnectionsDuring(sendToServer) {
    const client = new Client({ connectionString: this.temporaryDatabase.databaseUrl });
    await client.connect();
    await client.query('BEGIN; LOCK change_log');
    let isSettled = false;
    const response = sendToServer();
    void Promise.allSettled([response]).then(() => (isSettled = true));
    while (!isSettled) {
      const { rowCount } = await client.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
      );
      if (rowCount > 0) break;
    }
    await client.query(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`,
    );
    await client.end();
    return response;
  }
}
