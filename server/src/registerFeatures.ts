import type { FastifyInstance } from 'fastify';
import { registerAuthRoutes } from './auth/routes';
import type { Dependencies } from './dependencies';

export async function registerFeatures(
  server: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  registerAuthRoutes(server, dependencies);
}
