import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactNode } from 'react';
import type { SettingsPage } from '../../services/Bluetooth';
import { useServices } from '../../services/Services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { ScanProblem } from './useSensorScan';

const PROBLEMS: Record<
  ScanProblem,
  { title: string; message: string; settingsPage?: SettingsPage }
> = {
  off: {
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth so this phone can find your bat sensor.',
    settingsPage: 'bluetooth',
  },
  unauthorized: {
    title: 'Bluetooth isn’t allowed',
    message: 'Allow this app to use Bluetooth and find nearby devices in Settings.',
    settingsPage: 'app',
  },
  locationOff: {
    title: 'Location is off',
    message:
      'This phone only finds Bluetooth sensors while Location is on. We never use your position.',
    settingsPage: 'location',
  },
  unsupported: {
    title: 'No Bluetooth here',
    message: 'The sensor needs a phone with Bluetooth Low Energy.',
  },
  scanFailed: { title: 'Couldn’t search', message: 'Wait half a minute, then try again.' },
  nothingFound: {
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
  const { title, message, settingsPage } = PROBLEMS[problem];
  return (
    <EmptyState
      icon={problem === 'nothingFound' ? BluetoothSearching : BluetoothOff}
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
