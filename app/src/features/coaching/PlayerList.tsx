import type { Player } from '@cricket/core/contracts/coaching';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { useToday } from '../../ui/useToday';
import { LiveNowList } from '../liveCoaching/coach/LiveNowList';
import { useLivePlayers } from '../liveCoaching/liveQueries';
import { CompareSquadRow } from '../reports/ReportLinks';
import { RosterRow } from '../squad/RosterRow';
import { useRosterItems } from '../squad/useRosterItems';
import { OwnCoachRow } from './OwnCoachRow';
import { searchPlayers } from './searchPlayers';

interface PlayerListProps {
  players: Player[];
  /** Null while the search field is closed. */
  searchText: string | null;
}

export function PlayerList({ players, searchText }: PlayerListProps): ReactNode {
  const today = useToday();
  const livePlayers = useLivePlayers();
  const livePlayerIds = new Set(livePlayers.map(({ session }) => session.playerId));
  const isSearching = searchText !== null;
  const items = useRosterItems(searchPlayers(players, searchText ?? ''), livePlayerIds);
  return (
    <List
      data={items}
      keyExtractor={({ player }) => player.id}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        isSearching ? null : (
          <>
            <LiveNowList livePlayers={livePlayers} />
            <CompareSquadRow />
          </>
        )
      }
      ListEmptyComponent={
        <EmptyState icon={SearchX} title="No match" message="Check the spelling, or invite them." />
      }
      ListFooterComponent={isSearching ? null : <OwnCoachRow />}
      renderItem={({ item }) => (
        <RosterRow
          item={item}
          today={today}
          hasLiveBadge={isSearching && livePlayerIds.has(item.player.id)}
        />
      )}
    />
  );
}
