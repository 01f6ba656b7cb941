import { getNextSequence, toPresence } from '@cricket/core/coaching/liveRules';
import type {
  Caller,
  ChannelScope,
  LiveStore,
  NewMessage,
  PresenceEntry,
  SessionState,
  VersionedShotChanges,
} from '@cricket/core/coaching/LiveStore';
import type { HandlersOf } from '@cricket/core/contracts/endpoint';
import type { liveEndpoints, Message, Presence } from '@cricket/core/contracts/live';
import type { ShotWithMotion } from '@cricket/core/contracts/shot';
import { toSyncedShot } from '@cricket/core/contracts/sync';
import type { FakeAccess } from './FakeAccess';
import type { FakeAccounts } from './FakeAccounts';
import type { FakeSessions } from './FakeSessions';
import type { FakeSync } from './FakeSync';

interface FakeLiveDependencies {
  accounts: FakeAccounts;
  access: FakeAccess;
  sessions: FakeSessions;
  sync: FakeSync;
}

function isInScope(row: ChannelScope, { sessionId, linkId }: ChannelScope): boolean {
  return row.sessionId === sessionId && row.linkId === linkId;
}

export class FakeLiveStore implements LiveStore {
  private messages: (ChannelScope & Message)[] = [];
  private readonly presenceByConnectionId = new Map<string, ChannelScope & PresenceEntry>();
  /** An entry's index is the version before it. */
  private readonly changeLog: { tableName: string; rowId: string; isDeleted: boolean }[] = [];

  readonly handlers: HandlersOf<typeof liveEndpoints> = {
    listLiveSessions: async ({ userId }) => {
      const entries = [...this.presenceByConnectionId.values()];
      const sessionIds = entries.flatMap((entry) => (entry.sensorStatus ? entry.sessionId : []));
      const states = await Promise.all(
        [...new Set(sessionIds)].map((sessionId) => this.findSessionState(sessionId)),
      );
      const liveSessions = states
        .flatMap((state) => (state?.activeLink?.coachId === userId ? state.session : []))
        .filter(({ state, sharedLive }) => state === 'live' && sharedLive)
        .sort((a, b) => a.startedAt - b.startedAt)
        .map((session) => ({
          session,
          latestShot: this.fakes.sessions.getShots(session.id).at(-1) ?? null,
        }));
      return { liveSessions };
    },

    listMessages: ({ userId, params: { sessionId } }) => {
      const { playerId } = this.fakes.sessions.requireSession(userId, sessionId);
      const access = this.fakes.access.requireAccess(userId, playerId);
      const messages = this.messages
        .filter((message) => message.sessionId === sessionId)
        .filter(({ linkId }) => access.role === 'owner' || linkId === access.linkId);
      return { messages };
    },
  };

  constructor(
    private readonly fakes: FakeLiveDependencies,
    private readonly getTime = (): number => Date.now(),
  ) {
    fakes.sync.changeListeners.push(({ shouldNotifyCoach = true, ...change }) => {
      this.changeLog.push(change);
      if (shouldNotifyCoach) fakes.access.announceChange(change.playerId, change.tableName);
    });
  }

  /** Call after `FakeAccess` has deleted the user's links. */
  deleteUserRows(): void {
    const linkIds = new Set(this.fakes.access.coachLinks.map(({ id }) => id));
    this.messages = this.messages.filter(({ linkId }) => linkIds.has(linkId));
  }

  async startListening(): Promise<void> {}

  /** The access token stands in for the sign-in, so a client has to rejoin when it expires. */
  async authenticateCaller(accessToken: string): Promise<Caller> {
    return { userId: this.fakes.accounts.authenticateUser(accessToken), signInId: accessToken };
  }

  async getActiveSignInIds(signInIds: string[]): Promise<string[]> {
    const results = await Promise.allSettled(signInIds.map((id) => this.authenticateCaller(id)));
    return signInIds.filter((_, index) => results[index].status === 'fulfilled');
  }

  async findSessionState(sessionId: string): Promise<SessionState | undefined> {
    const { sessions, access } = this.fakes;
    const playerId = sessions.syncedSessions.findRow(sessionId)?.playerId;
    if (!playerId) return undefined;
    return {
      session: sessions.requireSession(playerId, sessionId),
      activeLink: access.findActiveLink(playerId) ?? null,
    };
  }

  async getShotChanges(
    { sessionId }: ChannelScope,
    afterVersion: number | null,
  ): Promise<VersionedShotChanges> {
    const { sessions } = this.fakes;
    const changes = this.changeLog
      .slice(afterVersion ?? 0)
      .filter(({ tableName }) => tableName === 'shots');
    const changedIds = new Set(changes.map(({ rowId }) => rowId));
    const shots = sessions.getShots(sessionId).filter(({ id }) => changedIds.has(id));
    const deletions = changes.filter(({ isDeleted }) => isDeleted && afterVersion !== null);
    const lastShot = shots.at(-1);
    return {
      shots,
      deletedShotIds: deletions.map(({ rowId }) => rowId),
      lastMotion: (lastShot && sessions.syncedShots.findRow(lastShot.id)?.motion) ?? null,
      version: this.changeLog.length,
    };
  }

  async insertShot(scope: ChannelScope, upload: ShotWithMotion, clientId: string): Promise<void> {
    const row = toSyncedShot(upload);
    if (this.fakes.sessions.syncedShots.findRow(row.id)) return;
    const write = { playerId: scope.playerId, clientId };
    this.fakes.sync.pushChanges(write, [{ tableName: 'shots', id: row.id, row }]);
  }

  async getMessages(scope: ChannelScope, afterSequence: number): Promise<Message[]> {
    return this.messages.filter((message) => isInScope(message, scope)).slice(afterSequence);
  }

  async insertMessage(scope: ChannelScope, message: NewMessage): Promise<void> {
    if (this.messages.some(({ id }) => id === message.id)) return;
    this.messages.push({
      ...scope,
      ...message,
      senderName: this.fakes.accounts.getUser(message.senderId).displayName,
      sentAt: this.getTime(),
      sequence: getNextSequence(this.messages.filter((row) => isInScope(row, scope)).length),
    });
    this.fakes.access.announceChange(scope.playerId, 'messages');
  }

  async getPresence(scope: ChannelScope): Promise<Presence> {
    const entries = [...this.presenceByConnectionId.values()];
    return toPresence(entries.filter((entry) => isInScope(entry, scope)).reverse());
  }

  async upsertPresence(scope: ChannelScope, entry: PresenceEntry): Promise<void> {
    this.presenceByConnectionId.set(entry.connectionId, { ...scope, ...entry });
    this.fakes.access.announceChange(scope.playerId, 'presence');
  }

  async deletePresence(scope: ChannelScope, connectionId: string): Promise<void> {
    this.presenceByConnectionId.delete(connectionId);
    this.fakes.access.announceChange(scope.playerId, 'presence');
  }

  /** With one process, no entry outlives its connection. */
  async renewPresence(connectionIds: string[]): Promise<string[]> {
    return connectionIds;
  }
}
