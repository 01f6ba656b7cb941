import { CHUNK_TIMEOUT_MS, createTusTransport } from './tusTransport';

const RANGE = { localPath: 'recording.mp4', start: 100, end: 200 };

function sendChunk(sendFileRange, signal = new AbortController().signal) {
  const transport = createTusTransport('https://example.com/api', sendFileRange);
  return transport.sendChunk({ uploadId: 'id', range: RANGE, signal }, 'token');
}

function respondWith(status, headers = {}) {
  return async () => ({ status, headers: new Headers(headers) });
}

function waitForAbort({ signal }) {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns the server’s offset when only part of a chunk was stored', async () => {
  expect(await sendChunk(respondWith(204, { 'upload-offset': '150' }))).toBe(150);
});

test.each([
  ['the page of a captive portal', respondWith(200)],
  ['an offset that has not advanced', respondWith(204, { 'upload-offset': '100' })],
  ['no response', async () => null],
])('rejects with a temporary error for %s', async (_, sendFileRange) => {
  await expect(sendChunk(sendFileRange)).rejects.toMatchObject({ isTemporary: true });
});

test('aborts a request that stalls', async () => {
  const result = sendChunk(waitForAbort);

  jest.advanceTimersByTime(CHUNK_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'unavailable' });
});

test('aborts the request with the caller’s signal', async () => {
  const controller = new AbortController();
  const result = sendChunk(waitForAbort, controller.signal);

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'unavailable' });
});
