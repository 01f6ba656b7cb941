import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../services/Services';
import { Banner } from '../../../ui/Banner';
import { OFFLINE_TITLE } from '../../coaching/coachingText';
import type { SessionFeed } from '../channel/SessionFeed';

const CATCH_UP_MESSAGE = 'Shots and messages you miss will catch up.';

/** Says why no shots are arriving. Renders nothing while both phones are connected. */
export function WatchBanner({ feed, name }: { feed: SessionFeed; name: string }): ReactNode {
  const { isOnline } = useStore(useServices().network);
  const { connection, session, presence } = useStore(feed.store);
  if (session?.state !== 'live') return null;
  if (!isOnline) return <Banner icon={WifiOff} title={OFFLINE_TITLE} message={CATCH_UP_MESSAGE} />;
  if (connection === 'rejoining')
    return (
      <Banner icon={RefreshCw} title="Connection lost – rejoining" message={CATCH_UP_MESSAGE} />
    );
  if (presence && !presence.sensorStatus)
    return (
      <Banner
        icon={WifiOff}
        title={`${name}’s phone is offline`}
        message="Shots arrive when it’s back online."
      />
    );
  return null;
}
