import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { useSensorLink } from '../recording/RecordingProvider';

/** Offers a manual reconnection after the automatic attempts have timed out. */
export function DisconnectedBanner(): ReactNode {
  const link = useSensorLink();
  return (
    <Banner
      icon={BluetoothOff}
      title="Sensor disconnected"
      message="Wake it with a tap of the bat."
      action={{ title: 'Reconnect', onPress: () => link.reconnectSensor() }}
    />
  );
}
