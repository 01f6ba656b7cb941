import type { Session } from '@cricket/core/contracts/session';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatClock } from '../../../ui/format';
import { StackHeader } from '../../../ui/Header';
import { LiveBadge } from '../../../ui/LiveBadge';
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
      {session?.state === 'live' && presence?.sensorStatus && <LiveBadge />}
    </StackHeader>
  );
}
