import { ApiError } from '../contracts/ApiError';
import { AUTH_MESSAGES } from '../contracts/auth';
import type { PlayerChange } from '../contracts/live';
import { LiveConnection, type ConnectionOptions } from './LiveConnection';
import { LIVE_MESSAGES, MAX_CONNECTIONS_PER_USER } from './liveRules';
import type { LiveStore } from './LiveStore';

interface SocketHandlers {
  handleText: (text: string) => void;
  /** Resolves when the connection's presence is removed. Never rejects. */
  handleClose: () => Promise<void>;
}

/** The live connections of one server process. The fake backend runs it too, on a store in memory. */
export class LiveHub {
  private readonly connections = new Set<LiveConnection>();
  private readonly subscribersByUserId = new Map<string, Set<LiveConnection>>();

  constructor(
    private readonly store: LiveStore,
    private readonly reportError: (error: unknown) => void,
  ) {}

  acceptSocket(options: ConnectionOptions): SocketHandlers {
    let unsubscribe: (() => void) | undefined;
    const connection: LiveConnection = new LiveConnection(options, {
      store: this.store,
      reportError: this.reportError,
      subscribeToUser: (subjectId) => (unsubscribe = this.subscribeToUser(connection, subjectId)),
    });
    this.connections.add(connection);
    return {
      handleText: (text) => connection.receiveText(text),
      handleClose: async () => {
        await connection.releaseConnection();
        unsubscribe?.();
        this.connections.delete(connection);
      },
    };
  }

  deliverChange(change: PlayerChange): void {
    for (const userId of [change.playerId, change.coachId]) {
      this.subscribersByUserId
        .get(userId)
        ?.forEach((connection) => connection.deliverChange(change));
    }
  }

  interruptConnections(): void {
    for (const connection of this.connections) connection.interruptConnection();
  }

  /** Call every `HEARTBEAT_INTERVAL_MS`. Never rejects. */
  async runHeartbeat(): Promise<void> {
    if (this.connections.size === 0) return;
    for (const connection of this.connections) connection.sendHeartbeat();
    await Promise.all([this.closeSignedOutConnections(), this.renewPresence()]).catch(
      this.reportError,
    );
  }

  /** Returns the function that unsubscribes. */
  private subscribeToUser(connection: LiveConnection, subjectId: string): () => void {
    const ownConnections = [...this.connections].filter(
      ({ caller }) => caller?.userId === connection.caller?.userId,
    );
    if (ownConnections.length > MAX_CONNECTIONS_PER_USER)
      throw new ApiError('limitExceeded', LIVE_MESSAGES.tooManyConnections);

    const subscribers = this.subscribersByUserId.get(subjectId) ?? new Set();
    this.subscribersByUserId.set(subjectId, subscribers.add(connection));
    return () => {
      subscribers.delete(connection);
      if (subscribers.size === 0) this.subscribersByUserId.delete(subjectId);
    };
  }

  private async closeSignedOutConnections(): Promise<void> {
    const signIns = [...this.connections].flatMap((connection) =>
      connection.caller ? [{ id: connection.caller.signInId, connection }] : [],
    );
    const activeIds = new Set(await this.store.getActiveSignInIds(signIns.map(({ id }) => id)));
    for (const { connection } of signIns.filter(({ id }) => !activeIds.has(id))) {
      connection.closeWithError(new ApiError('unauthorized', AUTH_MESSAGES.signedOut));
    }
  }

  /** An entry can expire during a database outage. Its client restores it by rejoining. */
  private async renewPresence(): Promise<void> {
    const connections = [...this.connections].filter(({ hasPresence }) => hasPresence);
    const renewedIds = new Set(await this.store.renewPresence(connections.map(({ id }) => id)));
    for (const connection of connections.filter(({ id }) => !renewedIds.has(id))) {
      connection.interruptConnection();
    }
  }
}
