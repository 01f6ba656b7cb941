import { SYNC_MESSAGES } from '@cricket/core/contracts/sync';
import { profileSchema, userSchema, type User } from '@cricket/core/contracts/user';
import type { FakeAccounts } from './FakeAccounts';
import type { FakeSync, FakeSyncedTable } from './FakeSync';

export function createFakeSyncedUsers(
  sync: FakeSync,
  accounts: FakeAccounts,
): FakeSyncedTable<User> {
  return {
    name: 'users',
    rowSchema: userSchema,
    findRow: (id) => accounts.getUser(id),
    upsertRow(write, row) {
      if (row.id !== write.playerId) return SYNC_MESSAGES.notOwner;
      accounts.updateProfile(row.id, profileSchema.parse(row));
      sync.recordChange(write, 'users', row.id);
      return null;
    },
    deleteRow: () => SYNC_MESSAGES.notDeletable,
  };
}
