import { authEndpoints } from '@cricket/core/contracts/auth';
import { coachingEndpoints } from '@cricket/core/contracts/coaching';
import { goalEndpoints } from '@cricket/core/contracts/goal';
import { liveEndpoints } from '@cricket/core/contracts/live';
import { mediaEndpoints } from '@cricket/core/contracts/media';
import { reportEndpoints } from '@cricket/core/contracts/report';
import { scheduleEndpoints } from '@cricket/core/contracts/schedule';
import { sessionEndpoints } from '@cricket/core/contracts/session';
import { syncEndpoints } from '@cricket/core/contracts/sync';
import { createDemoGoals } from '@cricket/core/dev/demo/demoGoals';
import { createDemoLinks } from '@cricket/core/dev/demo/demoLinks';
import { createDemoSchedule } from '@cricket/core/dev/demo/demoSchedule';
import { createDemoSessions } from '@cricket/core/dev/demo/demoSessions';
import { DEMO_PASSWORD, DEMO_USERS } from '@cricket/core/dev/demo/demoUsers';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import { getDeviceTimeZone } from '@cricket/core/goals/timeZone';
import type { LiveChannel } from '../../src/services/LiveChannel';
import { createFakeLiveChannel } from './createFakeLiveChannel';
import { createFakeReportHandlers } from './createFakeReportHandlers';
import { createFakeSyncedUsers } from './createFakeSyncedUsers';
import { FakeAccess } from './FakeAccess';
import { FakeAccounts, type FakeAccountsOptions } from './FakeAccounts';
import { FakeBackend } from './FakeBackend';
import { FakeCoaching } from './FakeCoaching';
import { FakeGoals } from './FakeGoals';
import { FakeLiveStore } from './FakeLiveStore';
import { FakeMedia } from './FakeMedia';
import { FakeSchedule } from './FakeSchedule';
import { FakeSessions } from './FakeSessions';
import { FakeSync } from './FakeSync';

interface Fakes {
  backend: FakeBackend;
  liveChannel: LiveChannel;
  accounts: FakeAccounts;
  access: FakeAccess;
  sync: FakeSync;
  sessions: FakeSessions;
  media: FakeMedia;
  goals: FakeGoals;
  schedule: FakeSchedule;
}

/** Returns an empty backend and the fakes behind it. */
export function createFakes(options: FakeAccountsOptions): Fakes {
  const accounts = new FakeAccounts(options);
  const access = new FakeAccess();
  const sync = new FakeSync();
  const sessions = new FakeSessions(sync, access);
  const coaching = new FakeCoaching({ accounts, access, sessions }, options.getTime);
  const liveStore = new FakeLiveStore({ accounts, access, sessions, sync }, options.getTime);
  const liveChannel = createFakeLiveChannel(liveStore, access);
  const media = new FakeMedia({ accounts, access, sessions });
  const goals = new FakeGoals({ sync, access, sessions }, options.getTime);
  const schedule = new FakeSchedule(sync, access);
  sync.tables.push(
    createFakeSyncedUsers(sync, accounts),
    sessions.syncedSessions,
    sessions.syncedShots,
    goals.table,
    schedule.table,
  );
  for (const fake of [access, liveStore, sync, sessions, goals, schedule.table]) {
    accounts.addDeletionListener((userId) => fake.deleteUserRows(userId));
  }

  const backend = new FakeBackend((accessToken) => accounts.authenticateUser(accessToken));
  backend.registerEndpoints(authEndpoints, accounts.handlers);
  backend.registerEndpoints(syncEndpoints, sync.handlers);
  backend.registerEndpoints(sessionEndpoints, sessions.handlers);
  backend.registerEndpoints(coachingEndpoints, coaching.handlers);
  backend.registerEndpoints(liveEndpoints, liveStore.handlers);
  backend.registerEndpoints(mediaEndpoints, media.handlers);
  backend.registerEndpoints(goalEndpoints, goals.handlers);
  backend.registerEndpoints(scheduleEndpoints, schedule.handlers);
  backend.registerEndpoints(reportEndpoints, createFakeReportHandlers({ access, sessions, goals }));
  return { backend, liveChannel, accounts, access, sync, sessions, media, goals, schedule };
}

function loadDemoData({ accounts, access, sync, goals, schedule }: Fakes): void {
  for (const user of DEMO_USERS) accounts.addAccount(user, DEMO_PASSWORD);
  access.coachLinks.push(...createDemoLinks());
  const now = Date.now();
  const demoSessions = createDemoSessions(now);
  for (const simulated of demoSessions) {
    sync.pushChanges({ playerId: simulated.session.playerId }, toRowChanges(simulated));
  }
  for (const { id } of DEMO_USERS) goals.timeZonesByPlayerId.set(id, getDeviceTimeZone());
  for (const goal of createDemoGoals(now)) goals.table.saveRow(goal);
  for (const item of createDemoSchedule(now, demoSessions)) schedule.table.saveRow(item);
}

/** Returns a backend that holds the demo data. */
export function createFakeBackend(options: FakeAccountsOptions = {}): Fakes {
  const fakes = createFakes(options);
  loadDemoData(fakes);
  return fakes;
}
