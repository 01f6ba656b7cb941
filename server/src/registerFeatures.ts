import type { FastifyInstance } from 'fastify';
import { registerAuthRoutes } from './auth/routes';
import { registerCoachingRoutes } from './coaching/routes';
import type { Dependencies } from './dependencies';
import { registerGoalRoutes } from './goals/routes';
import { registerLiveRoutes } from './live/routes';
import { registerMediaRoutes } from './media/routes';
import { registerReportRoutes } from './reports/routes';
import { registerScheduleRoutes } from './schedule/routes';
import { registerSessionRoutes } from './sessions/routes';
import { registerSyncRoutes } from './sync/routes';

export async function registerFeatures(
  server: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  // First, because the WebSocket plugin closes an upgrade request only on the routes added after it.
  await registerLiveRoutes(server, dependencies);
  registerAuthRoutes(server, dependencies);
  registerSessionRoutes(server, dependencies);
  registerCoachingRoutes(server, dependencies);
  registerGoalRoutes(server, dependencies);
  registerScheduleRoutes(server, dependencies);
  registerReportRoutes(server, dependencies);
  await registerSyncRoutes(server, dependencies);
  await registerMediaRoutes(server, dependencies);
}
