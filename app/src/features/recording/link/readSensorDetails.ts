import { sessionSchema } from '@cricket/core/contracts/session';
import { decodeBatteryLevel } from '@cricket/core/sensor/batteryLevel';
import type { PairedSensor } from '../../../database/sensors';
import type { BluetoothConnection } from '../../../services/Bluetooth';

export type SensorDetails = Pick<PairedSensor, 'id' | 'firmware' | 'lastBattery'>;

/** Reads the standard services. Rejects a serial number that a session could not be synced with. */
export async function readSensorDetails(connection: BluetoothConnection): Promise<SensorDetails> {
  const serialNumber = decodeText(await connection.readCharacteristic('serialNumber'));
  if (!serialNumber) throw new Error('characteristic serialNumber is empty');
  return {
    id: sessionSchema.shape.sensorId.parse(serialNumber),
    firmware: decodeText(await connection.readCharacteristic('firmware')),
    lastBattery: decodeBatteryLevel(await connection.readCharacteristic('battery')) ?? 0,
  };
}

/** Decodes ASCII, without the zero bytes that pad a fixed-length value. */
function decodeText(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.filter((byte) => byte !== 0)).trim();
}
