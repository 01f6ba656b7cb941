import { MAX_PUSH_BYTE_COUNT, syncEndpoints } from '@cricket/core/contracts/sync';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerEndpoints } from '../http/registerEndpoints';
import { getStaleIds } from './getStaleIds';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { getRetainedVersion, requireBaseVersion } from './rollback';
import { writePlayerData } from './writePlayerData';

export async function registerSyncRoutes(
  server: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  const { database } = dependencies;

  // The plugin scope keeps the larger body limit from applying to other routes.
  await server.register(async (scope) => {
    scope.addHook('onRoute', (route) => {
      route.bodyLimit = MAX_PUSH_BYTE_COUNT;
    });

    registerEndpoints(scope, dependencies, syncEndpoints, {
      pushChanges: ({ userId, body: { clientId, baseVersion, changes } }) =>
        writePlayerData(database, { playerId: userId, clientId }, async (write) => {
          await requireBaseVersion(write.transaction, userId, baseVersion);
          const staleIds = await getStaleIds(write, changes, baseVersion);
          const currentChanges = changes.filter(({ id }) => !staleIds.includes(id));
          const rejections = await pushChanges(write, currentChanges);
          return { rejections, staleIds, version: write.version };
        }),

      async pullChanges({ userId, body }) {
        await requireBaseVersion(database, userId, body.baseVersion);
        return pullChanges(database, userId, body);
      },

      getRollback: async ({ userId, body }) => ({
        retainedVersion: await getRetainedVersion(database, userId, body.baseVersion),
      }),
    });
  });
}
