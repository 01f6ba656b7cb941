import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionFeed } from '../channel/SessionFeed';
import { getUnsentMessages } from '../chat/unsentMessages';
import type { SessionTarget } from '../liveQueries';

export const MAX_FOLLOWED_SESSION_COUNT = 12;

interface FollowedSession extends SessionTarget {
  feed: SessionFeed;
}

export interface FollowerState {
  selected: FollowedSession;
  /** The sessions whose player has written since the coach last had them selected. */
  unreadSessionIds: string[];
  /** A followed player to whom the coach has written something that has not been sent. */
  unsentRecipientId?: string;
}

/** Stays in the channel of each session that a coach has selected, so that switching back is instant. */
export class SessionFollower {
  readonly store: StoreApi<FollowerState>;
  /** Least recently selected first. */
  private followedSessions: FollowedSession[];

  constructor(
    private readonly createFeed: (sessionId: string) => SessionFeed,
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

  discardUnsentChats(): void {
    for (const { feed } of this.followedSessions) feed.discardUnsentChat();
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
    const feed = this.createFeed(sessionId);
    feed.store.subscribe(({ refusal, messages }, previous) => {
      // The session was deleted or the link was revoked, so rejoining cannot succeed.
      if (refusal?.code === 'notFound' && refusal !== previous.refusal) {
        feed.leaveChannel();
        feed.discardUnsentChat();
      }
      this.updateUnsentRecipient();
      const newMessages = messages?.slice(previous.messages?.length) ?? [];
      if (newMessages.some(({ senderId }) => senderId === playerId)) this.markUnread(sessionId);
    });
    return { playerId, sessionId, feed };
  }

  private updateUnsentRecipient(): void {
    const unsentRecipientId = this.followedSessions.find(
      ({ feed }) => getUnsentMessages(feed.store.getState()).length > 0,
    )?.playerId;
    if (unsentRecipientId !== this.store.getState().unsentRecipientId)
      this.store.setState({ unsentRecipientId });
  }

  private markUnread(sessionId: string): void {
    const { selected, unreadSessionIds } = this.store.getState();
    if (selected.sessionId === sessionId || unreadSessionIds.includes(sessionId)) return;
    this.store.setState({ unreadSessionIds: [...unreadSessionIds, sessionId] });
  }
}
