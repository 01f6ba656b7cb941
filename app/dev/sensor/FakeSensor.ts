import type { BattingHand } from '@cricket/core/contracts/user';
import { splitIntoNotifications } from '@cricket/core/dev/simulator/encodeSensorMessage';
import {
  simulateSwing,
  type SimulatedSwing,
  type SwingOptions,
} from '@cricket/core/dev/simulator/simulateSwing';
import type { StrokeName } from '@cricket/core/dev/simulator/strokes';
import { SAMPLE_INTERVAL_MS } from '@cricket/core/sensor/sensorMessage';
import type { CharacteristicName } from '@cricket/core/sensor/uuids';
import { Subject } from 'rxjs';
import type { Advertisement, BluetoothConnection } from '../../src/services/Bluetooth';
import { FakeConnection, type GattServer } from './FakeConnection';
import { SensorMemory, type BootOptions } from './SensorMemory';
import type { TransmissionFault } from './transmissionFaults';

/** More than the error of a measured impact, so that strokes played in one instant keep their order. */
const IMPACT_SPACING_MS = 25;

export interface PlayedSwing {
  /** The true epoch time of impact. */
  impactAt: number;
  swing: SimulatedSwing;
  battingHand: BattingHand;
}

function encodeText(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** A bat sensor that follows docs/sensor-protocol.md, and sends simulated swings. */
export class FakeSensor implements GattServer {
  readonly swings = new Subject<PlayedSwing>();
  isInRange = true;
  battingHand: BattingHand = 'right';
  notificationByteCount = 182;
  /** Like `hasControl`, takes effect at the next connection. */
  connectionIntervalMs = 0;
  hasControl = true;
  /** Each transmission of a message consumes the first fault. */
  pendingFaults: TransmissionFault[] = [];
  private memory = new SensorMemory();
  private connection: FakeConnection | null = null;
  private strokeCount = 0;
  private earliestImpactAt = 0;

  constructor(
    readonly deviceId: string,
    public rssiDbm: number,
    private batteryPercent: number,
  ) {}

  getAdvertisement(): Advertisement {
    const { deviceId, rssiDbm, batteryPercent } = this;
    return { deviceId, name: `Bat Sensor ${deviceId}`, rssiDbm, batteryPercent };
  }

  isAdvertising(): boolean {
    return this.isInRange && !this.connection?.isOpen;
  }

  /** Plays a stroke whose impact is now, and sends it without waiting for the follow-through. */
  playStroke(stroke: StrokeName, options: Partial<SwingOptions> = {}): void {
    const { battingHand = this.battingHand } = options;
    const swing = simulateSwing({ stroke, seed: ++this.strokeCount, ...options, battingHand });
    const impactAt = Math.max(Date.now(), this.earliestImpactAt);
    this.earliestImpactAt = impactAt + IMPACT_SPACING_MS;
    this.recordSwing({ impactAt, swing, battingHand });
  }

  /** Plays a swing whose last sample is now, as on a real sensor. Returns the epoch time of impact. */
  finishSwing(swing: SimulatedSwing): number {
    const durationMs = (swing.samples.length - 1) * SAMPLE_INTERVAL_MS;
    const impactAt = Date.now() - durationMs + 1000 * swing.motion.impactTimeS;
    this.recordSwing({ impactAt, swing, battingHand: this.battingHand });
    return impactAt;
  }

  sendBytes(bytes: Uint8Array): void {
    const notifications =
      bytes.length > 0 ? splitIntoNotifications(bytes, this.notificationByteCount) : [bytes];
    for (const notification of this.pendingFaults.shift()?.(notifications) ?? notifications) {
      this.connection?.sendNotification('shot', notification);
    }
  }

  setBattery(batteryPercent: number): void {
    this.batteryPercent = batteryPercent;
    this.connection?.sendNotification('battery', Uint8Array.of(batteryPercent));
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (!isInRange) this.dropConnection();
  }

  rebootSensor(options?: BootOptions): void {
    this.memory = new SensorMemory(options);
    this.dropConnection();
  }

  dropConnection(): void {
    this.connection?.dropConnection();
  }

  acceptConnection(onDisconnect: () => void): BluetoothConnection {
    this.connection = new FakeConnection(this, this.connectionIntervalMs, onDisconnect);
    return this.connection;
  }

  hasCharacteristic(name: CharacteristicName): boolean {
    return name !== 'control' || this.hasControl;
  }

  readValue(name: CharacteristicName): Uint8Array {
    if (name === 'battery') return Uint8Array.of(this.batteryPercent);
    if (name === 'serialNumber') return encodeText(`CBS-${this.deviceId}`);
    if (name === 'firmware') return encodeText('1.4.2');
    if (name === 'control' && this.hasControl) return this.memory.encodeStatus();
    throw new Error(`characteristic ${name} is not readable`);
  }

  writeValue(name: CharacteristicName, [opcode, seqLowByte, seqHighByte]: Uint8Array): void {
    if (name !== 'control' || opcode !== 0x01) {
      throw new Error(`characteristic ${name} does not accept opcode ${opcode}`);
    }
    const bytes = this.memory.findMessage(seqLowByte + 256 * seqHighByte);
    if (bytes) this.sendBytes(bytes);
  }

  handleSubscription(name: CharacteristicName): void {
    if (name !== 'shot' || this.hasControl) return;
    for (const bytes of this.memory.takeUnsentMessages()) this.sendBytes(bytes);
  }

  private recordSwing(playedSwing: PlayedSwing): void {
    const { impactAt, swing } = playedSwing;
    const isMonitored = this.connection?.isMonitored('shot') ?? false;
    const firstSampleAt = impactAt - 1000 * swing.motion.impactTimeS;
    const bytes = this.memory.storeMessage(swing.samples, firstSampleAt, isMonitored);
    this.swings.next(playedSwing);
    if (isMonitored) this.sendBytes(bytes);
  }
}
