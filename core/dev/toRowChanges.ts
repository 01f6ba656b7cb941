import { toSyncedSession, toSyncedShot, type RowChange } from '../src/contracts/sync';
import type { SimulatedSession } from './simulateSession';

/** Returns what a phone pushes for a session: the session, then its shots. */
export function toRowChanges({ session, shots }: SimulatedSession): RowChange[] {
  return [
    { tableName: 'sessions', id: session.id, row: toSyncedSession(session) },
    ...shots.map(toSyncedShot).map((row) => ({ tableName: 'shots', id: row.id, row })),
  ];
}
