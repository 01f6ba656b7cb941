import type { Dependencies } from '../dependencies';
import { purgeVideos } from '../media/purgeVideos';
import { deleteUser, type UserRow } from './queries';

/** Removes everything that the server holds for `user`. Whatever no cascade reaches, such as files, is removed here. */
export async function deleteAccountData(dependencies: Dependencies, user: UserRow): Promise<void> {
  await deleteUser(dependencies.database, user);
  await purgeVideos(dependencies, user.id);
}
