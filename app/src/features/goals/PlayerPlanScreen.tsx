import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { StackHeader } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { usePlayers } from '../coaching/playerQueries';
import { UnlinkedPlayerScreen } from '../coaching/UnlinkedPlayerScreen';
import { PlayerPlan } from './PlayerPlan';

export function PlayerPlanScreen({ navigation, route }: ScreenProps<'PlayerPlan'>): ReactNode {
  const playersQuery = usePlayers();
  const player = playersQuery.data?.find(({ id }) => id === route.params.playerId);
  if (!player) return <UnlinkedPlayerScreen playersQuery={playersQuery} />;
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title="Goals and schedule" subtitle={player.displayName}>
          <IconButton
            icon={Plus}
            label="New goal"
            onPress={() => navigation.navigate('GoalForm', { playerIds: [player.id] })}
          />
        </StackHeader>
      }
    >
      <PlayerPlan playerId={player.id} />
    </Screen>
  );
}
