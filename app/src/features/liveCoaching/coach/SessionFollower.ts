import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ChannelDependencies } from '../channel/ChannelClient';
import { SessionFeed } from '../channel/SessionFeed';

export const MAX_FOLLOWED_SESSION_COUNT = 12;

export interface SessionTarget {
  playerId: string;
  sessionId: string;
}

interface FollowedSession extends SessionTarget {
  feed: SessionFeed;
}

export interface FollowerState {
  selected: FollowedSession;
  /** The sessions whose player has written since the coach last had them selected. */
  unreadSessionIds: string[];
}

/** Stays in the channel of each session that a coach has selected, so that switching back is instant. */
export class SessionFollower {
  readonly store: StoreApi<FollowerState>;
  /** Least recently selected first. */
  private followedSessions: FollowedSession[];

  constructor(
    private readonly dependencies: ChannelDependencies,
    firstTarget: SessionTarget,
  ) {
    const selected = this.createFollowedSession(firstTarget);
    this.followedSessions = [selected];
    this.store = createStore<FollowerState>(() => ({ selected, unreadSessionIds: [] }));
  }

  joinChannels(): void {
    for (const { feed } of this.followedSessions) feed.joinChannel();
  }

  leaveChannels(): void {
    for (const { feed } of this.followedSessions) feed.leaveChannel();
  }

  selectSession(target: SessionTarget): void {
    let selected = this.followedSessions.find(({ sessionId }) => sessionId === target.sessionId);
    if (!selected) {
      selected = this.createFollowedSession(target);
      selected.feed.joinChannel();
    }
    const otherSessions = this.followedSessions.filter((followed) => followed !== selected);
    if (otherSessions.length >= MAX_FOLLOWED_SESSION_COUNT)
      otherSessions.shift()?.feed.leaveChannel();
    this.followedSessions = [...otherSessions, selected];
    const { unreadSessionIds } = this.store.getState();
    this.store.setState({
      selected,
      unreadSessionIds: unreadSessionIds.filter((id) => id !== target.sessionId),
    });
  }

  private createFollowedSession({ playerId, sessionId }: SessionTarget): FollowedSession {
    const feed = new SessionFeed(this.dependencies, sessionId);
    feed.store.subscribe(({ refusal, messages }, previous) => {
      // The session was deleted or the link was revoked, so rejoining cannot succeed.
      if (refusal?.code === 'notFound' && refusal !== previous.refusal) feed.leaveChannel();
      const newMessages = messages?.slice(previous.messages?.length) ?? [];
      if (newMessages.some(({ senderId }) => senderId === playerId)) this.markUnread(sessionId);
    });
    return { playerId, sessionId, feed };
  }

  private markUnread(sessionId: string): void {
    const { selected, unreadSessionIds } = this.store.getState();
    if (selected.sessionId === sessionId || unreadSessionIds.includes(sessionId)) return;
    this.store.setState({ unreadSessionIds: [...unreadSessionIds, sessionId] });
  }
}
