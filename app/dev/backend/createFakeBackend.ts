import { authEndpoints } from '@cricket/core/contracts/auth';
import { DEMO_PASSWORD, DEMO_USERS } from '@cricket/core/dev/demo/demoUsers';
import { FakeAccounts } from './FakeAccounts';
import { FakeBackend } from './FakeBackend';

export function createFakeBackend(): FakeBackend {
  const accounts = new FakeAccounts();
  for (const user of DEMO_USERS) accounts.addAccount(user, DEMO_PASSWORD);
  const backend = new FakeBackend((accessToken) => accounts.authenticateUser(accessToken));
  backend.registerEndpoints(authEndpoints, accounts.handlers);
  return backend;
}
