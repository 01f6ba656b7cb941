import { ApiError, errorResponseSchema } from '@cricket/core/contracts/ApiError';
import { formatRequestPath } from '@cricket/core/contracts/formatRequestPath';
import { createUnavailableError, type ApiTransport } from '../services/ApiTransport';

const REQUEST_TIMEOUT_MS = 20_000;

export function createHttpTransport(
  serverUrl: string,
  timeoutMs = REQUEST_TIMEOUT_MS,
): ApiTransport {
  return {
    async sendRequest(endpoint, request, accessToken) {
      const headers: Record<string, string> = {};
      if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
      if (request.body) headers['Content-Type'] = 'application/json';

      // React Native's URL class is partial, so the address is built as a string.
      const url = serverUrl + formatRequestPath(endpoint, request);
      const { response, body } = await fetchJson(
        url,
        { method: endpoint.method, headers, body: JSON.stringify(request.body) },
        timeoutMs,
      );
      if (response.ok && body !== undefined) return endpoint.response.parse(body);

      // A proxy or a captive portal answers in a format of its own.
      const { data } = errorResponseSchema.safeParse(body);
      const retryAfterMs = parseRetryAfter(response.headers.get('Retry-After'));
      throw data
        ? new ApiError(data.code, data.message, retryAfterMs)
        : createUnavailableError(retryAfterMs);
    },
  };
}

/** Returns milliseconds. `header` holds a number of seconds or an HTTP date. */
function parseRetryAfter(header: string | null): number | undefined {
  if (!header) return undefined;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs >= 0 ? delayMs : undefined;
}

/** `body` is undefined when the response does not hold complete JSON. */
async function fetchJson(
  url: string,
  options: RequestInit,
  timeoutMs: number,
): Promise<{ response: Response; body: unknown }> {
  // Android requests have no default timeout, and React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    return { response, body: await response.json().catch(() => undefined) };
  } catch {
    throw createUnavailableError();
  } finally {
    clearTimeout(timeout);
  }
}
