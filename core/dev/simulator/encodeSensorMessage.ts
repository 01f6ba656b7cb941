import {
  HEADER_BYTE_COUNT,
  SAMPLE_BYTE_COUNT,
  type SensorMessage,
} from '../../src/sensor/sensorMessage';

export function encodeSensorMessage({ seq, timestampMs, samples }: SensorMessage): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + samples.length * SAMPLE_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  view.setUint16(0, seq, true);
  view.setUint32(2, timestampMs, true);
  view.setUint8(6, samples.length);
  samples
    .flatMap(({ accelerometer, gyroscope }) => [accelerometer, gyroscope])
    .flatMap(({ x, y, z }) => [x, y, z])
    .forEach((value, index) => view.setInt16(HEADER_BYTE_COUNT + 2 * index, value, true));
  return bytes;
}

export function splitIntoNotifications(
  bytes: Uint8Array,
  notificationByteCount: number,
): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / notificationByteCount) }, (_, index) =>
    bytes.slice(index * notificationByteCount, (index + 1) * notificationByteCount),
  );
}
