import { MalformedMessageError } from './sensorMessage';

export const STATUS_BYTE_COUNT = 12;
const REQUEST_MESSAGE_OPCODE = 0x01;

/** The value of the control characteristic. */
export interface SensorStatus {
  /** Changes with every reboot. */
  bootId: number;
  uptimeMs: number;
  newestSeq: number;
  /** The sensor holds this many consecutive messages, ending at `newestSeq`. */
  storedCount: number;
}

/** Ignores trailing bytes, so that firmware can append fields. */
export function decodeSensorStatus(bytes: Uint8Array): SensorStatus {
  if (bytes.length < STATUS_BYTE_COUNT) {
    throw new MalformedMessageError(
      `status requires ${STATUS_BYTE_COUNT} bytes, received ${bytes.length}`,
    );
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return {
    bootId: view.getUint32(0, true),
    uptimeMs: view.getUint32(4, true),
    newestSeq: view.getUint16(8, true),
    storedCount: view.getUint16(10, true),
  };
}

/** Returns the command that makes the sensor send its stored message `seq`. */
export function encodeMessageRequest(seq: number): Uint8Array {
  return Uint8Array.of(REQUEST_MESSAGE_OPCODE, seq & 0xff, seq >> 8);
}
