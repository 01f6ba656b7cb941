import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import { handleError } from './http/handleError';
import { registerFeatures } from './registerFeatures';

export async function createServer(dependencies: Dependencies): Promise<FastifyInstance> {
  const server = Fastify({ logger: dependencies.logger });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.decorateRequest('userId');
  await server.register(helmet);
  await registerFeatures(server, dependencies);
  return server;
}
