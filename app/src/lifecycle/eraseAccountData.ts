import type { Device } from './Device';

/** Removes everything that this phone holds for an account. The account's screens must be unmounted. */
export async function eraseAccountData(device: Device, userId: string): Promise<void> {
  const database = device.getAccountDatabase(userId);
  await database.write(() => database.unsafeResetDatabase());
}
