import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/Services';
import { Banner } from '../../ui/Banner';
import { useSensorLink } from './RecordingProvider';

interface BluetoothBannerProps {
  message?: string;
  fallback?: ReactNode;
}

/** Offers the system settings while Bluetooth is off or not allowed, and renders `fallback` otherwise. */
export function BluetoothBanner({
  message = 'The sensor stores your shots.',
  fallback,
}: BluetoothBannerProps): ReactNode {
  const { bluetooth } = useServices();
  const bluetoothState = useStore(useSensorLink().bluetoothStore);
  if (bluetoothState !== 'off' && bluetoothState !== 'unauthorized') return fallback;

  const isOff = bluetoothState === 'off';
  return (
    <Banner
      icon={BluetoothOff}
      title={isOff ? 'Bluetooth is off' : 'Bluetooth isn’t allowed'}
      message={message}
      action={{
        title: 'Settings',
        onPress: () => bluetooth.openSettings(isOff ? 'bluetooth' : 'app'),
      }}
    />
  );
}
