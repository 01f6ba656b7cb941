import { ApiError } from '../contracts/ApiError';
import {
  clientEventSchema,
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_TIMEOUT_MS,
  type ClientEvent,
  type PlayerChange,
  type ServerEvent,
} from '../contracts/live';
import { LIVE_MESSAGES } from './liveRules';
import type { Caller, LiveStore } from './LiveStore';
import { SessionChannel } from './SessionChannel';

export const MAX_QUEUED_TASK_COUNT = 32;

interface ServerSocket {
  /** Resolves once `text` has left the process, or the socket has closed. Never rejects. */
  sendText(text: string): Promise<void>;
  closeSocket(): void;
}

export interface ConnectionOptions {
  id: string;
  socket: ServerSocket;
  /** Null for the squad channel, which tells a coach whose data has changed. */
  sessionId: string | null;
}

interface ConnectionHost {
  store: LiveStore;
  /** Routes the changes whose player or coach is `subjectId` to the connection. Throws to refuse it. */
  subscribeToUser: (subjectId: string) => void;
  reportError: (error: unknown) => void;
}

function parseClientEvent(text: string): ClientEvent | null {
  try {
    return clientEventSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/**
 * The server's side of one socket. Its tasks run one at a time, and each waits until its event is
 * written, so a client that does not read holds one event and one entry for each changed topic.
 */
export class LiveConnection {
  readonly id: string;
  caller: Caller | null = null;
  private channel: SessionChannel | null = null;
  private readonly unsentChanges = new Map<string, PlayerChange>();
  private lastTask = Promise.resolve();
  private queuedTaskCount = 0;
  private pendingWriteCount = 0;
  private silenceMs = 0;
  private isClosed = false;

  constructor(
    private readonly options: ConnectionOptions,
    private readonly host: ConnectionHost,
  ) {
    this.id = options.id;
  }

  get hasPresence(): boolean {
    return !this.isClosed && (this.channel?.hasPresence ?? false);
  }

  receiveText(text: string): void {
    const event = parseClientEvent(text);
    if (this.caller) this.silenceMs = 0;
    if (!event) this.closeWithError(new ApiError('invalidRequest', LIVE_MESSAGES.unexpectedEvent));
    else if (this.queuedTaskCount >= MAX_QUEUED_TASK_COUNT)
      this.closeWithError(new ApiError('rateLimited', LIVE_MESSAGES.tooManyEvents));
    else if (event.type !== 'pong') this.enqueueTask(() => this.handleEvent(event));
  }

  deliverChange(change: PlayerChange): void {
    if (!this.isConcernedWith(change)) return;
    if (this.unsentChanges.size === 0) this.enqueueTask(() => this.sendChanges());
    this.unsentChanges.set(`${change.playerId} ${change.topic}`, change);
  }

  /** Also drops a client that never joins, because only events after a join end the silence. */
  sendHeartbeat(): void {
    if (this.silenceMs >= HEARTBEAT_TIMEOUT_MS) return this.interruptConnection();
    this.silenceMs += HEARTBEAT_INTERVAL_MS;
    if (this.pendingWriteCount === 0) void this.sendEvent({ type: 'ping' });
  }

  /** Closes with an error that makes the client rejoin. */
  interruptConnection(): void {
    this.closeWithError(new ApiError('unavailable', LIVE_MESSAGES.interrupted));
  }

  closeWithError({ code, message }: ApiError): void {
    if (this.isClosed) return;
    void this.sendEvent({ type: 'closed', code, message });
    this.isClosed = true;
    this.options.socket.closeSocket();
  }

  /** Call when the socket has closed. Never rejects. */
  async releaseConnection(): Promise<void> {
    // The events that arrived before the socket closed are still stored.
    await this.lastTask;
    this.isClosed = true;
    await this.channel?.leaveChannel().catch(this.host.reportError);
  }

  private isConcernedWith({ playerId, coachId, topic }: PlayerChange): boolean {
    if (!this.channel) return coachId === this.caller?.userId && topic !== 'messages';
    return playerId === this.channel.scope.playerId && this.channel.topics.includes(topic);
  }

  private enqueueTask(runTask: () => Promise<void>): void {
    this.queuedTaskCount += 1;
    this.lastTask = this.lastTask
      .then(() => (this.isClosed ? undefined : runTask()))
      .catch((error: unknown) => {
        if (error instanceof ApiError) return this.closeWithError(error);
        this.host.reportError(error);
        this.interruptConnection();
      })
      .finally(() => (this.queuedTaskCount -= 1));
  }

  private async handleEvent(event: Exclude<ClientEvent, { type: 'pong' }>): Promise<void> {
    if (event.type === 'join' && !this.caller) return this.joinChannel(event.accessToken);
    if (event.type !== 'join' && this.channel) return this.channel.handleEvent(event);
    throw new ApiError('invalidRequest', LIVE_MESSAGES.unexpectedEvent);
  }

  /** Subscribes before the first read, so no change can fall between the two. */
  private async joinChannel(accessToken: string): Promise<void> {
    const { store, subscribeToUser } = this.host;
    const { sessionId } = this.options;
    this.caller = await store.authenticateCaller(accessToken);
    const { userId } = this.caller;
    if (sessionId) {
      const member = { connectionId: this.id, userId, sendEvent: this.sendEvent };
      this.channel = await SessionChannel.admitMember(store, member, sessionId);
    }
    subscribeToUser(this.channel?.scope.playerId ?? userId);
    await store.startListening();
    await this.sendEvent({ type: 'joined' });
    await this.channel?.enterChannel();
  }

  private sendChanges(): Promise<void> {
    const changes = [...this.unsentChanges.values()];
    this.unsentChanges.clear();
    return this.channel
      ? this.channel.sendChanges(changes.map(({ topic }) => topic))
      : this.sendEvent({ type: 'changes', changes });
  }

  private readonly sendEvent = async (event: ServerEvent): Promise<void> => {
    if (this.isClosed) return;
    this.pendingWriteCount += 1;
    await this.options.socket.sendText(JSON.stringify(event));
    this.pendingWriteCount -= 1;
  };
}
