import type { Device } from './Device';

/** Removes everything that this phone holds for an account, files included. Every step must be safe to repeat. */
async function eraseAccountData(device: Device, userId: string): Promise<void> {
  const database = device.getAccountDatabase(userId);
  await database.write(() => database.unsafeResetDatabase());
}

/**
 * An account stays in `userIdsToErase` until its data is gone, so the next call finishes an
 * interrupted erasure. The screens of those accounts must be unmounted.
 */
export async function eraseDeletedAccounts(device: Device): Promise<void> {
  for (const userId of device.auth.store.getState().userIdsToErase) {
    await eraseAccountData(device, userId);
    await device.auth.confirmErasure(userId);
  }
}
