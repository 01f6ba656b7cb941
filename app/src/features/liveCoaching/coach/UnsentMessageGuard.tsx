import { useCallback, useState, useSyncExternalStore, type ReactNode } from 'react';
import { DiscardGuard } from '../../../navigation/DiscardGuard';
import { getFirstName } from '../../coaching/coachingText';
import { usePlayerNames } from '../../goals/players/usePlayerNames';
import { getUnsentMessages } from '../chat/unsentMessages';
import type { FollowerState } from './SessionFollower';

/** Asks before the live view closes with an unsent message in any session that has been `selected`. */
export function UnsentMessageGuard({ selected }: Pick<FollowerState, 'selected'>): ReactNode {
  const playerNames = usePlayerNames();
  const [sessions, setSessions] = useState([selected]);
  if (!sessions.includes(selected)) setSessions([...sessions, selected]);

  const subscribeToFeeds = useCallback(
    (onChange: () => void) => {
      const unsubscribers = sessions.map(({ feed }) => feed.store.subscribe(onChange));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [sessions],
  );
  const recipientName = useSyncExternalStore(subscribeToFeeds, () => {
    const session = sessions.find(
      ({ feed }) => !feed.store.getState().refusal && getUnsentMessages(feed).length > 0,
    );
    return session && playerNames.get(session.playerId);
  });

  return (
    <DiscardGuard
      isEnabled={recipientName !== undefined}
      title="Discard your message?"
      message={`What you wrote to ${getFirstName(recipientName ?? '')} hasn’t been sent.`}
    />
  );
}
