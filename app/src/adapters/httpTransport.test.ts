/** @jest-environment node */
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { z } from 'zod';
import { createHttpTransport } from './httpTransport';

const SERVER_URL = 'https://cricket.test/api';
const ENDPOINT = {
  method: 'POST',
  path: '/items/:itemId',
  response: z.object({ value: z.unknown() }),
};
const REQUEST = { params: { itemId: 'a/b' }, query: { name: 'c&d' }, body: { runs: 4 } };

const server = setupServer();
beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

function sendRequest(resolver, { accessToken, timeoutMs } = {}) {
  server.resetHandlers(http.post(`${SERVER_URL}/*`, resolver));
  return createHttpTransport(SERVER_URL, timeoutMs).sendRequest(ENDPOINT, REQUEST, accessToken);
}

/** Returns what `readValue` finds in the request that the server receives. */
async function inspectRequest(readValue, options) {
  const { value } = await sendRequest(
    async ({ request }) => HttpResponse.json({ value: await readValue(request) }),
    options,
  );
  return value;
}

test('encodes parameters in the URL', async () => {
  expect(await inspectRequest(({ url }) => url)).toBe(`${SERVER_URL}/items/a%2Fb?name=c%26d`);
});

test('sends the body as JSON', async () => {
  expect(await inspectRequest((request) => request.json())).toEqual({ runs: 4 });
});

test.each([
  ['abc', 'Bearer abc'],
  [undefined, null],
])(
  'sends the access token %s as the Authorization header %s',
  async (accessToken, expectedHeader) => {
    expect(
      await inspectRequest(({ headers }) => headers.get('Authorization'), { accessToken }),
    ).toBe(expectedHeader);
  },
);

test('rejects with the error that the server sent', async () => {
  const error = { code: 'forbidden', message: 'That isn’t your password.' };

  await expect(sendRequest(() => HttpResponse.json(error, { status: 403 }))).rejects.toMatchObject(
    error,
  );
});

test.each([
  ['120', 120_000],
  ['Thu, 01 Jan 2026 00:00:30 GMT', 30_000],
  ['Wed, 31 Dec 2025 23:00:00 GMT', undefined],
  ['soon', undefined],
])('reads Retry-After "%s" as %s ms', async (header, retryAfterMs) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2026, 0, 1));
  const response = HttpResponse.json(
    { code: 'rateLimited', message: 'Too many attempts.' },
    { status: 429, headers: { 'Retry-After': header } },
  );

  await expect(sendRequest(() => response)).rejects.toMatchObject({
    code: 'rateLimited',
    retryAfterMs,
  });
});

test('reads Retry-After from the error page of a proxy', async () => {
  const response = HttpResponse.html('<h1>Maintenance</h1>', {
    status: 503,
    headers: { 'Retry-After': '60' },
  });

  await expect(sendRequest(() => response)).rejects.toMatchObject({ retryAfterMs: 60_000 });
});

test.each([
  ['a network failure', () => HttpResponse.error()],
  ['the page of a captive portal', () => HttpResponse.html('<h1>Club Wi-Fi</h1>')],
  ['a 401 from a proxy', () => HttpResponse.json({ error: 'login' }, { status: 401 })],
])('treats %s as unavailable', async (_, resolver) => {
  await expect(sendRequest(resolver)).rejects.toMatchObject({ code: 'unavailable' });
});

test('times out when no response arrives', async () => {
  await expect(
    sendRequest(() => new Promise(() => undefined), { timeoutMs: 10 }),
  ).rejects.toMatchObject({ code: 'unavailable' });
});
