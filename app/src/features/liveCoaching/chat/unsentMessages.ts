import type { Message } from '@cricket/core/contracts/live';
import type { Database } from '@nozbe/watermelondb';
import { from, type Observable } from 'rxjs';
import {
  readUnsentChat,
  saveUnsentChat,
  type UnsentChat,
  type UnsentMessage,
} from '../../../database/unsentChat';
import { useDatabaseQuery } from '../../../database/useDatabaseQuery';
import type { SessionFeed } from '../channel/SessionFeed';

/** Returns the messages that the server has not confirmed, followed by the draft. */
export function getUnsentMessages({ outgoingMessages, draft }: UnsentChat): UnsentMessage[] {
  const text = draft.trim();
  return text ? [...outgoingMessages, { id: 'draft', text }] : outgoingMessages;
}

/** The chat stays on screen and can still be sent, so the user is not interrupted. */
function reportStorageError(error: unknown): void {
  console.warn('Storage of unsent chat failed', error);
}

/** Restores the unsent chat of the feed's session, then stores each change to it. Never rejects. */
export function persistUnsentChat(database: Database, feed: SessionFeed): Promise<void> {
  const { sessionId } = feed;
  feed.store.subscribe(({ outgoingMessages, draft }, previous) => {
    if (outgoingMessages === previous.outgoingMessages && draft === previous.draft) return;
    saveUnsentChat(database, sessionId, { outgoingMessages, draft }).catch(reportStorageError);
  });
  return readUnsentChat(database, sessionId).then(
    (chat) => feed.restoreUnsentChat(chat),
    reportStorageError,
  );
}

function observeUnsentMessages(database: Database, sessionId: string): Observable<UnsentMessage[]> {
  return from(readUnsentChat(database, sessionId).then(getUnsentMessages));
}

/** Returns a session's stored unsent messages, except `sentMessages`, whose confirmation was lost. */
export function useUnsentMessages(sessionId: string, sentMessages: Message[]): UnsentMessage[] {
  const { data = [] } = useDatabaseQuery(observeUnsentMessages, sessionId);
  return data.filter(({ id }) => sentMessages.every((sent) => sent.id !== id));
}
