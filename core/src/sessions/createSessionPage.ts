import { canViewSession, type Access } from '../access/access';
import { SESSION_PAGE_ROW_COUNT, type Session, type SessionCursor } from '../contracts/session';

/** `sessions` are those after the previous page, newest first. A surplus row means that a page follows. */
export function createSessionPage(
  sessions: Session[],
  access: Access,
): { sessions: Session[]; nextCursor: SessionCursor | null } {
  const pageSessions = sessions.slice(0, SESSION_PAGE_ROW_COUNT);
  const lastSession = pageSessions[pageSessions.length - 1];
  return {
    sessions: pageSessions.filter((session) => canViewSession(access, session)),
    nextCursor:
      sessions.length > pageSessions.length ? `${lastSession.startedAt}_${lastSession.id}` : null,
  };
}

export function parseSessionCursor(cursor: SessionCursor): Pick<Session, 'startedAt' | 'id'> {
  const [startedAt, id] = cursor.split('_');
  return { startedAt: Number(startedAt), id };
}
