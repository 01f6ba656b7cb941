import {
  canViewSession,
  createNotFoundError,
  isOwnRow,
  isVisibleToCoach,
} from '@cricket/core/access/access';
import type { HandlersOf } from '@cricket/core/contracts/endpoint';
import type { Session, sessionEndpoints } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import {
  fromSyncedShot,
  SYNC_MESSAGES,
  syncedSessionSchema,
  syncedShotSchema,
  type SyncedSession,
  type SyncedShot,
} from '@cricket/core/contracts/sync';
import { MAX_SHOTS_PER_SESSION } from '@cricket/core/limits';
import { createSessionPage, parseSessionCursor } from '@cricket/core/sessions/createSessionPage';
import { sortShots } from '@cricket/core/sessions/sortShots';
import { summarizeSession } from '@cricket/core/sessions/summarizeSession';
import { mergePushedSession } from '@cricket/core/sync/mergePushedSession';
import { getSessionPriority, getShotPriority } from '@cricket/core/sync/priority';
import type { FakeAccess } from './FakeAccess';
import { isSameRow, type FakeSync, type FakeSyncedTable } from './FakeSync';

type SessionKey = Pick<Session, 'startedAt' | 'id'>;

function compareNewestFirst(a: SessionKey, b: SessionKey): number {
  return b.startedAt - a.startedAt || b.id.localeCompare(a.id, 'en');
}

export class FakeSessions {
  private readonly sessionsById = new Map<string, SyncedSession>();
  private readonly shotsById = new Map<string, SyncedShot>();

  readonly syncedSessions: FakeSyncedTable<SyncedSession> = {
    name: 'sessions',
    rowSchema: syncedSessionSchema,
    findRow: (id) => this.sessionsById.get(id),
    upsertRow: (write, row) => {
      const stored = this.sessionsById.get(row.id);
      if (!isOwnRow(write.playerId, row, stored)) return SYNC_MESSAGES.notOwner;
      const merged = mergePushedSession(row, stored);
      this.sessionsById.set(row.id, merged);
      const clientId = isSameRow(merged, row) ? write.clientId : undefined;
      const shouldNotifyCoach = isVisibleToCoach(merged) || isVisibleToCoach(stored ?? merged);
      this.sync.recordChange(
        { ...write, clientId, shouldNotifyCoach },
        'sessions',
        row.id,
        getSessionPriority(merged),
      );
      return null;
    },
    deleteRow: (write, id) => {
      const session = this.sessionsById.get(id);
      if (session?.playerId === write.playerId) this.deleteSession(id);
      const shouldNotifyCoach = session !== undefined && isVisibleToCoach(session);
      this.sync.recordDeletion({ ...write, shouldNotifyCoach }, 'sessions', id);
      return null;
    },
  };

  readonly syncedShots: FakeSyncedTable<SyncedShot> = {
    name: 'shots',
    rowSchema: syncedShotSchema,
    findRow: (id) => this.shotsById.get(id),
    upsertRow: (write, row) => {
      if (this.sync.isDeleted(write, row.sessionId)) return null;
      const session = this.sessionsById.get(row.sessionId);
      if (session?.playerId !== write.playerId) return SYNC_MESSAGES.sessionMissing;
      const stored = this.shotsById.get(row.id);
      if (stored && stored.sessionId !== session.id) return SYNC_MESSAGES.notOwner;
      if (!stored && this.getSyncedShots(session.id).length >= MAX_SHOTS_PER_SESSION)
        return SYNC_MESSAGES.sessionFull;
      const { videoId, videoOffsetMs } = row;
      this.shotsById.set(row.id, { ...(stored ?? row), videoId, videoOffsetMs });
      const shouldNotifyCoach = isVisibleToCoach(session);
      this.sync.recordChange(
        { ...write, shouldNotifyCoach },
        'shots',
        row.id,
        getShotPriority(session),
      );
      return null;
    },
    deleteRow: (write, id) => {
      const shot = this.shotsById.get(id);
      const session = shot && this.sessionsById.get(shot.sessionId);
      if (session?.playerId === write.playerId) this.shotsById.delete(id);
      const shouldNotifyCoach = session !== undefined && isVisibleToCoach(session);
      this.sync.recordDeletion({ ...write, shouldNotifyCoach }, 'shots', id);
      return null;
    },
  };

  readonly handlers: HandlersOf<typeof sessionEndpoints> = {
    listSessions: ({ userId, params: { playerId }, query: { cursor } }) => {
      const access = this.access.requireAccess(userId, playerId);
      const sessions = this.getSessions(playerId).filter(
        (session) => !cursor || compareNewestFirst(session, parseSessionCursor(cursor)) > 0,
      );
      return createSessionPage(sessions, access);
    },

    getSession: ({ userId, params: { sessionId } }) => ({
      session: this.requireSession(userId, sessionId),
      shots: this.getShots(sessionId),
    }),

    getShotMotion: ({ userId, params: { shotId } }) => {
      const shot = this.shotsById.get(shotId);
      if (!shot) throw createNotFoundError();
      this.requireSession(userId, shot.sessionId);
      return shot.motion;
    },
  };

  constructor(
    private readonly sync: FakeSync,
    private readonly access: FakeAccess,
  ) {}

  /** Returns the player's sessions, newest first. */
  getSessions(playerId: string): Session[] {
    return [...this.sessionsById.values()]
      .filter((session) => session.playerId === playerId)
      .sort(compareNewestFirst)
      .map((session) => this.addSummary(session));
  }

  /** Throws `notFound` unless `viewerId` has access to the player. */
  getVisibleSessions(viewerId: string, playerId: string): Session[] {
    const access = this.access.requireAccess(viewerId, playerId);
    return this.getSessions(playerId).filter((session) => canViewSession(access, session));
  }

  /** Throws `notFound` unless the session exists and `userId` may view it. */
  requireSession(userId: string, sessionId: string): Session {
    const session = this.sessionsById.get(sessionId);
    if (!session) throw createNotFoundError();
    const access = this.access.requireAccess(userId, session.playerId);
    if (!canViewSession(access, session)) throw createNotFoundError();
    return this.addSummary(session);
  }

  /** Returns the shots in the order played. */
  getShots(sessionId: string): Shot[] {
    return sortShots(this.getSyncedShots(sessionId).map((row) => fromSyncedShot(row).shot));
  }

  deleteUserRows(userId: string): void {
    for (const { id } of this.getSessions(userId)) this.deleteSession(id);
  }

  private getSyncedShots(sessionId: string): SyncedShot[] {
    return [...this.shotsById.values()].filter((shot) => shot.sessionId === sessionId);
  }

  private addSummary(session: SyncedSession): Session {
    return { ...session, summary: summarizeSession(this.getShots(session.id)) };
  }

  private deleteSession(sessionId: string): void {
    for (const { id } of this.getSyncedShots(sessionId)) this.shotsById.delete(id);
    this.sessionsById.delete(sessionId);
  }
}
