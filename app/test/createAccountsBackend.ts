import { authEndpoints } from '@cricket/core/contracts/auth';
import { DEMO_PASSWORD, DEMO_USERS } from '@cricket/core/dev/demo/demoUsers';
import { FakeAccounts } from '../dev/backend/FakeAccounts';
import { FakeBackend } from '../dev/backend/FakeBackend';

/** Returns a fake backend with the demo accounts and no other feature. */
export function createAccountsBackend(options) {
  const accounts = new FakeAccounts(options);
  for (const user of DEMO_USERS) accounts.addAccount(user, DEMO_PASSWORD);
  const backend = new FakeBackend((accessToken) => accounts.authenticateUser(accessToken));
  backend.registerEndpoints(authEndpoints, accounts.handlers);
  return backend;
}
