import { getWeekStart, type LocalDate } from '@cricket/core/calendar/localDate';
import type { Session } from '@cricket/core/contracts/session';
import { groupItems } from '@cricket/core/groupItems';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { RefreshControlProps } from 'react-native';
import type { SessionSyncState } from '../../sync/useSyncStatus';
import { formatCount, formatWeek } from '../../ui/format';
import { List } from '../../ui/List';
import { SectionHeader } from '../../ui/SectionHeader';
import { useToday } from '../../ui/useToday';
import { SessionRow } from './SessionRow';

interface WeekItem {
  type: 'week';
  id: LocalDate;
  /** Null while some of the week's sessions may be on the next page. */
  sessionCount: number | null;
}

type ListItem = WeekItem | { type: 'session'; id: string; session: Session };

function toListItems(sessions: Session[], hasNextPage: boolean): ListItem[] {
  const weeks = groupItems(sessions, ({ localDate }) => getWeekStart(localDate));
  return weeks.flatMap((weekSessions, index): ListItem[] => [
    {
      type: 'week',
      id: getWeekStart(weekSessions[0].localDate),
      sessionCount: hasNextPage && index === weeks.length - 1 ? null : weekSessions.length,
    },
    ...weekSessions.map((session): ListItem => ({ type: 'session', id: session.id, session })),
  ]);
}

interface SessionListProps {
  /** Newest first. */
  sessions: Session[];
  header: ReactElement;
  /** For the user's own sessions. */
  getSyncState?: (session: Session) => SessionSyncState;
  refreshControl?: ReactElement<RefreshControlProps>;
  hasNextPage: boolean;
  onLoadNextPage: () => void;
  onOpenSession: (session: Session) => void;
}

export function SessionList({
  sessions,
  header,
  getSyncState,
  refreshControl,
  hasNextPage,
  onLoadNextPage,
  onOpenSession,
}: SessionListProps): ReactNode {
  const today = useToday();
  const items = useMemo(() => toListItems(sessions, hasNextPage), [sessions, hasNextPage]);
  return (
    <List
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      onEndReached={hasNextPage ? onLoadNextPage : undefined}
      renderItem={({ item }) =>
        item.type === 'week' ? (
          <SectionHeader
            title={formatWeek(item.id, today)}
            detail={item.sessionCount ? formatCount(item.sessionCount, 'session') : undefined}
          />
        ) : (
          <SessionRow
            session={item.session}
            today={today}
            syncState={getSyncState?.(item.session)}
            onPress={() => onOpenSession(item.session)}
          />
        )
      }
    />
  );
}
