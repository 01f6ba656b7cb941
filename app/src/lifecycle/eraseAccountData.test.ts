import { DEMO_COACH, DEMO_PASSWORD, DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { createAccountsBackend } from '../../test/createAccountsBackend';
import { createMemoryAdapter, createMemorySecureStore } from '../../test/memoryStorage';
import { createMemoryVideoServices } from '../../test/video/memoryVideoServices';
import { insertUserIfMissing, usersTable } from '../database/users';
import { openDevice } from './Device';
import { eraseDeletedAccounts } from './eraseAccountData';

let services;
let device;

beforeEach(async () => {
  const adaptersByName = {};
  services = {
    apiTransport: createAccountsBackend(),
    video: createMemoryVideoServices(),
    secureStore: createMemorySecureStore(),
    createDatabaseAdapter: (options) =>
      (adaptersByName[options.dbName] ??= createMemoryAdapter(options)),
  };
  device = await openDevice(services);
  for (const user of [DEMO_PLAYER, DEMO_COACH])
    await insertUserIfMissing(device.getAccountDatabase(user.id), user);
  await device.auth.signIn({ email: DEMO_PLAYER.email, password: DEMO_PASSWORD });
});

const getStoredRows = ({ id }) => usersTable.getRows(device.getAccountDatabase(id));

test('keeps the data of an account that signed out', async () => {
  await device.auth.signOut();

  await eraseDeletedAccounts(device, services);

  expect(await getStoredRows(DEMO_PLAYER)).toHaveLength(1);
});

describe('after a deletion', () => {
  beforeEach(() => device.auth.deleteAccount(DEMO_PASSWORD));

  test('erases the data of the deleted account', async () => {
    await eraseDeletedAccounts(device, services);

    expect(await getStoredRows(DEMO_PLAYER)).toEqual([]);
  });

  test('erases the video files of the deleted account only', async () => {
    const { filesByPath } = services.video.files;
    for (const { id } of [DEMO_PLAYER, DEMO_COACH]) filesByPath.set(`videos/${id}/nets.mp4`, {});

    await eraseDeletedAccounts(device, services);

    expect([...filesByPath.keys()]).toEqual([`videos/${DEMO_COACH.id}/nets.mp4`]);
  });

  test('keeps the data of another account', async () => {
    await eraseDeletedAccounts(device, services);

    expect(await getStoredRows(DEMO_COACH)).toHaveLength(1);
  });

  test('leaves no trace of the user in the keychain', async () => {
    await eraseDeletedAccounts(device, services);

    expect(await services.secureStore.readSecret()).not.toContain(DEMO_PLAYER.id);
  });

  test('finishes an interrupted erasure after a relaunch', async () => {
    jest
      .spyOn(device.getAccountDatabase(DEMO_PLAYER.id), 'unsafeResetDatabase')
      .mockRejectedValue(new Error('interrupted'));
    await expect(eraseDeletedAccounts(device, services)).rejects.toThrow('interrupted');

    device = await openDevice(services);
    await eraseDeletedAccounts(device, services);

    expect(await getStoredRows(DEMO_PLAYER)).toEqual([]);
  });
});
