import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { observeRecording } from '../../database/recordings';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useServices } from '../../services/Services';
import { Banner } from '../../ui/Banner';
import { DisconnectedBanner } from '../pairing/DisconnectedBanner';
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
  if (status !== 'connected') return <ConnectionBanner />;
  return liveSessionId && <ShotProblemBanner key={liveSessionId} sessionId={liveSessionId} />;
}

function ConnectionBanner(): ReactNode {
  const { bluetooth } = useServices();
  const link = useSensorLink();
  const linkState = useStore(link.store);
  const bluetoothState = useStore(link.bluetoothStore);

  if (bluetoothState === 'off' || bluetoothState === 'unauthorized') {
    const isOff = bluetoothState === 'off';
    return (
      <Banner
        icon={BluetoothOff}
        title={isOff ? 'Bluetooth is off' : 'Bluetooth isn’t allowed'}
        message="The sensor stores your shots."
        action={{
          title: 'Settings',
          onPress: () => bluetooth.openSettings(isOff ? 'bluetooth' : 'app'),
        }}
      />
    );
  }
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
