import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { observeRecording } from '../../database/recordings';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { Banner } from '../../ui/Banner';
import { DisconnectedBanner } from '../pairing/DisconnectedBanner';
import { BluetoothBanner } from './BluetoothBanner';
import { CountdownRing } from './CountdownRing';
import { RECONNECT_TIMEOUT_MS } from './link/Reconnector';
import { useRecorder, useSensorLink } from './RecordingProvider';
import { describeLostShots, PROBLEM_TEXTS, STORAGE_FAILURE_TEXT } from './recordingText';

/** Shows the most urgent problem of the live session, if it has one. */
export function RecordingBanners(): ReactNode {
  const recorder = useRecorder();
  const { status } = useStore(useSensorLink().store);
  const { liveSessionId } = useStore(recorder.store);
  const isStorageFailing = useStore(recorder.storageStore).isFailing;

  if (isStorageFailing) return <Banner icon={TriangleAlert} {...STORAGE_FAILURE_TEXT} />;
  if (status !== 'connected') return <BluetoothBanner fallback={<ConnectionBanner />} />;
  return liveSessionId && <ShotProblemBanner key={liveSessionId} sessionId={liveSessionId} />;
}

function ConnectionBanner(): ReactNode {
  const linkState = useStore(useSensorLink().store);
  if (linkState.status === 'reconnecting') {
    return (
      <Banner
        icon={BluetoothOff}
        title="Sensor disconnected – reconnecting"
        message="Keep batting. The sensor stores shots."
      >
        <CountdownRing deadline={linkState.deadline} durationMs={RECONNECT_TIMEOUT_MS} />
      </Banner>
    );
  }
  return <DisconnectedBanner />;
}

function ShotProblemBanner({ sessionId }: { sessionId: string }): ReactNode {
  const { problem } = useStore(useRecorder().store);
  const lostShotCount = useDatabaseQuery(observeRecording, sessionId).data?.lostShotCount ?? 0;
  const [dismissedCount, setDismissedCount] = useState(0);

  if (lostShotCount > dismissedCount) {
    return (
      <Banner
        icon={TriangleAlert}
        {...describeLostShots(lostShotCount - dismissedCount)}
        action={{ title: 'OK', onPress: () => setDismissedCount(lostShotCount) }}
      />
    );
  }
  return problem && <Banner icon={TriangleAlert} {...PROBLEM_TEXTS[problem]} />;
}
