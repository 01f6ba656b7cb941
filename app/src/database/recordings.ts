import type { Session } from '@cricket/core/contracts/session';
import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { sessionsTable, shotsTable } from './sessionTables';
import { commitChanges, Table } from './Table';

/** Marks a session as recorded by this phone. It is never synced. */
interface Recording {
  /** The id of the session. */
  id: string;
  /** True while the sensor may hold shots of the session that the phone lacks. */
  isOpen: boolean;
  hasTimedOut: boolean;
  wasConnectedAtStop: boolean;
  /** True if a reboot may have erased shots of the session before they were fetched. */
  hasSensorRebooted: boolean;
  lostShotCount: number;
}

export interface OpenRecording extends Recording {
  session: Session;
}

export const recordingsTable = new Table<Recording>('recordings', {
  isOpen: { type: 'boolean', isIndexed: true },
  hasTimedOut: { type: 'boolean' },
  wasConnectedAtStop: { type: 'boolean' },
  hasSensorRebooted: { type: 'boolean' },
  lostShotCount: { type: 'number' },
});

export function observeRecording(database: Database, id: string): Observable<Recording | null> {
  return recordingsTable.observeRow(database, id);
}

/** Returns the recordings that can still receive shots from one sensor, newest first. */
export async function getOpenRecordings(
  database: Database,
  sensorId: string,
): Promise<OpenRecording[]> {
  const recordings = await getAllOpenRecordings(database);
  return recordings.filter(({ session }) => session.sensorId === sensorId);
}

/** Ignores a session that is live on another phone. */
export async function getLiveRecordedSession(database: Database): Promise<Session | null> {
  const recordings = await getAllOpenRecordings(database);
  return recordings.find(({ session }) => session.state === 'live')?.session ?? null;
}

/** Omits a recording whose session was deleted. */
async function getAllOpenRecordings(database: Database): Promise<OpenRecording[]> {
  const recordings: OpenRecording[] = [];
  for (const recording of await recordingsTable.getRows(database, Q.where('isOpen', true))) {
    const session = await sessionsTable.findRow(database, recording.id);
    if (session) recordings.push({ ...recording, session });
  }
  return recordings.sort((a, b) => b.session.startedAt - a.session.startedAt);
}

/** Returns the epoch time of the session's last shot, or of its start if that is later. */
export async function getLastActivityTime(database: Database, session: Session): Promise<number> {
  const lastShots = await shotsTable.getRows(
    database,
    Q.where('sessionId', session.id),
    Q.sortBy('timestamp', Q.desc),
    Q.take(1),
  );
  return Math.max(session.startedAt, ...lastShots.map(({ timestamp }) => timestamp));
}

export function insertRecording(database: Database, id: string): Promise<void> {
  const recording = {
    id,
    isOpen: true,
    hasTimedOut: false,
    wasConnectedAtStop: false,
    hasSensorRebooted: false,
    lostShotCount: 0,
  };
  return database.write(() =>
    commitChanges(database, recordingsTable.prepareUpsert(database, [recording])),
  );
}

export function updateRecording(
  database: Database,
  id: string,
  changes: Partial<Omit<Recording, 'id'>>,
): Promise<void> {
  return database.write(async () => {
    const recording = await recordingsTable.findRow(database, id);
    if (!recording) return;
    await commitChanges(
      database,
      recordingsTable.prepareUpsert(database, [{ ...recording, ...changes }]),
    );
  });
}
