import type { ReactNode } from 'react';
import { useStackNavigation } from '../../../navigation/routes';
import { Avatar } from '../../../ui/Avatar';
import { ListRow } from '../../../ui/ListRow';
import { LiveBadge } from '../../../ui/LiveBadge';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useUser } from '../../profile/useUser';
import type { LivePlayer } from '../liveQueries';
import { describeProgress } from './describeProgress';
import { LiveNowCard } from './LiveNowCard';

/** Only the first player gets a 3D swing, because each canvas is a native surface. */
export function LiveNowList({ livePlayers }: { livePlayers: LivePlayer[] }): ReactNode {
  const navigation = useStackNavigation();
  const { speedUnit } = useUser();
  const [first, ...others] = livePlayers;
  if (!first) return null;

  function watchPlayer({ session }: LivePlayer): void {
    navigation.navigate('WatchLive', { playerId: session.playerId, sessionId: session.id });
  }

  return (
    <>
      <LiveNowCard key={first.session.id} {...first} onWatch={() => watchPlayer(first)} />
      {others.length > 0 && <SectionHeader title={`Also batting · ${others.length}`} />}
      {others.map((livePlayer) => (
        <ListRow
          key={livePlayer.session.id}
          title={livePlayer.displayName}
          subtitle={describeProgress(livePlayer, speedUnit)}
          label={`Watch ${livePlayer.displayName} live`}
          leading={<Avatar name={livePlayer.displayName} />}
          trailing={<LiveBadge text="Live now" />}
          onPress={() => watchPlayer(livePlayer)}
        />
      ))}
    </>
  );
}
