import type { FastifyInstance } from 'fastify';
import { registerAuthRoutes } from './auth/routes';
import type { Dependencies } from './dependencies';
import { registerSessionRoutes } from './sessions/routes';
import { registerSyncRoutes } from './sync/routes';

export async function registerFeatures(
  server: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  registerAuthRoutes(server, dependencies);
  registerSessionRoutes(server, dependencies);
  await registerSyncRoutes(server, dependencies);
}
