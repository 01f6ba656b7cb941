import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { TabHeader } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { usePlayers } from '../coaching/playerQueries';
import { TabHeaderButton } from '../coaching/TabHeaderButton';
import { useUser } from '../profile/useUser';
import { PlanFallback } from './PlanList';
import { PlayerPlan } from './PlayerPlan';
import { PlayerSwitcher } from './players/PlayerSwitcher';
import { SquadPlan } from './squad/SquadPlan';
import { usePeriodicSync } from './usePeriodicSync';

export function GoalsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const user = useUser();
  const playersQuery = usePlayers();
  const [chosenId, setChosenId] = useState<string | null>(null);
  usePeriodicSync();

  const linkedIds = playersQuery.data?.map(({ id }) => id) ?? [];
  const hasSquad = user.role === 'coach' && playersQuery.data?.length !== 0;
  // Null is the whole squad, which also replaces a chosen player who is no longer linked.
  const playerId = hasSquad
    ? ([user.id, ...linkedIds].find((id) => id === chosenId) ?? null)
    : user.id;
  const playerIds = playerId === null ? linkedIds : [playerId];

  function openReport(): void {
    if (playerId === null) navigation.navigate('Squad');
    else navigation.navigate('Report', playerId === user.id ? undefined : { playerId });
  }

  function renderPlan(): ReactNode {
    if (playerId !== null) return <PlayerPlan key={playerId} playerId={playerId} />;
    if (!playersQuery.data) return <PlanFallback query={playersQuery} />;
    return <SquadPlan playerIds={linkedIds} />;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title="Goals">
          <IconButton icon={ChartLine} label="Reports" onPress={openReport} />
          <TabHeaderButton
            title="New goal"
            icon={Plus}
            isDisabled={playerIds.length === 0}
            onPress={() => navigation.navigate('GoalForm', { playerIds })}
          />
        </TabHeader>
      }
    >
      {hasSquad && <PlayerSwitcher playerId={playerId} onChange={setChosenId} />}
      {renderPlan()}
    </Screen>
  );
}
