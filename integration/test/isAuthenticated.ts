import { randomUUID } from 'node:crypto';
import { sessionEndpoints } from '@cricket/core/contracts/session';

/** Requests a session that does not exist: only a valid access token gets as far as `notFound`. */
export async function isAuthenticated(backend, caller) {
  const api = backend.createApi(sessionEndpoints, caller);
  const { code } = await api
    .getSession({ params: { sessionId: randomUUID() } })
    .catch((error) => error);
  expect(['notFound', 'unauthorized']).toContain(code);
  return code === 'notFound';
}
