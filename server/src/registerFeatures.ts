import type { FastifyInstance } from 'fastify';
import { registerAuthRoutes } from './auth/routes';
import { registerCoachingRoutes } from './coaching/routes';
import type { Dependencies } from './dependencies';
import { registerSessionRoutes } from './sessions/routes';
import { registerSyncRoutes } from './sync/routes';

export async function registerFeatures(
  server: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  registerAuthRoutes(server, dependencies);
  registerSessionRoutes(server, dependencies);
  registerCoachingRoutes(server, dependencies);
  await registerSyncRoutes(server, dependencies);
}
