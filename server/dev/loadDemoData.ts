import { createDemoLinks } from '@cricket/core/dev/demo/demoLinks';
import { createDemoSessions } from '@cricket/core/dev/demo/demoSessions';
import { DEMO_PASSWORD, DEMO_USERS } from '@cricket/core/dev/demo/demoUsers';
import { coachLinks } from '../src/access/tables';
import { hashPassword } from '../src/auth/passwords';
import { users } from '../src/auth/tables';
import type { Dependencies } from '../src/dependencies';
import { storeDemoPlans } from './storeDemoPlans';
import { storeSessions } from './storeSession';

/** Leaves a database that already has users unchanged. */
export async function loadDemoData({ database, getTime }: Dependencies): Promise<void> {
  if ((await database.$count(users)) > 0) return;
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  await database.insert(users).values(DEMO_USERS.map((user) => ({ ...user, passwordHash })));
  await database.insert(coachLinks).values(createDemoLinks());
  const demoSessions = createDemoSessions(getTime());
  await storeSessions(database, demoSessions);
  await storeDemoPlans(database, getTime(), demoSessions);
}
