import { randomUUID } from 'node:crypto';
import { sessionEndpoints } from '@cricket/core/contracts/session';
import { INITIAL_PULL_CURSOR, syncEndpoints } from '@cricket/core/contracts/sync';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import { MAX_BATCH_ROW_COUNT } from '@cricket/core/limits';
import { createSessionWithShots } from '@cricket/core/test/factories';

/** Returns the credentials of a new player, with shorthands for the player's data requests. */
export async function signUpPlayer(backend) {
  const credentials = await backend.signUpUser();
  const api = backend.createApi({ ...syncEndpoints, ...sessionEndpoints }, credentials);
  const player = {
    ...credentials,
    clientId: randomUUID(),

    createSession: (plan) => createSessionWithShots({ playerId: credentials.user.id, ...plan }),

    /** By default, `baseVersion` is that of a client that has received every version. */
    async sendPush(changes, baseVersion) {
      baseVersion ??= (await player.sendPush([], 0)).version;
      return api.pushChanges({ body: { clientId: player.clientId, baseVersion, changes } });
    },

    /** Returns the rejections. */
    pushChanges: async (changes) => (await player.sendPush(changes)).rejections,

    /** Pushes a new session, and returns `{ session, shots, changes }`. */
    async pushSession(plan) {
      const simulated = player.createSession(plan);
      const changes = toRowChanges(simulated);
      await player.pushChanges(changes);
      return { ...simulated, changes };
    },

    pushDeletion: (tableName, id) => player.pushChanges([{ tableName, id, row: null }]),

    /** Pulls as another phone, unless `request` has the player's `clientId`. */
    pullChanges: (request) =>
      api.pullChanges({
        body: {
          clientId: randomUUID(),
          cursor: INITIAL_PULL_CURSOR,
          maxRowCount: MAX_BATCH_ROW_COUNT,
          ...request,
        },
      }),

    getSession: (sessionId) => api.getSession({ params: { sessionId } }),
  };
  return player;
}
