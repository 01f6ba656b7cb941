import type { LiveStore } from '@cricket/core/coaching/LiveStore';
import { sql } from 'drizzle-orm';
import { signIns } from '../auth/tables';
import { authenticateSignIn } from '../auth/tokens';
import type { Dependencies } from '../dependencies';
import { upsertShots } from '../sessions/upsertShots';
import { writePlayerData } from '../sync/writePlayerData';
import type { ChangeListener } from './ChangeListener';
import { getMessages, insertMessage } from './messageQueries';
import { deletePresence, getPresence, renewPresence, upsertPresence } from './presenceQueries';
import { findSessionState, getShotChanges } from './sessionQueries';

export function createLiveStore(dependencies: Dependencies, listener: ChangeListener): LiveStore {
  const { database, getTime } = dependencies;
  return {
    startListening: () => listener.startListening(),
    authenticateCaller: (accessToken) => authenticateSignIn(dependencies, accessToken),

    async getActiveSignInIds(signInIds) {
      const rows = await database
        .select({ id: signIns.id })
        .from(signIns)
        .where(sql`${signIns.id} = ANY(${sql.param(signInIds)})`);
      return rows.map(({ id }) => id);
    },

    findSessionState: (sessionId) => findSessionState(database, sessionId),
    getShotChanges: (scope, afterVersion) => getShotChanges(database, scope, afterVersion),

    // A rejection is ignored here, because sync sends the same shot and reports it.
    async insertShot({ playerId }, upload, clientId) {
      await writePlayerData(database, { playerId, clientId }, (write) =>
        upsertShots(write, [upload], { isInsertOnly: true }),
      );
    },

    getMessages: (scope, afterSequence) => getMessages(database, scope, afterSequence),
    insertMessage: (scope, message) =>
      insertMessage(database, scope, { ...message, sentAt: getTime() }),

    getPresence: (scope) => getPresence(database, scope, getTime()),
    upsertPresence: (scope, entry) => upsertPresence(database, { ...scope, ...entry }, getTime()),
    deletePresence: (scope, connectionId) => deletePresence(database, scope, connectionId),
    renewPresence: (connectionIds) => renewPresence(database, connectionIds, getTime()),
  };
}
