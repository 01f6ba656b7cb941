import type { Player } from '@cricket/core/contracts/coaching';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { SectionHeader } from '../../ui/SectionHeader';
import { useToday } from '../../ui/useToday';
import { LiveNowCard } from '../liveCoaching/coach/LiveNowCard';
import { LiveNowRow } from '../liveCoaching/coach/LiveNowRow';
import { useLivePlayers, type LivePlayer } from '../liveCoaching/liveQueries';
import { CompareSquadRow } from '../reports/ReportLinks';
import { RosterRow } from '../squad/RosterRow';
import { useRosterItems, type RosterItem } from '../squad/useRosterItems';
import { OwnCoachRow } from './OwnCoachRow';
import { searchPlayers } from './searchPlayers';

type ListItem =
  | { kind: 'live'; key: string; livePlayer: LivePlayer }
  | { kind: 'compare'; key: string }
  | { kind: 'roster'; key: string; rosterItem: RosterItem };

const COMPARE_ITEM: ListItem = { kind: 'compare', key: 'compare' };

function fromLivePlayer(livePlayer: LivePlayer): ListItem {
  return { kind: 'live', key: livePlayer.session.id, livePlayer };
}

function fromRosterItem(rosterItem: RosterItem): ListItem {
  return { kind: 'roster', key: rosterItem.player.id, rosterItem };
}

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
  const listedPlayers = isSearching ? searchPlayers(players, searchText) : players;
  const rosterItems = useRosterItems(listedPlayers, livePlayerIds).map(fromRosterItem);
  // Only the first live player gets a 3D swing, because each canvas is a native surface.
  const [firstLivePlayer, ...otherLivePlayers] = livePlayers;
  const liveItems = otherLivePlayers.map(fromLivePlayer);
  const header = (
    <>
      {firstLivePlayer && <LiveNowCard key={firstLivePlayer.session.id} {...firstLivePlayer} />}
      {liveItems.length > 0 && <SectionHeader title={`Also batting · ${liveItems.length}`} />}
    </>
  );

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.kind === 'live') return <LiveNowRow {...item.livePlayer} />;
    if (item.kind === 'compare') return <CompareSquadRow />;
    const hasLiveBadge = isSearching && livePlayerIds.has(item.rosterItem.player.id);
    return <RosterRow item={item.rosterItem} today={today} hasLiveBadge={hasLiveBadge} />;
  }

  return (
    <List
      data={isSearching ? rosterItems : [...liveItems, COMPARE_ITEM, ...rosterItems]}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={isSearching ? null : header}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title="No match" message="Check the spelling, or invite them." />
      }
      ListFooterComponent={isSearching ? null : <OwnCoachRow />}
      renderItem={renderItem}
    />
  );
}
