import type { Player } from '@cricket/core/contracts/coaching';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { List } from '../../ui/List';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextField } from '../../ui/TextField';
import { useToday } from '../../ui/useToday';
import { OwnCoachRow } from './OwnCoachRow';
import { usePlayers } from './playerQueries';
import { PlayerRow } from './PlayerRow';
import { searchPlayers } from './searchPlayers';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export function PlayersScreen(): ReactNode {
  const navigation = useStackNavigation();
  const query = usePlayers();
  useRefetchOnFocus(query);
  const openInvites = (): void => navigation.navigate('Invites');

  if (!query.data)
    return (
      <Screen header={<TabHeader title="Players" />}>
        <QueryFallback query={query} />
      </Screen>
    );

  if (query.data.length === 0)
    return (
      <Screen header={<TabHeader title="Players" />}>
        <EmptyState
          icon={Users}
          title="No players yet – invite your first"
          message="Watch their sessions live from anywhere, advise between shots and follow their progress."
          action={{ title: 'Invite a player', icon: UserPlus, onPress: openInvites }}
        />
        <OwnCoachRow />
      </Screen>
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title="Players">
          <Button
            isCompact
            variant="secondary"
            title="Invite"
            label="Invite a player"
            icon={UserPlus}
            onPress={openInvites}
          />
        </TabHeader>
      }
    >
      <PlayerList players={query.data} />
    </Screen>
  );
}

function PlayerList({ players }: { players: Player[] }): ReactNode {
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const matches = searchPlayers(players, searchText);
  return (
    <List
      data={matches}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <>
          <TextField
            isLabelHidden
            label="Search players"
            placeholder="Search players"
            value={searchText}
            onChangeText={setSearchText}
          />
          <SectionHeader title={`Squad · ${matches.length}`} />
        </>
      }
      ListFooterComponent={<OwnCoachRow />}
      renderItem={({ item }) => <PlayerRow player={item} today={today} />}
    />
  );
}
