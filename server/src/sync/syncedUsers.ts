import { profileEditSchema, SYNC_MESSAGES, type ProfileEdit } from '@cricket/core/contracts/sync';
import { rejectRows } from '@cricket/core/sync/parseChanges';
import { eq, inArray } from 'drizzle-orm';
import { toUser } from '../auth/queries';
import { users } from '../auth/tables';
import { recordChanges } from './changeLog';
import type { SyncedTable } from './SyncedTable';

/** A push changes only the profile fields, never the e-mail address or the role. */
export const syncedUsers: SyncedTable<ProfileEdit> = {
  name: 'users',
  rowSchema: profileEditSchema,

  async getRows(database, ids) {
    return (await database.select().from(users).where(inArray(users.id, ids))).map(toUser);
  },

  async upsertRows(write, rows) {
    const ownRow = rows.find(({ id }) => id === write.playerId);
    if (ownRow) {
      await write.transaction.update(users).set(ownRow).where(eq(users.id, ownRow.id));
      // The pushing phone pulls the merged row too.
      await recordChanges({ ...write, clientId: null }, 'users', [ownRow]);
    }
    return rejectRows(
      rows.filter((row) => row !== ownRow),
      SYNC_MESSAGES.notOwner,
    );
  },

  deleteRows: async (_, ids) => ids.map((id) => ({ id, message: SYNC_MESSAGES.notDeletable })),
};
