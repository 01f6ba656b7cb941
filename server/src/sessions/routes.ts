import { createNotFoundError } from '@cricket/core/access/access';
import { sessionEndpoints } from '@cricket/core/contracts/session';
import { createSessionPage } from '@cricket/core/sessions/createSessionPage';
import type { FastifyInstance } from 'fastify';
import { requireAccess } from '../access/requireAccess';
import type { Dependencies } from '../dependencies';
import { registerEndpoints } from '../http/registerEndpoints';
import { getSessionsAfterCursor, getShots, getShotsWithMotions, requireSession } from './queries';

export function registerSessionRoutes(server: FastifyInstance, dependencies: Dependencies): void {
  const { database } = dependencies;

  registerEndpoints(server, dependencies, sessionEndpoints, {
    async listSessions({ userId, params: { playerId }, query: { cursor } }) {
      const access = await requireAccess(database, userId, playerId);
      return createSessionPage(await getSessionsAfterCursor(database, playerId, cursor), access);
    },

    async getSession({ userId, params: { sessionId } }) {
      const { session } = await requireSession(database, userId, sessionId);
      return { session, shots: await getShots(database, sessionId) };
    },

    async getShotMotion({ userId, params: { shotId } }) {
      const [stored] = await getShotsWithMotions(database, [shotId]);
      if (!stored) throw createNotFoundError();
      await requireSession(database, userId, stored.shot.sessionId);
      return stored.motion;
    },
  });
}
