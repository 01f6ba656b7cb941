import { ApiError } from '@cricket/core/contracts/ApiError';
import type {
  Endpoint,
  EndpointMap,
  HandlersOf,
  UntypedRequest,
} from '@cricket/core/contracts/endpoint';
import { z } from 'zod';
import type { ApiTransport } from '../../src/services/ApiTransport';

/** Dispatches requests to in-memory handlers, with the server's authentication and validation. */
export class FakeBackend implements ApiTransport {
  private readonly handlers = new Map<Endpoint, (request: object) => unknown>();

  constructor(private readonly authenticateUser: (accessToken: string) => string) {}

  registerEndpoints<Endpoints extends EndpointMap>(
    endpoints: Endpoints,
    handlers: HandlersOf<Endpoints>,
  ): void {
    for (const [name, endpoint] of Object.entries(endpoints)) {
      this.handlers.set(endpoint, handlers[name] as (request: object) => unknown);
    }
  }

  async sendRequest(
    endpoint: Endpoint,
    request: UntypedRequest,
    accessToken = '',
  ): Promise<unknown> {
    const handleRequest = this.handlers.get(endpoint);
    if (!handleRequest) throw new Error(`no fake handler for ${endpoint.method} ${endpoint.path}`);
    const response = await handleRequest({
      userId: endpoint.isPublic ? undefined : this.authenticateUser(accessToken),
      params: parseRequestPart(endpoint.params, request.params),
      query: parseRequestPart(endpoint.query, request.query),
      body: parseRequestPart(endpoint.body, request.body),
    });
    return endpoint.response.parse(response);
  }
}

function parseRequestPart(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  if (result?.error) throw new ApiError('invalidRequest', z.prettifyError(result.error));
  return result?.data;
}
