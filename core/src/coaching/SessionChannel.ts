import { createNotFoundError } from '../access/access';
import { ApiError } from '../contracts/ApiError';
import {
  messageTextSchema,
  type ClientEvent,
  type SensorStatus,
  type ServerEvent,
} from '../contracts/live';
import { LIVE_MESSAGES, requireChannelScope } from './liveRules';
import type { ChannelScope, LiveStore, SessionState } from './LiveStore';

const PLAYER_TOPICS = ['links', 'sessions', 'messages', 'presence'];
const COACH_TOPICS = [...PLAYER_TOPICS, 'shots'];

interface Member {
  connectionId: string;
  userId: string;
  sendEvent: (event: ServerEvent) => Promise<void>;
}

/** One connection's membership of a session's channel. It holds cursors, and reads all data from the store. */
export class SessionChannel {
  hasPresence = false;
  private sentVersion: number | null = null;
  private sentSequence: number | null = null;

  private constructor(
    private readonly store: LiveStore,
    private readonly member: Member,
    readonly scope: ChannelScope,
  ) {}

  static async admitMember(
    store: LiveStore,
    member: Member,
    sessionId: string,
  ): Promise<SessionChannel> {
    const state = await store.findSessionState(sessionId);
    if (!state) throw createNotFoundError();
    return new SessionChannel(store, member, requireChannelScope(member.userId, state));
  }

  /** The topics whose changes concern this member. */
  get topics(): string[] {
    return this.isPlayer ? PLAYER_TOPICS : COACH_TOPICS;
  }

  /** A player becomes present with the first `status` event, which only the recording phone sends. */
  async enterChannel(): Promise<void> {
    if (!this.isPlayer) await this.savePresence(null);
    await this.sendChanges(this.topics);
  }

  async leaveChannel(): Promise<void> {
    if (this.hasPresence) await this.store.deletePresence(this.scope, this.member.connectionId);
  }

  /** Throws, and sends nothing, if the changes have ended the member's access. */
  async sendChanges(topics: string[]): Promise<void> {
    const haveShotsChanged = topics.includes('shots') || topics.includes('sessions');
    const canAccessHaveEnded = topics.includes('links') || topics.includes('sessions');
    if (haveShotsChanged && !this.isPlayer) await this.sendShots();
    else if (canAccessHaveEnded) await this.requireSessionState();
    if (topics.includes('messages')) await this.sendMessages();
    if (topics.includes('presence')) {
      const presence = await this.store.getPresence(this.scope);
      await this.member.sendEvent({ type: 'presence', presence });
    }
  }

  async handleEvent(event: Exclude<ClientEvent, { type: 'join' | 'pong' }>): Promise<void> {
    if (event.type === 'message') return this.storeMessage(event);
    if (event.type === 'status' && this.isPlayer) return this.savePresence(event.sensorStatus);
    if (event.type === 'shot' && this.isPlayer && event.shot.sessionId === this.scope.sessionId)
      return this.storeShot(event);
    throw new ApiError('forbidden', LIVE_MESSAGES.notPlayer);
  }

  private get isPlayer(): boolean {
    return this.member.userId === this.scope.playerId;
  }

  private async requireSessionState(): Promise<SessionState> {
    const state = await this.store.findSessionState(this.scope.sessionId);
    if (state && requireChannelScope(this.member.userId, state).linkId === this.scope.linkId)
      return state;
    throw createNotFoundError();
  }

  /** Checks access after the read, so that a shot stored after a revoke is never sent. */
  private async sendShots(): Promise<void> {
    const isSnapshot = this.sentVersion === null;
    const { version, ...changes } = await this.store.getShotChanges(this.scope, this.sentVersion);
    const { session } = await this.requireSessionState();
    this.sentVersion = version;
    await this.member.sendEvent({ type: 'shots', session, isSnapshot, ...changes });
  }

  /** The first event is the history, and is sent even when empty. */
  private async sendMessages(): Promise<void> {
    const messages = await this.store.getMessages(this.scope, this.sentSequence ?? 0);
    if (messages.length === 0 && this.sentSequence !== null) return;
    this.sentSequence = messages.at(-1)?.sequence ?? 0;
    await this.member.sendEvent({ type: 'messages', messages });
  }

  private async storeShot(event: ClientEvent & { type: 'shot' }): Promise<void> {
    await this.store.insertShot(this.scope, event, event.clientId);
    await this.member.sendEvent({ type: 'shotReceived', id: event.shot.id });
  }

  private async storeMessage({ id, text }: { id: string; text: string }): Promise<void> {
    await this.requireSessionState();
    try {
      const result = messageTextSchema.safeParse(text);
      if (result.error) throw new ApiError('invalidRequest', result.error.issues[0].message);
      const senderId = this.member.userId;
      await this.store.insertMessage(this.scope, { id, senderId, text: result.data });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await this.member.sendEvent({ type: 'messageRejected', id, reason: error.message });
    }
  }

  private async savePresence(sensorStatus: SensorStatus | null): Promise<void> {
    const { connectionId } = this.member;
    await this.store.upsertPresence(this.scope, { connectionId, sensorStatus });
    this.hasPresence = true;
  }
}
