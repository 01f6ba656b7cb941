import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../ui/Banner';
import { CountdownRing } from './CountdownRing';
import { useRecorder, useSensorLink } from './RecordingProvider';
import { RECONNECT_TIMEOUT_MS } from './SensorLink';
import type { RecordingProblem } from './SessionRecorder';

const PROBLEM_TEXTS: Record<RecordingProblem, { title: string; message: string }> = {
  unreadableSwing: {
    title: 'That swing couldn’t be read',
    message: 'Check that the sensor is tight on the handle.',
  },
  storageFailed: {
    title: 'That shot couldn’t be saved',
    message: 'Free some storage on this phone.',
  },
};

export function RecordingBanners(): ReactNode {
  const link = useSensorLink();
  const linkState = useStore(link.store);
  const { problem } = useStore(useRecorder().store);

  if (linkState.status === 'reconnecting') {
    return (
      <Banner
        icon={BluetoothOff}
        title="Sensor disconnected – reconnecting"
        message="Bring the bat closer to the phone."
      >
        <CountdownRing deadline={linkState.deadline} durationMs={RECONNECT_TIMEOUT_MS} />
      </Banner>
    );
  }
  if (linkState.status === 'disconnected') {
    return (
      <Banner
        icon={BluetoothOff}
        title="Sensor disconnected"
        message="Wake it with a tap of the bat."
        action={{ title: 'Reconnect', onPress: () => link.reconnectSensor() }}
      />
    );
  }
  return problem && <Banner icon={TriangleAlert} {...PROBLEM_TEXTS[problem]} />;
}
