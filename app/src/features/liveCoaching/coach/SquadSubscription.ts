import {
  SQUAD_CHANNEL_PATH,
  type LiveSession,
  type PlayerChange,
  type ServerEvent,
} from '@cricket/core/contracts/live';
import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { INVITES_QUERY_KEY } from '../../coaching/inviteQueries';
import {
  ALL_PLAYER_QUERIES_KEY,
  getPlayerQueryKey,
  PLAYERS_QUERY_KEY,
} from '../../coaching/playerQueries';
import { ChannelClient, type ChannelDependencies } from '../channel/ChannelClient';
import { LIVE_SESSIONS_QUERY_KEY } from '../liveQueries';
import { MIN_REFETCH_INTERVAL_MS, SQUAD_REJOIN_DELAY_MS } from './squadTiming';

const SQUAD_QUERY_KEYS = [PLAYERS_QUERY_KEY, LIVE_SESSIONS_QUERY_KEY, INVITES_QUERY_KEY];

/** Keeps a coach's cached queries current, by refetching what the squad channel reports as changed. */
export class SquadSubscription {
  private readonly client: ChannelClient;
  private readonly staleKeysByHash = new Map<string, QueryKey>();
  private isRefetching = false;
  private intervalTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    dependencies: ChannelDependencies,
    private readonly queryClient: QueryClient,
  ) {
    const listener = { onEvent: (event: ServerEvent) => this.handleEvent(event) };
    this.client = new ChannelClient(
      dependencies,
      SQUAD_CHANNEL_PATH,
      listener,
      SQUAD_REJOIN_DELAY_MS,
    );
  }

  /** Returns the function that unsubscribes. */
  subscribeToChanges(): () => void {
    this.client.joinChannel();
    return () => {
      this.client.leaveChannel();
      clearTimeout(this.intervalTimer);
    };
  }

  private handleEvent(event: ServerEvent): void {
    // The channel does not replay the changes made before a join.
    if (event.type === 'joined') this.markStale(...SQUAD_QUERY_KEYS, ALL_PLAYER_QUERIES_KEY);
    if (event.type === 'changes') event.changes.forEach((change) => this.applyChange(change));
    void this.refetchStaleQueries();
  }

  private applyChange({ playerId, topic }: PlayerChange): void {
    const playerKey = getPlayerQueryKey(playerId);
    if (topic === 'links') {
      void this.queryClient.resetQueries({ queryKey: playerKey });
      for (const queryKey of SQUAD_QUERY_KEYS) void this.refetchQueries(queryKey);
    } else if (topic === 'presence') {
      this.markStale(LIVE_SESSIONS_QUERY_KEY);
    } else if (topic === 'shots' && this.isPlayerLive(playerId)) {
      // The queries over the whole squad wait for the end of the session.
      this.markStale(LIVE_SESSIONS_QUERY_KEY, playerKey);
    } else {
      this.markStale(LIVE_SESSIONS_QUERY_KEY, playerKey, PLAYERS_QUERY_KEY);
    }
  }

  private isPlayerLive(playerId: string): boolean {
    const liveSessions = this.queryClient.getQueryData<LiveSession[]>(LIVE_SESSIONS_QUERY_KEY);
    return liveSessions?.some(({ session }) => session.playerId === playerId) ?? false;
  }

  private markStale(...queryKeys: QueryKey[]): void {
    for (const queryKey of queryKeys) this.staleKeysByHash.set(hashKey(queryKey), queryKey);
  }

  /** Waits for each round, because an invalidation would cancel a slow request of the round before. */
  private async refetchStaleQueries(): Promise<void> {
    if (this.isRefetching || this.staleKeysByHash.size === 0) return;
    this.isRefetching = true;
    const queryKeys = [...this.staleKeysByHash.values()];
    this.staleKeysByHash.clear();
    await Promise.all(queryKeys.map((queryKey) => this.refetchQueries(queryKey)));
    this.intervalTimer = setTimeout(() => {
      this.isRefetching = false;
      void this.refetchStaleQueries();
    }, MIN_REFETCH_INTERVAL_MS);
  }

  /** Without the cancellation, a first load in flight would stand in for the refetch, with older data. */
  private async refetchQueries(queryKey: QueryKey): Promise<void> {
    await this.queryClient.cancelQueries({ queryKey });
    await this.queryClient.invalidateQueries({ queryKey });
  }
}
