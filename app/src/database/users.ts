import type { Profile, User } from '@cricket/core/contracts/user';
import type { Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { prepareSyncedUpsert } from './outbox';
import { outboxTable } from './syncTables';
import { commitChanges, Table } from './Table';

/** Holds one row: the account's own user. */
export const usersTable = new Table<User>('users', {
  email: { type: 'string' },
  displayName: { type: 'string' },
  role: { type: 'string' },
  battingHand: { type: 'string' },
  speedUnit: { type: 'string' },
  createdAt: { type: 'number' },
});

export function observeUser(database: Database, userId: string): Observable<User | null> {
  return usersTable.observeRow(database, userId);
}

export function insertUserIfMissing(database: Database, user: User): Promise<void> {
  return database.write(async () => {
    if (await usersTable.findRow(database, user.id)) return;
    await commitChanges(database, usersTable.prepareUpsert(database, [user]));
  });
}

/** Only the edited fields are pushed, so another phone's edit of a different field is kept. */
export function updateProfile(database: Database, changes: Partial<Profile>): Promise<void> {
  return database.write(async () => {
    const [user] = await usersTable.getRows(database);
    const unsentEntry = await outboxTable.findRow(database, user.id);
    const fieldNames = [...new Set([...(unsentEntry?.fieldNames ?? []), ...Object.keys(changes)])];
    await commitChanges(
      database,
      prepareSyncedUpsert(database, usersTable, [{ ...user, ...changes }], { fieldNames }),
    );
  });
}
