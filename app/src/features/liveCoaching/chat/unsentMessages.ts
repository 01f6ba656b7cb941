import type { Message } from '@cricket/core/contracts/live';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { SessionFeed } from '../channel/SessionFeed';

export type UnsentMessage = Pick<Message, 'id' | 'text'>;

function getQueryKey(sessionId: string): string[] {
  return ['unsentMessages', sessionId];
}

/** Returns the messages that the server has not confirmed, followed by the draft. */
export function getUnsentMessages(feed: SessionFeed): UnsentMessage[] {
  const { outgoingMessages, draft } = feed.store.getState();
  const text = draft.trim();
  return text ? [...outgoingMessages, { id: 'draft', text }] : outgoingMessages;
}

/** Caches the unsent messages of `feed` for `useRetainedMessages` when the calling component unmounts. */
export function useRetainUnsentMessages(feed: SessionFeed, sessionId: string): void {
  const queryClient = useQueryClient();
  useEffect(
    () => () => void queryClient.setQueryData(getQueryKey(sessionId), getUnsentMessages(feed)),
    [feed, sessionId, queryClient],
  );
}

/** Returns what was unsent when the session ended, except `storedMessages`, whose confirmation was lost. */
export function useRetainedMessages(sessionId: string, storedMessages: Message[]): UnsentMessage[] {
  const { data = [] } = useQuery<UnsentMessage[]>({
    queryKey: getQueryKey(sessionId),
    queryFn: skipToken,
  });
  return data.filter(({ id }) => storedMessages.every((stored) => stored.id !== id));
}
