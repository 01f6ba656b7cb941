import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import { handleError, handleUnknownRoute } from './http/handleError';
import { registerHealthRoute } from './http/health';
import { LOG_SERIALIZERS } from './http/logSerializers';
import { registerOpenApi } from './http/openApi';
import { registerFeatures } from './registerFeatures';
import { scheduleMaintenance } from './scheduleMaintenance';

export async function createServer(dependencies: Dependencies): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { ...dependencies.logger, serializers: LOG_SERIALIZERS },
    trustProxy: dependencies.trustedProxies,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.decorateRequest('userId');
  await server.register(helmet);
  await registerOpenApi(server);
  registerHealthRoute(server, dependencies);
  await registerFeatures(server, dependencies);
  scheduleMaintenance(server, dependencies);
  return server;
}
