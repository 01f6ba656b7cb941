import { errorResponseSchema } from '@cricket/core/contracts/ApiError';
import type { EndpointMap, HandlersOf } from '@cricket/core/contracts/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticateUser } from '../auth/tokens';
import type { Dependencies } from '../dependencies';

declare module 'fastify' {
  interface FastifyRequest {
    /** Undefined on a public route. */
    userId?: string;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

/** Adds one route for each endpoint, with its authentication and validation. */
export function registerEndpoints<Endpoints extends EndpointMap>(
  server: FastifyInstance,
  dependencies: Dependencies,
  endpoints: Endpoints,
  handlers: HandlersOf<Endpoints, { ipAddress: string }>,
): void {
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const { method, path, summary, isPublic, params, query, body, response } = endpoint;
    const handleRequest = handlers[name] as (request: object) => unknown;
    server.route({
      method,
      url: path,
      schema: {
        operationId: name,
        summary,
        // Fastify warns about a request part whose schema is undefined.
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(isPublic && { security: [] }),
        response: { 200: response, default: errorResponseSchema },
      },
      // Runs before the body is read, so a signed-out caller cannot make the server parse one.
      onRequest: async (request) => {
        if (!isPublic)
          request.userId = await authenticateUser(dependencies, getBearerToken(request));
      },
      handler: async ({ params, query, body, userId, ip }) =>
        handleRequest({ params, query, body, userId, ipAddress: ip }),
    });
  }
}
