import { profileEditSchema, SYNC_MESSAGES, type ProfileEdit } from '@cricket/core/contracts/sync';
import type { FakeAccounts } from './FakeAccounts';
import type { FakeSync, FakeSyncedTable } from './FakeSync';

export function createFakeSyncedUsers(
  sync: FakeSync,
  accounts: FakeAccounts,
): FakeSyncedTable<ProfileEdit> {
  return {
    name: 'users',
    rowSchema: profileEditSchema,
    findRow: (id) => accounts.getUser(id),
    upsertRow(write, row) {
      if (row.id !== write.playerId) return SYNC_MESSAGES.notOwner;
      accounts.updateProfile(row.id, row);
      sync.recordChange({ playerId: write.playerId }, 'users', row.id);
      return null;
    },
    deleteRow: () => SYNC_MESSAGES.notDeletable,
  };
}
