import type { Session } from '@cricket/core/contracts/session';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatClock } from '../../../ui/format';
import { StackHeader } from '../../../ui/Header';
import { LiveBadge } from '../../../ui/LiveBadge';
import { StatusPill } from '../../../ui/StatusPill';
import { SPACING } from '../../../ui/theme';
import { useCurrentTime } from '../../../ui/useCurrentTime';
import { MuteButton } from '../../handsFree/MuteButton';
import { getSessionTitle } from '../../sessions/sessionText';
import type { SessionFeed } from '../channel/SessionFeed';

function formatSubtitle(session: Session, time: number): string {
  const durationMs = (session.endedAt ?? time) - session.startedAt;
  return `${getSessionTitle(session)} · ${formatClock(durationMs)}`;
}

export function WatchHeader({ feed, title }: { feed: SessionFeed; title: string }): ReactNode {
  const { session, presence } = useStore(feed.store);
  const time = useCurrentTime(1000);
  return (
    <StackHeader title={title} subtitle={session ? formatSubtitle(session, time) : undefined}>
      {session?.chase && <MuteButton />}
      <View style={styles.status}>
        {session?.state === 'live' && presence?.sensorStatus && <LiveBadge />}
        {session && session.state !== 'live' && (
          <StatusPill icon={Flag} text="Ended" color="textPrimary" />
        )}
      </View>
    </StackHeader>
  );
}

const styles = StyleSheet.create({ status: { marginRight: SPACING.xs } });
