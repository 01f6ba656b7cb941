import { eraseAccountVideos } from '../features/videos/storage/VideoStorage';
import type { Services } from '../services/Services';
import type { Device } from './Device';

/** Removes everything that this phone holds for an account. Every step must be safe to repeat. */
async function eraseAccountData(device: Device, services: Services, userId: string): Promise<void> {
  await eraseAccountVideos(services.video.files, userId);
  const database = device.getAccountDatabase(userId);
  await database.write(() => database.unsafeResetDatabase());
}

/**
 * An account stays in `userIdsToErase` until its data is gone, so the next call finishes an
 * interrupted erasure. The screens of those accounts must be unmounted.
 */
export async function eraseDeletedAccounts(device: Device, services: Services): Promise<void> {
  for (const userId of device.auth.store.getState().userIdsToErase) {
    await eraseAccountData(device, services, userId);
    await device.auth.confirmErasure(userId);
  }
}
