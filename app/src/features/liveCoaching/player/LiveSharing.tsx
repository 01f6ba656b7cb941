import type { Coach } from '@cricket/core/contracts/coaching';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../services/Services';
import { Banner } from '../../../ui/Banner';
import { GUTTER } from '../../../ui/theme';
import { getFirstName, OFFLINE_TITLE } from '../../coaching/coachingText';
import { useCoach } from '../../coaching/coachQueries';
import type { SessionWithShots } from '../../sessions/useSessionWithShots';
import { Chat } from '../chat/Chat';
import { ChatSheet } from '../chat/ChatSheet';
import { CoachStrip } from './CoachStrip';
import { useBroadcast } from './useBroadcast';
import { useMessageAnnouncements } from './useMessageAnnouncements';

/** Shares the session that this phone is recording, for as long as it is mounted. */
export function LiveSharing(props: SessionWithShots): ReactNode {
  const coach = useCoach();
  if (coach === undefined) return null;
  if (coach === null)
    return (
      <Banner
        icon={Unlink}
        title="No longer linked to a coach"
        message="Keep batting. Nobody is watching."
      />
    );
  return <Broadcast key={coach.linkId} coach={coach} {...props} />;
}

function Broadcast({ coach, session, shots }: SessionWithShots & { coach: Coach }): ReactNode {
  const feed = useBroadcast(session.id);
  useMessageAnnouncements(feed);
  const { isOnline } = useStore(useServices().network);
  const [isChatOpen, setIsChatOpen] = useState(false);
  const firstName = getFirstName(coach.displayName);
  const offlineBanner = (
    <Banner
      icon={WifiOff}
      title={OFFLINE_TITLE}
      message={`Keep batting. ${firstName} catches up later.`}
    />
  );
  return (
    <>
      {isOnline ? (
        <CoachStrip coach={coach} feed={feed} onPress={() => setIsChatOpen(true)} />
      ) : (
        offlineBanner
      )}
      {isChatOpen && (
        <ChatSheet title={coach.displayName} shots={shots} onClose={() => setIsChatOpen(false)}>
          {(openCue) => (
            <>
              {!isOnline && <View style={{ paddingHorizontal: GUTTER }}>{offlineBanner}</View>}
              <Chat
                feed={feed}
                playerId={session.playerId}
                recipientName={firstName}
                onOpenCue={openCue}
              />
            </>
          )}
        </ChatSheet>
      )}
    </>
  );
}
