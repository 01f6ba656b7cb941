import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import type { SettingsPage } from '../../services/Bluetooth';
import { useServices } from '../../services/Services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { IconSource } from '../../ui/Icon';
import type { ScanProblem } from './useSensorScan';

interface ProblemContent {
  icon: IconSource;
  title: string;
  message: string;
  settingsPage?: SettingsPage;
  /** False when neither a new scan nor a new permission request can change the result. */
  canRetry: boolean;
}

const PROBLEMS: Record<ScanProblem, ProblemContent> = {
  off: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth so this phone can find your bat sensor.',
    settingsPage: 'bluetooth',
    canRetry: false,
  },
  unauthorized: {
    icon: BluetoothOff,
    title: 'Bluetooth isn’t allowed',
    message: 'In Settings, allow this app to use Bluetooth. Some phones call it Nearby devices.',
    settingsPage: 'app',
    canRetry: true,
  },
  locationOff: {
    icon: MapPinOff,
    title: 'Location is off',
    message: 'This phone only finds sensors while Location is on. We never use your position.',
    settingsPage: 'location',
    canRetry: true,
  },
  locationUnauthorized: {
    icon: MapPinOff,
    title: 'Location isn’t allowed',
    message: 'This phone only finds sensors if you allow Location. We never use your position.',
    settingsPage: 'app',
    canRetry: true,
  },
  unsupported: {
    icon: BluetoothOff,
    title: 'This phone can’t pair',
    message: 'The sensor needs Bluetooth Low Energy. Sign in on a phone that has it.',
    canRetry: false,
  },
  scanFailed: {
    icon: BluetoothSearching,
    title: 'Couldn’t search',
    message: 'Wait half a minute, then try again.',
    canRetry: true,
  },
  nothingFound: {
    icon: BluetoothSearching,
    title: 'No sensors found',
    message: 'Tap the bat on the ground to wake the sensor, and hold it next to your phone.',
    canRetry: true,
  },
};

interface ScanProblemViewProps {
  problem: ScanProblem;
  onRetry: () => void;
}

export function ScanProblemView({ problem, onRetry }: ScanProblemViewProps): ReactNode {
  const { bluetooth } = useServices();
  const { settingsPage, canRetry, ...content } = PROBLEMS[problem];
  return (
    <EmptyState {...content}>
      {settingsPage && (
        <Button title="Open settings" onPress={() => bluetooth.openSettings(settingsPage)} />
      )}
      {canRetry && (
        <Button title="Try again" variant={settingsPage ? 'quiet' : 'primary'} onPress={onRetry} />
      )}
    </EmptyState>
  );
}
