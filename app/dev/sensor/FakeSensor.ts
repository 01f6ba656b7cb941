import {
  encodeSensorMessage,
  splitIntoNotifications,
} from '@cricket/core/dev/simulator/encodeSensorMessage';
import {
  simulateSwing,
  type SimulatedSwing,
  type SwingOptions,
} from '@cricket/core/dev/simulator/simulateSwing';
import type { StrokeName } from '@cricket/core/dev/simulator/strokes';
import type { CharacteristicName } from '@cricket/core/sensor/uuids';
import type { BattingHand } from '@cricket/core/contracts/user';
import { Subject } from 'rxjs';
import type { Advertisement, BluetoothConnection } from '../../src/services/Bluetooth';

export interface PlayedSwing {
  /** The true epoch time of impact. */
  impactAt: number;
  swing: SimulatedSwing;
  battingHand: BattingHand;
}

type Monitors = Partial<Record<CharacteristicName, (bytes: Uint8Array) => void>>;

function encodeText(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** A bat sensor that sends simulated swings as BLE notification bytes. */
export class FakeSensor {
  isInRange = true;
  battingHand: BattingHand = 'right';
  notificationByteCount = 182;
  readonly swings = new Subject<PlayedSwing>();
  private lastImpactAt = 0;
  private seq = 0;
  private readonly bootedAt = Date.now();
  private client: { monitors: Monitors; onDisconnect: () => void } | null = null;

  constructor(
    readonly deviceId: string,
    private readonly rssiDbm: number,
    private batteryPercent: number,
  ) {}

  getAdvertisement(): Advertisement {
    const { deviceId, rssiDbm, batteryPercent } = this;
    return { deviceId, name: `Bat Sensor ${deviceId}`, rssiDbm, batteryPercent };
  }

  playStroke(stroke: StrokeName, options: Partial<SwingOptions> = {}): void {
    const seq = ++this.seq;
    const { battingHand = this.battingHand } = options;
    const swing = simulateSwing({ stroke, seed: seq, ...options, battingHand });
    this.lastImpactAt = Math.max(Date.now(), this.lastImpactAt + 1);
    this.swings.next({ impactAt: this.lastImpactAt, swing, battingHand });
    this.sendBytes(
      encodeSensorMessage({ seq, timestampMs: Date.now() - this.bootedAt, samples: swing.samples }),
    );
  }

  sendBytes(bytes: Uint8Array): void {
    const notifications =
      bytes.length > 0 ? splitIntoNotifications(bytes, this.notificationByteCount) : [bytes];
    for (const notification of notifications) this.client?.monitors.shot?.(notification);
  }

  setBattery(batteryPercent: number): void {
    this.batteryPercent = batteryPercent;
    this.client?.monitors.battery?.(Uint8Array.of(batteryPercent));
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (!isInRange) this.dropConnection();
  }

  dropConnection(): void {
    const { client } = this;
    this.client = null;
    client?.onDisconnect();
  }

  acceptConnection(onDisconnect: () => void): BluetoothConnection {
    const monitors: Monitors = {};
    this.client = { monitors, onDisconnect };
    return {
      readCharacteristic: async (name) => this.readValue(name),
      monitorCharacteristic: (name, onValue) => {
        monitors[name] = onValue;
      },
      closeConnection: async () => {
        this.client = null;
      },
    };
  }

  private readValue(name: CharacteristicName): Uint8Array {
    if (name === 'battery') return Uint8Array.of(this.batteryPercent);
    if (name === 'serialNumber') return encodeText(`CBS-${this.deviceId}`);
    if (name === 'firmware') return encodeText('1.4.2');
    throw new Error(`characteristic ${name} is not readable`);
  }
}
