import { decodeBatteryLevel } from '@cricket/core/sensor/batteryLevel';
import type { Bluetooth } from '../../../services/Bluetooth';
import { startFetchingReceiver } from './FetchingReceiver';
import type { MessageReceiver, ReceiverOptions } from './MessageReceiver';
import { PushReceiver } from './PushReceiver';
import { readSensorDetails, type SensorDetails } from './readSensorDetails';

interface ConnectionOptions {
  deviceId: string;
  getReceiverOptions(sensorId: string): Promise<Omit<ReceiverOptions, 'connection'>>;
  onBatteryLevel(batteryPercent: number): void;
  /** Not called for `closeConnection`, or before the connection is set up. */
  onDisconnect(): void;
}

export interface SensorConnection extends Pick<MessageReceiver, 'synchronizeMessages'> {
  details: SensorDetails;
  closeConnection(): Promise<void>;
}

/** Connects, identifies the sensor and starts the receiver that suits it. */
export async function openSensorConnection(
  bluetooth: Bluetooth,
  { deviceId, getReceiverOptions, onBatteryLevel, onDisconnect }: ConnectionOptions,
): Promise<SensorConnection> {
  let receiver: MessageReceiver | undefined;
  const connection = await bluetooth.openConnection(deviceId, () => {
    // Before the receiver starts, the next step of the setup throws instead.
    if (!receiver) return;
    receiver.stopReceiving();
    onDisconnect();
  });
  const closeConnection = (): Promise<void> => {
    receiver?.stopReceiving();
    return connection.closeConnection();
  };

  try {
    const details = await readSensorDetails(connection);
    connection.monitorCharacteristic('battery', (bytes) => {
      const batteryPercent = decodeBatteryLevel(bytes);
      if (batteryPercent !== null) onBatteryLevel(batteryPercent);
    });
    const options = { ...(await getReceiverOptions(details.id)), connection };
    const hasControl = await connection.hasCharacteristic('control');
    receiver = hasControl ? await startFetchingReceiver(options) : new PushReceiver(options);
    return {
      details,
      closeConnection,
      synchronizeMessages: receiver.synchronizeMessages.bind(receiver),
    };
  } catch (error) {
    await closeConnection();
    throw error;
  }
}
