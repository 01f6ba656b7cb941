import { useEffect, useState } from 'react';
import type { Advertisement, BluetoothState, ScanFailure } from '../../services/Bluetooth';
import { useServices } from '../../services/Services';
import { updateNearbySensors, type NearbySensor } from './nearbySensors';

const NOTHING_FOUND_TIMEOUT_MS = 10_000;
/** Long enough to hear every sensor once, so that the first rows are in order of strength. */
const LIST_UPDATE_INTERVAL_MS = 500;

export type ScanProblem = Exclude<BluetoothState, 'on' | 'unknown'> | ScanFailure | 'nothingFound';

interface SensorScan {
  sensors: NearbySensor[];
  problem: ScanProblem | null;
}

/** Asks for permission once, then follows the state. */
export function useBluetoothState(): BluetoothState {
  const { bluetooth } = useServices();
  const [state, setState] = useState<BluetoothState>('unknown');
  useEffect(() => {
    const subscription = bluetooth
      .requestPermission()
      .then(() => bluetooth.subscribeToState(setState));
    return () => void subscription.then((unsubscribe) => unsubscribe());
  }, [bluetooth]);
  return state;
}

/** Scans while `isEnabled`, which requires Bluetooth to be on. The scan continues after `nothingFound`. */
export function useSensorScan(isEnabled: boolean): SensorScan {
  const { bluetooth } = useServices();
  const [sensors, setSensors] = useState<NearbySensor[]>([]);
  const [failure, setFailure] = useState<ScanFailure | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const pendingAdvertisements: Advertisement[] = [];
    const stopScan = bluetooth.startScan(
      (advertisement) => pendingAdvertisements.push(advertisement),
      setFailure,
    );
    const timeout = setTimeout(() => setHasTimedOut(true), NOTHING_FOUND_TIMEOUT_MS);
    const interval = setInterval(() => {
      const advertisements = pendingAdvertisements.splice(0);
      const now = Date.now();
      setSensors((previous) => updateNearbySensors(previous, advertisements, now));
    }, LIST_UPDATE_INTERVAL_MS);
    return () => {
      clearTimeout(timeout);
      clearInterval(interval);
      stopScan();
      setFailure(null);
    };
  }, [bluetooth, isEnabled]);

  return {
    sensors,
    problem: failure ?? (hasTimedOut && sensors.length === 0 ? 'nothingFound' : null),
  };
}
