import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { observePairedSensor } from '../../database/sensors';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { StatusPill } from '../../ui/StatusPill';
import type { LinkState } from '../recording/link/Reconnector';
import { useSensorLink } from '../recording/RecordingProvider';
import { isBatteryLow } from './battery';

export function SensorStatusPill(): ReactNode {
  const { data: sensor } = useDatabaseQuery(observePairedSensor);
  const link = useSensorLink();
  const { status } = useStore(link.store);
  const bluetoothState = useStore(link.bluetoothStore);

  if (sensor === undefined) return null;
  if (sensor === null)
    return <StatusPill icon={BluetoothOff} color="textSecondary" text="No sensor" />;
  if (bluetoothState === 'off' || bluetoothState === 'unauthorized')
    return (
      <StatusPill icon={BluetoothOff} color="warningText" text="No Bluetooth" shortText="Off" />
    );
  return <SensorPill status={status} batteryPercent={sensor.lastBattery} />;
}

interface SensorPillProps {
  status: LinkState['status'];
  batteryPercent: number;
}

export function SensorPill({ status, batteryPercent }: SensorPillProps): ReactNode {
  if (status === 'disconnected')
    return (
      <StatusPill
        icon={BluetoothOff}
        color="textSecondary"
        text="Not connected"
        shortText="No signal"
      />
    );
  if (status === 'reconnecting')
    return <StatusPill icon={BluetoothSearching} color="warningText" text="Connecting" />;
  if (isBatteryLow(batteryPercent))
    return (
      <StatusPill
        icon={BatteryLow}
        color="warningText"
        text={`Low battery · ${batteryPercent}%`}
        shortText={`${batteryPercent}%`}
      />
    );
  return (
    <StatusPill
      icon={Bluetooth}
      color="textPrimary"
      iconColor="accent"
      text={`Connected · ${batteryPercent}%`}
      shortText={`${batteryPercent}%`}
    />
  );
}
