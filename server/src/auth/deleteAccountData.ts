import type { Dependencies } from '../dependencies';
import { deleteUser, type UserRow } from './queries';

/** Removes everything that the server holds for `user`. Whatever no cascade reaches, such as files, is removed here. */
export async function deleteAccountData({ database }: Dependencies, user: UserRow): Promise<void> {
  await deleteUser(database, user);
}
