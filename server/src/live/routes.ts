import { liveEndpoints } from '@cricket/core/contracts/live';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerEndpoints } from '../http/registerEndpoints';
import { requireSession } from '../sessions/queries';
import { getMessages } from './messageQueries';
import { getLiveSessions } from './presenceQueries';
import { registerLiveSockets } from './sockets';

export async function registerLiveRoutes(
  server: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  const { database, getTime } = dependencies;

  registerEndpoints(server, dependencies, liveEndpoints, {
    listLiveSessions: async ({ userId }) => ({
      liveSessions: await getLiveSessions(database, userId, getTime()),
    }),

    async listMessages({ userId, params: { sessionId } }) {
      const { access } = await requireSession(database, userId, sessionId);
      const linkId = access.role === 'coach' ? access.linkId : null;
      return { messages: await getMessages(database, { sessionId, linkId }) };
    },
  });

  await registerLiveSockets(server, dependencies);
}
