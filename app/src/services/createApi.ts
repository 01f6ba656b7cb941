import type {
  ApiOf,
  Endpoint,
  EndpointMap,
  UntypedRequest,
} from '@cricket/core/contracts/endpoint';

export type SendRequest = (endpoint: Endpoint, request: UntypedRequest) => Promise<unknown>;

/** Returns a client with one typed method for each of `endpoints`. */
export function createApi<Endpoints extends EndpointMap>(
  endpoints: Endpoints,
  sendRequest: SendRequest,
): ApiOf<Endpoints> {
  const methods = Object.entries(endpoints).map(([name, endpoint]) => [
    name,
    (request: UntypedRequest = {}) => sendRequest(endpoint, request),
  ]);
  return Object.fromEntries(methods) as ApiOf<Endpoints>;
}
