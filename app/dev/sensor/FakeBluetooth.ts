import { BehaviorSubject, merge } from 'rxjs';
import type {
  Advertisement,
  Bluetooth,
  BluetoothConnection,
  BluetoothState,
  ScanFailure,
} from '../../src/services/Bluetooth';
import { FakeSensor } from './FakeSensor';

const ADVERTISING_INTERVAL_MS = 200;

/** A Bluetooth radio with three sensors nearby. */
export class FakeBluetooth implements Bluetooth {
  readonly sensors = [
    new FakeSensor('4F2A', -48, 82),
    new FakeSensor('91C7', -71, 56),
    new FakeSensor('0B3E', -88, 12),
  ];
  /** Emits every stroke played with any of the sensors. */
  readonly swings = merge(...this.sensors.map(({ swings }) => swings));
  /** The sensor that was connected last. */
  activeSensor = this.sensors[0];
  /** Reported by each scan that starts while it is set. */
  scanFailure: ScanFailure | null = null;
  isScanning = false;
  readonly state = new BehaviorSubject<BluetoothState>('on');

  setState(state: BluetoothState): void {
    this.state.next(state);
    if (state !== 'on') this.activeSensor.dropConnection();
  }

  setSensorsInRange(isInRange: boolean): void {
    for (const sensor of this.sensors) sensor.setInRange(isInRange);
  }

  /** The state `unauthorized` stands for a refusal. */
  requestPermission(): Promise<void> {
    return Promise.resolve();
  }

  subscribeToState(onState: (state: BluetoothState) => void): () => void {
    const subscription = this.state.subscribe(onState);
    return () => subscription.unsubscribe();
  }

  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): () => void {
    if (this.scanFailure) {
      onFailure(this.scanFailure);
      return () => undefined;
    }
    this.isScanning = true;
    const interval = setInterval(() => {
      for (const sensor of this.sensors)
        if (sensor.isAdvertising()) onAdvertisement(sensor.getAdvertisement());
    }, ADVERTISING_INTERVAL_MS);
    return () => {
      this.isScanning = false;
      clearInterval(interval);
    };
  }

  async openConnection(deviceId: string, onDisconnect: () => void): Promise<BluetoothConnection> {
    const sensor = this.sensors.find((candidate) => candidate.deviceId === deviceId);
    if (this.state.value !== 'on' || !sensor?.isInRange)
      throw new Error(`device ${deviceId} is unreachable`);
    this.activeSensor = sensor;
    return sensor.acceptConnection(onDisconnect);
  }

  /** Acts as a user who corrects the settings. */
  async openSettings(): Promise<void> {
    this.scanFailure = null;
    this.setState('on');
  }
}
