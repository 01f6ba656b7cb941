import type { Message } from '@cricket/core/contracts/live';
import type { Database } from '@nozbe/watermelondb';

export type UnsentMessage = Pick<Message, 'id' | 'text'>;

/** What the user has written in a session's chat that the server has not confirmed. */
export interface UnsentChat {
  outgoingMessages: UnsentMessage[];
  draft: string;
}

const EMPTY_CHAT = { outgoingMessages: [], draft: '' };

function getStorageKey(sessionId: string): string {
  return `unsentChat/${sessionId}`;
}

export async function readUnsentChat(database: Database, sessionId: string): Promise<UnsentChat> {
  return (await database.localStorage.get<UnsentChat>(getStorageKey(sessionId))) ?? EMPTY_CHAT;
}

export function saveUnsentChat(
  database: Database,
  sessionId: string,
  chat: UnsentChat,
): Promise<void> {
  return chat.outgoingMessages.length === 0 && chat.draft === ''
    ? deleteUnsentChat(database, sessionId)
    : database.localStorage.set(getStorageKey(sessionId), chat);
}

export function deleteUnsentChat(database: Database, sessionId: string): Promise<void> {
  return database.localStorage.remove(getStorageKey(sessionId));
}
