import { HEARTBEAT_INTERVAL_MS, type PlayerChange } from '@cricket/core/contracts/live';
import { Client } from 'pg';
import type { Database } from '../database/database';
import { NOTIFICATION_CHANNEL } from './notifications';

interface ChangeHandlers {
  onChange: (change: PlayerChange) => void;
  /** Called when changes may have been missed. The next `startListening` connects again. */
  onDisconnect: () => void;
}

/** Receives the notifications of every server process, on a connection outside the pool. */
export class ChangeListener {
  private connection: { client: Client; listening: Promise<void> } | null = null;

  constructor(
    private readonly database: Database,
    private readonly handlers: ChangeHandlers,
  ) {}

  startListening(): Promise<void> {
    if (!this.connection) {
      const { options } = this.database.$client;
      const client = new Client({
        ...options,
        application_name: 'live-listener',
        query_timeout: HEARTBEAT_INTERVAL_MS,
      });
      this.connection = { client, listening: this.connectClient(client) };
    }
    return this.connection.listening;
  }

  /** A connection that only listens would never notice that its peer is gone. Never rejects. */
  async probeConnection(): Promise<void> {
    if (!this.connection) return;
    const { client, listening } = this.connection;
    await listening.then(() => client.query('SELECT 1')).catch(() => this.discardClient(client));
  }

  async stopListening(): Promise<void> {
    if (this.connection) await this.discardClient(this.connection.client);
  }

  private async connectClient(client: Client): Promise<void> {
    client.on('notification', ({ payload }) => {
      if (payload) this.handlers.onChange(JSON.parse(payload) as PlayerChange);
    });
    client.on('error', () => void this.discardClient(client));
    try {
      await client.connect();
      await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
    } catch (error) {
      await this.discardClient(client);
      throw error;
    }
  }

  private async discardClient(client: Client): Promise<void> {
    if (this.connection?.client !== client) return;
    this.connection = null;
    this.handlers.onDisconnect();
    await client.end();
  }
}
