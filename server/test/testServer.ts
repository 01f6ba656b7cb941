import { randomUUID } from 'node:crypto';
import { authEndpoints } from '@cricket/core/contracts/auth';
import { formatRequestPath } from '@cricket/core/contracts/formatRequestPath';
import { startTemporaryServer } from '../dev/startDevServer';

export const TEST_PASSWORD = 'correct horse';

/** Runs one server for the calling test file. The result gains the `DevServer` fields in `beforeAll`. */
export function setUpTestServer(overrides = {}) {
  const testServer = {
    /** Returns `{ status, body, headers }`. `caller` is a result of `signUpUser`, or null when signed out. */
    async callEndpoint(caller, endpoint, request = {}) {
      const response = await testServer.server.inject({
        method: endpoint.method,
        url: formatRequestPath(endpoint, request),
        body: request.body,
        headers: caller ? { authorization: `Bearer ${caller.accessToken}` } : {},
      });
      return { status: response.statusCode, body: response.json(), headers: response.headers };
    },

    /** Returns the credentials of a new account. */
    async signUpUser(fields = {}) {
      const body = {
        email: `${randomUUID()}@example.com`,
        password: TEST_PASSWORD,
        displayName: 'Arjun Rao',
        role: 'player',
        battingHand: 'right',
        ...fields,
      };
      return (await testServer.callEndpoint(null, authEndpoints.signUp, { body })).body;
    },
  };
  beforeAll(async () => Object.assign(testServer, await startTemporaryServer(overrides)));
  afterAll(() => testServer.stopServer());
  return testServer;
}
