/** Returns why a release build cannot use `serverUrl`, or null if it can. */
export function findServerUrlError(serverUrl: string): string | null {
  if (!URL.canParse(serverUrl)) return 'is not a URL';
  const { protocol, hostname, origin, pathname } = new URL(serverUrl);
  if (protocol !== 'https:') return 'must use https, because release builds block cleartext HTTP';
  if (hostname.endsWith('.example')) return 'is a placeholder: set it to the address of the server';

  // The app appends request paths to the string as it is.
  const expectedUrl = origin + pathname.replace(/\/+$/, '');
  return serverUrl === expectedUrl ? null : `must be written as "${expectedUrl}"`;
}
