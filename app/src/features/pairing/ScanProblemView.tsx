import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { SettingsPage } from '../../services/Bluetooth';
import { useServices } from '../../services/Services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { IconSource } from '../../ui/Icon';
import type { ScanProblem } from './useSensorScan';

const PROBLEMS: Record<
  ScanProblem,
  { icon: IconSource; title: string; message: string; settingsPage?: SettingsPage }
> = {
  off: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth so this phone can find your bat sensor.',
    settingsPage: 'bluetooth',
  },
  unauthorized: {
    icon: BluetoothOff,
    title: 'Bluetooth isn’t allowed',
    message: 'Allow this app to use Bluetooth and find nearby devices in Settings.',
    settingsPage: 'app',
  },
  locationOff: {
    icon: MapPinOff,
    title: 'Location is off',
    message:
      'This phone only finds Bluetooth sensors while Location is on. We never use your position.',
    settingsPage: 'location',
  },
  unsupported: {
    icon: BluetoothOff,
    title: 'No Bluetooth here',
    message: 'The sensor needs a phone with Bluetooth Low Energy.',
  },
  scanFailed: {
    icon: BluetoothSearching,
    title: 'Couldn’t search',
    message: 'Wait half a minute, then try again.',
  },
  nothingFound: {
    icon: BluetoothSearching,
    title: 'No sensors found',
    message: 'Tap the bat on the ground to wake the sensor, and hold it next to your phone.',
  },
};

export function ScanProblemView({
  problem,
  onRetry,
}: {
  problem: ScanProblem;
  onRetry: () => void;
}): ReactNode {
  const { bluetooth } = useServices();
  const { icon, title, message, settingsPage } = PROBLEMS[problem];

  // Unlike the Bluetooth state, the location switch reports no change.
  useEffect(() => {
    if (problem !== 'locationOff') return undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onRetry();
    });
    return () => subscription.remove();
  }, [problem, onRetry]);

  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={
        settingsPage && {
          title: 'Open settings',
          onPress: () => bluetooth.openSettings(settingsPage),
        }
      }
    >
      <Button title="Try again" variant={settingsPage ? 'quiet' : 'primary'} onPress={onRetry} />
    </EmptyState>
  );
}
