import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { StackHeader } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { PlayerPlan } from './PlayerPlan';
import { usePlayersTitle } from './players/usePlayerNames';
import { usePlanRefresh } from './usePlanRefresh';

export function PlayerPlanScreen({ navigation, route }: ScreenProps<'PlayerPlan'>): ReactNode {
  const playerIds = [route.params.playerId];
  const playerName = usePlayersTitle(playerIds);
  usePlanRefresh();
  return (
    <Screen
      header={
        <StackHeader title="Goals and schedule" subtitle={playerName}>
          <IconButton
            icon={Plus}
            label="New goal"
            background="surfaceRaised"
            onPress={() => navigation.navigate('GoalForm', { playerIds })}
          />
        </StackHeader>
      }
    >
      <PlayerPlan playerId={route.params.playerId} />
    </Screen>
  );
}
