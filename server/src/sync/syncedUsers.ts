import { SYNC_MESSAGES } from '@cricket/core/contracts/sync';
import { profileSchema, userSchema, type User } from '@cricket/core/contracts/user';
import { rejectRows } from '@cricket/core/sync/parseChanges';
import { eq, inArray } from 'drizzle-orm';
import { toUser } from '../auth/queries';
import { users } from '../auth/tables';
import { recordChanges } from './changeLog';
import type { SyncedTable } from './SyncedTable';

/** A push changes only the profile fields, never the e-mail address or the role. */
export const syncedUsers: SyncedTable<User> = {
  name: 'users',
  rowSchema: userSchema,

  async getRows(database, ids) {
    return (await database.select().from(users).where(inArray(users.id, ids))).map(toUser);
  },

  async upsertRows(write, rows) {
    const ownRow = rows.find(({ id }) => id === write.playerId);
    if (ownRow) {
      await write.transaction
        .update(users)
        .set(profileSchema.parse(ownRow))
        .where(eq(users.id, ownRow.id));
      await recordChanges(write, 'users', [ownRow]);
    }
    return rejectRows(
      rows.filter((row) => row !== ownRow),
      SYNC_MESSAGES.notOwner,
    );
  },

  deleteRows: async (_, ids) => ids.map((id) => ({ id, message: SYNC_MESSAGES.notDeletable })),
};
