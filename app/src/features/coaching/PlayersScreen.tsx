import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { OwnCoachRow } from './OwnCoachRow';
import { PlayerList } from './PlayerList';
import { usePlayers } from './playerQueries';
import { PlayersHeader } from './PlayersHeader';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export function PlayersScreen(): ReactNode {
  const navigation = useStackNavigation();
  const query = usePlayers();
  useRefetchOnFocus(query);
  const [searchText, setSearchText] = useState<string | null>(null);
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
        <PlayersHeader searchText={searchText} onSearch={setSearchText} onInvite={openInvites} />
      }
    >
      <PlayerList players={query.data} searchText={searchText} />
    </Screen>
  );
}
