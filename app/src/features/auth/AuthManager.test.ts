import { ApiError } from '@cricket/core/contracts/ApiError';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  authEndpoints,
  SIGN_IN_LIFETIME_MS,
} from '@cricket/core/contracts/auth';
import { DEMO_COACH, DEMO_PASSWORD, DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { z } from 'zod';
import { createAccountsBackend } from '../../../test/createAccountsBackend';
import { createMemoryAdapter, createMemorySecureStore } from '../../../test/memoryStorage';
import { openDeviceStorage } from '../../database/openDatabase';
import { createUnavailableError } from '../../services/ApiTransport';
import { AuthManager } from './AuthManager';

const SIX_WEEKS_MS = 42 * 24 * 60 * 60_000;
const CALLER_ENDPOINT = { method: 'GET', path: '/caller', response: z.string() };

let time;
let backend;
let sendRequest;
let secureStore;
let deviceStorage;
let auth;

beforeEach(async () => {
  time = 0;
  backend = createAccountsBackend({ getTime: () => time });
  backend.registerEndpoints(
    { getCallerId: CALLER_ENDPOINT },
    { getCallerId: ({ userId }) => userId },
  );
  sendRequest = jest.fn((...request) => backend.sendRequest(...request));
  secureStore = createMemorySecureStore();
  deviceStorage = openDeviceStorage(createMemoryAdapter);
  await launchApp();
  await signIn(DEMO_PLAYER);
  sendRequest.mockClear();
});

async function launchApp() {
  auth = new AuthManager({ apiTransport: { sendRequest }, secureStore });
  await auth.restoreCredentials(deviceStorage);
}

const signIn = ({ email }) => auth.signIn({ email, password: DEMO_PASSWORD });
const fetchCallerId = () => auth.sendRequest(CALLER_ENDPOINT, {});
const getSignedInUser = () => auth.store.getState().credentials?.user;
const countRequests = (endpoint) =>
  sendRequest.mock.calls.filter(([called]) => called === endpoint).length;

async function switchToCoach() {
  await auth.signOut();
  await signIn(DEMO_COACH);
}

/** Runs `interceptor` once, after the backend has handled a request to `endpoint` and before the app sees the response. */
function interceptResponse(endpoint, interceptor) {
  const interceptors = [interceptor];
  sendRequest.mockImplementation((called, ...request) =>
    backend
      .sendRequest(called, ...request)
      .finally(() => called === endpoint && interceptors.pop()?.()),
  );
}

describe('launch', () => {
  test('restores the user without the network', async () => {
    sendRequest.mockRejectedValue(createUnavailableError());

    await launchApp();

    expect(getSignedInUser()).toEqual(DEMO_PLAYER);
  });

  test('ignores credentials that outlived an uninstall', async () => {
    deviceStorage = openDeviceStorage(createMemoryAdapter);

    await launchApp();

    expect(getSignedInUser()).toBeUndefined();
  });
});

describe('with an expired access token', () => {
  beforeEach(() => {
    time += ACCESS_TOKEN_LIFETIME_MS;
  });

  test('a request succeeds', async () => {
    expect(await fetchCallerId()).toBe(DEMO_PLAYER.id);
  });

  test('concurrent requests share one refresh', async () => {
    await Promise.all([fetchCallerId(), fetchCallerId(), fetchCallerId()]);

    expect(countRequests(authEndpoints.refreshTokens)).toBe(1);
  });

  test('a refusal that arrives after the refresh starts no second one', async () => {
    interceptResponse(CALLER_ENDPOINT, fetchCallerId);

    await fetchCallerId();

    expect(countRequests(authEndpoints.refreshTokens)).toBe(1);
  });

  test('the new tokens survive a relaunch', async () => {
    await fetchCallerId();

    await launchApp();
    await fetchCallerId();

    expect(countRequests(authEndpoints.refreshTokens)).toBe(1);
  });

  test('a refresh whose response was lost succeeds six weeks later', async () => {
    interceptResponse(authEndpoints.refreshTokens, () => Promise.reject(createUnavailableError()));
    await expect(fetchCallerId()).rejects.toMatchObject({ code: 'unavailable' });

    time += SIX_WEEKS_MS;
    await launchApp();

    expect(await fetchCallerId()).toBe(DEMO_PLAYER.id);
  });

  test('a refresh that the keychain failed to store can be repeated', async () => {
    jest.spyOn(secureStore, 'writeSecret').mockRejectedValueOnce(new Error('keychain is locked'));
    await expect(fetchCallerId()).rejects.toThrow('keychain is locked');

    expect(await fetchCallerId()).toBe(DEMO_PLAYER.id);
  });

  test('a refresh in flight does not undo a sign-out', async () => {
    interceptResponse(authEndpoints.refreshTokens, () => auth.signOut());
    await expect(fetchCallerId()).rejects.toMatchObject({ code: 'unauthorized' });

    await launchApp();

    expect(getSignedInUser()).toBeUndefined();
  });

  test.each([
    ['first attempt', CALLER_ENDPOINT],
    ['refresh', authEndpoints.refreshTokens],
  ])('a request is not retried when the account changed during its %s', async (_, endpoint) => {
    interceptResponse(endpoint, switchToCoach);

    await expect(fetchCallerId()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(countRequests(CALLER_ENDPOINT)).toBe(1);
  });
});

describe('with an expired refresh token', () => {
  beforeEach(() => {
    time += SIGN_IN_LIFETIME_MS;
  });

  test('the cause of the sign-out survives a relaunch', async () => {
    await expect(fetchCallerId()).rejects.toMatchObject({ code: 'unauthorized' });

    await launchApp();

    expect(auth.store.getState()).toEqual({
      credentials: null,
      signOutCause: { type: 'tokenRefused', email: DEMO_PLAYER.email },
      userIdsToErase: [],
    });
  });

  test('a late refusal does not sign out the next account', async () => {
    interceptResponse(authEndpoints.refreshTokens, switchToCoach);

    await expect(fetchCallerId()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(getSignedInUser()).toEqual(DEMO_COACH);
  });
});

test('the request sender of one account sends nothing under the next', async () => {
  const sendPlayerRequest = auth.createRequestSender(DEMO_PLAYER.id);
  await switchToCoach();

  await expect(sendPlayerRequest(CALLER_ENDPOINT, {})).rejects.toMatchObject({
    code: 'unauthorized',
  });

  expect(countRequests(CALLER_ENDPOINT)).toBe(0);
});

test.each([
  ['unauthorized', 2],
  ['serverError', 1],
])('an operation that always fails with %s runs %i time(s)', async (code, expectedCount) => {
  const operation = jest.fn().mockRejectedValue(new ApiError(code, 'Refused.'));

  await expect(auth.runWithAccessToken(DEMO_PLAYER.id, operation)).rejects.toMatchObject({ code });

  expect(operation).toHaveBeenCalledTimes(expectedCount);
});

test('sign-out revokes the tokens', async () => {
  const { accessToken } = auth.store.getState().credentials;

  await auth.signOut();

  await expect(backend.sendRequest(CALLER_ENDPOINT, {}, accessToken)).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

test('sign-out works offline', async () => {
  sendRequest.mockRejectedValue(createUnavailableError());

  await auth.signOut();

  expect(getSignedInUser()).toBeUndefined();
});

test('the next request detects a deletion whose response was lost', async () => {
  interceptResponse(authEndpoints.deleteAccount, () => Promise.reject(createUnavailableError()));
  await expect(auth.deleteAccount(DEMO_PASSWORD)).rejects.toMatchObject({ code: 'unavailable' });

  await expect(fetchCallerId()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(auth.store.getState().userIdsToErase).toEqual([DEMO_PLAYER.id]);
});
