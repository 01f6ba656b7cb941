import type { CoachLink } from '../access/access';
import type { Message, Presence, SensorStatus, ShotChanges } from '../contracts/live';
import type { Session } from '../contracts/session';
import type { ShotWithMotion } from '../contracts/shot';

export interface Caller {
  userId: string;
  signInId: string;
}

/** One consistent reading of a session. */
export interface SessionState {
  session: Session;
  activeLink: Pick<CoachLink, 'id' | 'coachId'> | null;
}

/** A session as shared under one link. Messages and presence never cross scopes. */
export interface ChannelScope {
  sessionId: string;
  playerId: string;
  linkId: string;
}

export interface VersionedShotChanges extends ShotChanges {
  /** The `afterVersion` of the next read. */
  version: number;
}

export type NewMessage = Pick<Message, 'id' | 'senderId' | 'text'>;

export interface PresenceEntry {
  connectionId: string;
  /** Null for the coach's connection. */
  sensorStatus: SensorStatus | null;
}

/** The storage behind the live channels. Each write makes a `PlayerChange` reach every `LiveHub`. */
export interface LiveStore {
  /** Resolves once changes reach this process's hub. */
  startListening(): Promise<void>;
  /** Rejects with an `unauthorized` `ApiError`. */
  authenticateCaller(accessToken: string): Promise<Caller>;
  getActiveSignInIds(signInIds: string[]): Promise<string[]>;

  findSessionState(sessionId: string): Promise<SessionState | undefined>;
  /** A null `afterVersion` selects every stored shot and no deletion. */
  getShotChanges(scope: ChannelScope, afterVersion: number | null): Promise<VersionedShotChanges>;
  /** Leaves a stored shot unchanged. */
  insertShot(scope: ChannelScope, upload: ShotWithMotion, clientId: string): Promise<void>;

  getMessages(scope: ChannelScope, afterSequence: number): Promise<Message[]>;
  /** Ignores a message whose id is stored. Rejects with an `ApiError` past the session's limit. */
  insertMessage(scope: ChannelScope, message: NewMessage): Promise<void>;

  getPresence(scope: ChannelScope): Promise<Presence>;
  upsertPresence(scope: ChannelScope, entry: PresenceEntry): Promise<void>;
  deletePresence(scope: ChannelScope, connectionId: string): Promise<void>;
  /** Keeps entries from expiring. Returns those of `connectionIds` that still have one. */
  renewPresence(connectionIds: string[]): Promise<string[]>;
}
