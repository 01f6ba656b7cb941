import type { Endpoint, UntypedRequest } from './endpoint';

/** Returns the endpoint's path with `params` filled in and `query` appended. */
export function formatRequestPath({ path }: Endpoint, { params, query }: UntypedRequest): string {
  const filledPath = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name]),
  );
  const queryPairs = Object.entries((query ?? {}) as Record<string, string | undefined>).flatMap(
    ([name, value]) => (value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`]),
  );
  return queryPairs.length > 0 ? `${filledPath}?${queryPairs.join('&')}` : filledPath;
}
