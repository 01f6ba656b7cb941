import type { Player } from '@cricket/core/contracts/coaching';
import type { ReactNode } from 'react';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { BatIcon } from '../../ui/illustrations/BatIcon';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useToday } from '../../ui/useToday';
import { PlayerPlanRow } from '../goals/PlayerPlanRow';
import { LiveNowCard } from '../liveCoaching/coach/LiveNowCard';
import { useLivePlayers } from '../liveCoaching/liveQueries';
import { PlayerReportRow } from '../reports/ReportLinks';
import { SessionList } from '../sessions/SessionList';
import { SharedVideosRow } from '../sharing/viewing/SharedVideosRow';
import { describeLastSession, getFirstName } from './coachingText';
import { usePlayers, usePlayerSessions } from './playerQueries';
import { RecentForm } from './RecentForm';
import { StaleDataBanner } from './StaleDataBanner';
import { UnlinkedPlayerScreen } from './UnlinkedPlayerScreen';
import { UnlinkPlayerButton } from './UnlinkPlayerButton';

const HAND_LABELS = { right: 'Right-handed', left: 'Left-handed' };

export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactNode {
  const playersQuery = usePlayers();
  const player = playersQuery.data?.find(({ id }) => id === route.params.playerId);
  if (!player) return <UnlinkedPlayerScreen playersQuery={playersQuery} />;
  return <LinkedPlayerScreen player={player} />;
}

function LinkedPlayerScreen({ player }: { player: Player }): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const query = usePlayerSessions(player.id);
  const livePlayers = useLivePlayers().filter(({ session }) => session.playerId === player.id);
  const header = (
    <StackHeader
      title={player.displayName}
      subtitle={`${HAND_LABELS[player.battingHand]} · ${describeLastSession(player, today)}`}
    >
      <UnlinkPlayerButton player={player} />
    </StackHeader>
  );
  const overview = (
    <>
      <StaleDataBanner query={query} />
      {livePlayers.map((livePlayer) => (
        <LiveNowCard key={livePlayer.session.id} {...livePlayer} />
      ))}
      <RecentForm sessions={query.data ?? []} />
      <PlayerPlanRow playerId={player.id} />
      <PlayerReportRow playerId={player.id} />
      <SharedVideosRow playerId={player.id} />
    </>
  );

  if (!query.data?.length)
    return (
      <Screen header={header}>
        {overview}
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={BatIcon}
              title="No sessions yet"
              message={`${getFirstName(player.displayName)}’s sessions will appear here.`}
            />
          )}
        </QueryView>
      </Screen>
    );

  return (
    <Screen header={header} isScrollable={false}>
      <SessionList
        sessions={query.data}
        header={overview}
        hasNextPage={query.hasNextPage}
        onLoadNextPage={() => query.fetchNextPage({ cancelRefetch: false })}
        onOpenSession={({ id }) =>
          navigation.navigate('SessionSummary', { sessionId: id, playerId: player.id })
        }
      />
    </Screen>
  );
}
