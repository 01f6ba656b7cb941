/** Identifies a GATT characteristic. UUIDs are in lower case, as ble-plx reports them. */
interface CharacteristicId {
  serviceUuid: string;
  characteristicUuid: string;
}

function expandStandardUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export const SWING_SERVICE_UUID = 'c7b50001-6f3a-4d1e-9b52-8e41d0a7c3f6';
export const BATTERY_SERVICE_UUID = expandStandardUuid('180f');
const DEVICE_INFORMATION_SERVICE_UUID = expandStandardUuid('180a');

export const CHARACTERISTICS = {
  shot: {
    serviceUuid: SWING_SERVICE_UUID,
    characteristicUuid: 'c7b50002-6f3a-4d1e-9b52-8e41d0a7c3f6',
  },
  control: {
    serviceUuid: SWING_SERVICE_UUID,
    characteristicUuid: 'c7b50003-6f3a-4d1e-9b52-8e41d0a7c3f6',
  },
  battery: { serviceUuid: BATTERY_SERVICE_UUID, characteristicUuid: expandStandardUuid('2a19') },
  serialNumber: {
    serviceUuid: DEVICE_INFORMATION_SERVICE_UUID,
    characteristicUuid: expandStandardUuid('2a25'),
  },
  firmware: {
    serviceUuid: DEVICE_INFORMATION_SERVICE_UUID,
    characteristicUuid: expandStandardUuid('2a26'),
  },
} satisfies Record<string, CharacteristicId>;

export type CharacteristicName = keyof typeof CHARACTERISTICS;
