import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { Player } from '@cricket/core/contracts/coaching';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { describeLastSession } from './coachingText';

export function PlayerRow({ player, today }: { player: Player; today: LocalDate }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={player.displayName}
      subtitle={describeLastSession(player, today)}
      leading={<Avatar name={player.displayName} />}
      onPress={() => navigation.navigate('Player', { playerId: player.id })}
    />
  );
}
