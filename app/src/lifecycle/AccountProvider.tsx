import type { User } from '@cricket/core/contracts/user';
import type { Database } from '@nozbe/watermelondb';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { defer, switchMap, type Observable } from 'rxjs';
import { DatabaseContext, useDatabaseQuery } from '../database/useDatabaseQuery';
import { insertUserIfMissing, observeUser } from '../database/users';
import { UserContext } from '../features/profile/useUser';
import { QueryFallback } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { useDevice } from './Device';
import { FeatureProviders } from './FeatureProviders';
import { useOwnQueryClient } from './useOwnQueryClient';

interface AccountProviderProps {
  /** The user as the server returned it at sign-in. */
  signedInUser: User;
  children: ReactNode;
}

/** Provides what belongs to one account. Mount it with the user's id as `key`, so nothing passes to the next account. */
export function AccountProvider({ signedInUser, children }: AccountProviderProps): ReactNode {
  const database = useDevice().getAccountDatabase(signedInUser.id);
  return (
    <QueryClientProvider client={useOwnQueryClient()}>
      <DatabaseContext value={database}>
        <UserProvider signedInUser={signedInUser}>
          <FeatureProviders>{children}</FeatureProviders>
        </UserProvider>
      </DatabaseContext>
    </QueryClientProvider>
  );
}

function observeStoredUser(database: Database, signedInUser: User): Observable<User | null> {
  return defer(() => insertUserIfMissing(database, signedInUser)).pipe(
    switchMap(() => observeUser(database, signedInUser.id)),
  );
}

function UserProvider({ signedInUser, children }: AccountProviderProps): ReactNode {
  const userQuery = useDatabaseQuery(observeStoredUser, signedInUser);
  if (!userQuery.data)
    return (
      <Screen>
        <QueryFallback query={userQuery} />
      </Screen>
    );
  return <UserContext value={userQuery.data}>{children}</UserContext>;
}
