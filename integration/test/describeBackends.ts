import { authEndpoints } from '@cricket/core/contracts/auth';
import { WebSocket } from 'ws';
import { createFakes } from '../../app/dev/backend/createFakeBackend';
import { createFetchRangeSender } from '../../app/dev/createFetchRangeSender';
import { createHttpTransport } from '../../app/src/adapters/httpTransport';
import { createTusTransport } from '../../app/src/adapters/tusTransport';
import { createWebSocketLiveChannel } from '../../app/src/adapters/webSocketLiveChannel';
import { createApi } from '../../app/src/services/createApi';
import { startTemporaryServer } from '../../server/dev/startDevServer';
import { coachLinks } from '../../server/src/access/tables';
import { createCoachLink } from '../../server/test/coachLinks';
import { createSignUpBody } from './createSignUpBody';

const START_TIME = Date.UTC(2027, 0, 8, 12);

async function startRealServer(overrides) {
  // Node 20 has no global WebSocket.
  globalThis.WebSocket = WebSocket;
  const { serverUrl, dependencies, stopServer } = await startTemporaryServer(overrides);
  return {
    transport: createHttpTransport(serverUrl),
    liveChannel: createWebSocketLiveChannel(serverUrl),
    createMediaTransport: (readFile) =>
      createTusTransport(serverUrl, createFetchRangeSender(readFile)),
    insertCoachLink: (link) => dependencies.database.insert(coachLinks).values(link),
    stopBackend: stopServer,
  };
}

async function startFakeBackend(overrides) {
  const { backend, liveChannel, access, media } = createFakes(overrides);
  return {
    transport: backend,
    liveChannel,
    createMediaTransport: (readFile) => media.createTransport(readFile),
    insertCoachLink: (link) => access.coachLinks.push(link),
    stopBackend: () => undefined,
  };
}

function createTestBackend() {
  let time = START_TIME;
  const backend = {
    sentMails: [],
    getTime: () => time,
    advanceTime: (durationMs) => (time += durationMs),

    /** Returns the client of `endpoints` for a result of `signUpUser`, or a signed-out one. */
    createApi: (endpoints, caller) =>
      createApi(endpoints, (endpoint, request) =>
        backend.transport.sendRequest(endpoint, request, caller?.accessToken),
      ),

    /** Returns the credentials of a new account. */
    signUpUser: (fields) =>
      backend.createApi(authEndpoints).signUp({ body: createSignUpBody(fields) }),

    /** Returns the credentials of a new coach who has a link in `state` to `player`. */
    async linkCoach(player, state = 'active') {
      const coach = await backend.signUpUser({ role: 'coach' });
      await backend.insertCoachLink(createCoachLink({ coach, player, state, createdAt: time }));
      return coach;
    },
  };
  return backend;
}

/** Runs the tests that `defineTests(backend)` declares against the real server and against the fake. */
export function describeBackends(defineTests) {
  describe.each([
    ['real server', startRealServer],
    ['fake backend', startFakeBackend],
  ])('%s', (_, startBackend) => {
    const backend = createTestBackend();
    const sendMail = async (mail) => void backend.sentMails.push(mail);
    beforeAll(async () =>
      Object.assign(backend, await startBackend({ getTime: backend.getTime, sendMail })),
    );
    afterAll(() => backend.stopBackend());
    defineTests(backend);
  });
}
