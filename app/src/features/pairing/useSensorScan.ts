import { useEffect, useState } from 'react';
import type { Advertisement, BluetoothState, ScanFailure } from '../../services/Bluetooth';
import { useServices } from '../../services/Services';

const NOTHING_FOUND_TIMEOUT_MS = 10_000;

export type ScanProblem = Exclude<BluetoothState, 'on' | 'unknown'> | ScanFailure | 'nothingFound';

interface SensorScan {
  /** Strongest signal first. */
  sensors: Advertisement[];
  problem: ScanProblem | null;
}

/** Asks for permission, then scans while mounted and Bluetooth is on. */
export function useSensorScan(): SensorScan {
  const { bluetooth } = useServices();
  const [state, setState] = useState<BluetoothState>('unknown');
  const [failure, setFailure] = useState<ScanFailure | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [sensorsById, setSensorsById] = useState<Record<string, Advertisement>>({});

  useEffect(() => {
    const subscription = bluetooth
      .requestPermission()
      .then((isGranted) =>
        isGranted ? bluetooth.subscribeToState(setState) : setState('unauthorized'),
      );
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [bluetooth]);

  useEffect(() => {
    if (state !== 'on') return undefined;
    const timeout = setTimeout(() => setHasTimedOut(true), NOTHING_FOUND_TIMEOUT_MS);
    const stopScan = bluetooth.startScan(
      (sensor) => setSensorsById((previous) => ({ ...previous, [sensor.deviceId]: sensor })),
      setFailure,
    );
    return () => {
      clearTimeout(timeout);
      stopScan();
    };
  }, [bluetooth, state]);

  const sensors = Object.values(sensorsById).sort((a, b) => b.rssiDbm - a.rssiDbm);
  if (state !== 'on' && state !== 'unknown') return { sensors, problem: state };
  return {
    sensors,
    problem: failure ?? (hasTimedOut && sensors.length === 0 ? 'nothingFound' : null),
  };
}
