import { ApiError } from '@cricket/core/contracts/ApiError';
import type { EndpointMap } from '@cricket/core/contracts/endpoint';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { registerEndpoints } from './registerEndpoints';

const healthEndpoints = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that this process can query the database',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }),
  },
} satisfies EndpointMap;

export function registerHealthRoute(server: FastifyInstance, dependencies: Dependencies): void {
  registerEndpoints(server, dependencies, healthEndpoints, {
    async checkHealth() {
      try {
        await dependencies.database.execute('SELECT 1');
        return { status: 'ok' as const };
      } catch (error) {
        server.log.error(error, 'health check failed');
        throw new ApiError('unavailable', 'The database is unreachable.');
      }
    },
  });
}
