import type { Message } from '@cricket/core/contracts/live';
import type { Session } from '@cricket/core/contracts/session';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStackNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { BatIcon } from '../../../ui/illustrations/BatIcon';
import { Column } from '../../../ui/Stack';
import { GUTTER, RADII, SPACING, useTheme } from '../../../ui/theme';
import { ChaseStatus } from '../../chase/ChaseStatus';
import { useChaseAnnouncement } from '../../handsFree/useChaseAnnouncement';
import { CueSheet } from '../../insights/CueSheet';
import { SensorPill } from '../../pairing/SensorStatusPill';
import type { SessionFeed } from '../channel/SessionFeed';
import { Chat } from '../chat/Chat';
import { toSessionTarget } from '../liveQueries';
import { WatchBanner } from './WatchBanner';
import { WatchedShot } from './WatchedShot';

/** The quick replies and the input. */
const CHAT_CONTROLS_HEIGHT = 116;
/** One message, at the default text size. */
const MIN_MESSAGE_LIST_HEIGHT = 60;

interface WatchedSessionProps {
  feed: SessionFeed;
  session: Session;
  /** The player's first name. */
  name: string;
}

export function WatchedSession({ feed, session, name }: WatchedSessionProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const shots = useStore(feed.store, (state) => state.shots);
  const lastReceived = useStore(feed.store, (state) => state.lastReceived);
  const sensorStatus = useStore(feed.store, (state) => state.presence?.sensorStatus);
  const [cue, setCue] = useState<Message | null>(null);
  useChaseAnnouncement({ session, shots });
  const sensorPill = sensorStatus && (
    <SensorPill status={sensorStatus.connection} batteryPercent={sensorStatus.batteryPercent} />
  );
  const chatStyle = {
    backgroundColor: colors.surface,
    minHeight: CHAT_CONTROLS_HEIGHT + fontScale * MIN_MESSAGE_LIST_HEIGHT + insets.bottom,
    paddingBottom: insets.bottom,
  };
  return (
    <>
      <View style={styles.gutter}>
        <WatchBanner feed={feed} name={name} />
        {session.state !== 'live' && <SummaryButton session={session} />}
      </View>
      <ScrollView
        keyboardDismissMode="on-drag"
        style={styles.figures}
        contentContainerStyle={styles.gutter}
      >
        <ChaseStatus session={session} shots={shots} />
        {shots.length > 0 ? (
          <WatchedShot
            session={session}
            shots={shots}
            lastReceived={lastReceived}
            sensorPill={sensorPill}
          />
        ) : (
          <EmptyState
            icon={BatIcon}
            title="No shots yet"
            message={`Each shot appears here in 3D as ${name} plays it.`}
          >
            <Column align="center">{sensorPill}</Column>
          </EmptyState>
        )}
      </ScrollView>
      <View style={[styles.chat, chatStyle]}>
        <Chat feed={feed} playerId={session.playerId} recipientName={name} onOpenCue={setCue} />
      </View>
      {cue && (
        <CueSheet text={cue.text} sentAt={cue.sentAt} shots={shots} onClose={() => setCue(null)} />
      )}
    </>
  );
}

function SummaryButton({ session }: { session: Session }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Button
      isCompact
      title="See session summary"
      onPress={() => navigation.navigate('SessionSummary', toSessionTarget(session))}
    />
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  // The figures take their own height, and scroll only when the chat is at its minimum.
  figures: { flexGrow: 0, flexShrink: 1 },
  chat: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
