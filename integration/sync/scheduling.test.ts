import { ApiError } from '@cricket/core/contracts/ApiError';
import { outboxTable } from '../../app/src/database/syncTables';
import { updateProfile } from '../../app/src/database/users';
import { createUnavailableError } from '../../app/src/services/ApiTransport';
import { getBackoffDelayMs } from '../../app/src/sync/backoff';
import { POLL_INTERVAL_MS } from '../../app/src/sync/SyncEngine';
import { setUpPhones } from '../test/setUpPhones';

/** Long enough for WatermelonDB's zero-delay timers, and shorter than any backoff. */
const SETTLE_MS = 100;

let backend;
let phone;
let otherPhone;
setUpPhones((created) => ({ backend, phone, otherPhone } = created));
afterEach(() => jest.useRealTimers());

async function startSync() {
  jest.useFakeTimers();
  phone.engine.startSync();
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
}

async function editProfile() {
  await Promise.all([
    updateProfile(phone.database, { speedUnit: 'mph' }),
    jest.advanceTimersByTimeAsync(SETTLE_MS),
  ]);
}

test('pushes a local change at once', async () => {
  await startSync();

  await editProfile();

  expect(await phone.getRows(outboxTable)).toEqual([]);
});

test('sends no request while offline', async () => {
  phone.network.setState({ isOnline: false });
  await startSync();

  await editProfile();

  expect(phone.sendRequest).not.toHaveBeenCalled();
});

test('pushes on reconnect', async () => {
  phone.network.setState({ isOnline: false });
  await startSync();
  await editProfile();

  phone.network.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect(await phone.getRows(outboxTable)).toEqual([]);
});

test('polls once in each interval', async () => {
  await startSync();

  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(phone.sendRequest).toHaveBeenCalledTimes(3);
});

test('retries after a failure', async () => {
  phone.sendRequest.mockRejectedValueOnce(createUnavailableError());
  await startSync();

  await jest.advanceTimersByTimeAsync(getBackoffDelayMs(1, 1));

  expect(phone.sendRequest).toHaveBeenCalledTimes(2);
});

test('a local change does not end a backoff', async () => {
  phone.sendRequest.mockRejectedValueOnce(createUnavailableError());
  await startSync();

  await editProfile();

  expect(phone.sendRequest).toHaveBeenCalledTimes(1);
});

test.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [4, 0.5, 12_000],
  [5000, 1, 300_000],
])('after %i failures, jitter %d gives a delay of %i ms', (failureCount, jitter, expectedMs) => {
  expect(getBackoffDelayMs(failureCount, jitter)).toBe(expectedMs);
});

describe('after a Retry-After of 30 s', () => {
  beforeEach(async () => {
    phone.sendRequest.mockRejectedValueOnce(
      new ApiError('rateLimited', 'Too many requests.', 30_000),
    );
    await startSync();
  });

  test('even a requested sync waits', async () => {
    void phone.requestSync();
    await jest.advanceTimersByTimeAsync(29_000);

    expect(phone.sendRequest).toHaveBeenCalledTimes(1);
  });

  test('retries when the period has passed', async () => {
    await jest.advanceTimersByTimeAsync(32_000);

    expect(phone.sendRequest).toHaveBeenCalledTimes(2);
  });
});

test('discards a page that arrives after stopSync', async () => {
  const { session } = await otherPhone.recordSession();
  await otherPhone.requestSync();
  phone.sendRequest.mockImplementationOnce((...request) => {
    phone.engine.stopSync();
    return backend.sendRequest(...request);
  });

  await phone.requestSync();

  expect(await phone.findSession(session)).toBeNull();
});
