import type { Vector } from '../math/vector';

export const SAMPLE_INTERVAL_MS = 10;
export const MAX_SAMPLE_COUNT = 255;
export const HEADER_BYTE_COUNT = 7;
export const SAMPLE_BYTE_COUNT = 12;
export const MAX_MESSAGE_BYTE_COUNT = HEADER_BYTE_COUNT + MAX_SAMPLE_COUNT * SAMPLE_BYTE_COUNT;
export const MAX_MESSAGE_DURATION_MS = MAX_SAMPLE_COUNT * SAMPLE_INTERVAL_MS;
const SAMPLE_COUNT_OFFSET = 6;

/** One reading in the sensor's own axes and units. */
export interface SensorSample {
  /** In mg. */
  accelerometer: Vector;
  /** In 0.1 °/s. */
  gyroscope: Vector;
}

export interface SensorMessage {
  seq: number;
  /** The sensor's uptime at the first sample. */
  timestampMs: number;
  samples: SensorSample[];
}

export interface MessageHeader extends Omit<SensorMessage, 'samples'> {
  /** From the first sample to the last. */
  durationMs: number;
}

export class MalformedMessageError extends Error {}

/** Returns the length of the message that starts with the complete `header`. */
export function getMessageByteCount(header: Uint8Array): number {
  return HEADER_BYTE_COUNT + header[SAMPLE_COUNT_OFFSET] * SAMPLE_BYTE_COUNT;
}

/** `bytes` must start with a complete header. */
export function decodeMessageHeader(bytes: Uint8Array): MessageHeader {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return {
    seq: view.getUint16(0, true),
    timestampMs: view.getUint32(2, true),
    durationMs: (bytes[SAMPLE_COUNT_OFFSET] - 1) * SAMPLE_INTERVAL_MS,
  };
}

/** Throws `MalformedMessageError` unless `bytes` has exactly the length that its header gives. */
export function decodeSensorMessage(bytes: Uint8Array): SensorMessage {
  if (bytes.length < HEADER_BYTE_COUNT) {
    throw new MalformedMessageError(
      `header requires ${HEADER_BYTE_COUNT} bytes, received ${bytes.length}`,
    );
  }
  const sampleCount = bytes[SAMPLE_COUNT_OFFSET];
  if (sampleCount === 0) throw new MalformedMessageError('sampleCount is 0');
  if (bytes.length !== getMessageByteCount(bytes)) {
    throw new MalformedMessageError(
      `sampleCount ${sampleCount} requires ${getMessageByteCount(bytes)} bytes, received ${bytes.length}`,
    );
  }

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const offset = HEADER_BYTE_COUNT + index * SAMPLE_BYTE_COUNT;
    return { accelerometer: readVector(view, offset), gyroscope: readVector(view, offset + 6) };
  });
  const { seq, timestampMs } = decodeMessageHeader(bytes);
  return { seq, timestampMs, samples };
}

function readVector(view: DataView, offset: number): Vector {
  return {
    x: view.getInt16(offset, true),
    y: view.getInt16(offset + 2, true),
    z: view.getInt16(offset + 4, true),
  };
}
