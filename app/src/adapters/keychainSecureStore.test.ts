import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychainSecureStore } from './keychainSecureStore';

jest.mock('react-native-keychain', () => {
  const itemsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    ERROR_CODE: { AUTH_INVALIDATED: 'E_AUTH_INVALIDATED', INTERNAL_ERROR: 'E_INTERNAL_ERROR' },
    getGenericPassword: jest.fn(async ({ service }) => itemsByService.get(service) ?? false),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      itemsByService.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) => itemsByService.delete(service),
  };
});

beforeEach(() => keychainSecureStore.writeSecret('secret'));

test('reads the stored secret', async () => {
  expect(await keychainSecureStore.readSecret()).toBe('secret');
});

test('reads null after a deletion', async () => {
  await keychainSecureStore.deleteSecret();

  expect(await keychainSecureStore.readSecret()).toBeNull();
});

test('keeps the secret readable while the phone is locked', () => {
  const [, , options] = setGenericPassword.mock.lastCall;

  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('reads null from an item that cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValueOnce({ code: 'E_INTERNAL_ERROR' });

  expect(await keychainSecureStore.readSecret()).toBeNull();
});

test('reports a failure that a retry can fix', async () => {
  getGenericPassword.mockRejectedValueOnce({ code: 'E_STORAGE_ACCESS_ERROR' });

  await expect(keychainSecureStore.readSecret()).rejects.toEqual({
    code: 'E_STORAGE_ACCESS_ERROR',
  });
});
