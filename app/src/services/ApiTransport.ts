import { ApiError } from '@cricket/core/contracts/ApiError';
import type { Endpoint, UntypedRequest } from '@cricket/core/contracts/endpoint';

/** Carries one request to the backend. */
export interface ApiTransport {
  /** Resolves with the validated response body, or rejects with an `ApiError`. */
  sendRequest(endpoint: Endpoint, request: UntypedRequest, accessToken?: string): Promise<unknown>;
}

export function createUnavailableError(retryAfterMs?: number): ApiError {
  return new ApiError(
    'unavailable',
    'Can’t reach the server. Check your connection.',
    retryAfterMs,
  );
}
