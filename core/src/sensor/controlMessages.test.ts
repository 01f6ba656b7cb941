import { decodeSensorStatus, encodeMessageRequest } from './controlMessages';

const STATUS_BYTES = [0x78, 0x56, 0x34, 0x12, 0x60, 0xea, 0, 0, 0x02, 0x01, 0xc8, 0];
const STATUS = { bootId: 0x12345678, uptimeMs: 60_000, newestSeq: 258, storedCount: 200 };

test('decodes a little-endian status', () => {
  expect(decodeSensorStatus(Uint8Array.from(STATUS_BYTES))).toEqual(STATUS);
});

test('ignores bytes appended to a status', () => {
  expect(decodeSensorStatus(Uint8Array.from([...STATUS_BYTES, 9, 9]))).toEqual(STATUS);
});

test('rejects a truncated status', () => {
  expect(() => decodeSensorStatus(new Uint8Array(11))).toThrow(
    'status requires 12 bytes, received 11',
  );
});

test('encodes a request', () => {
  expect([...encodeMessageRequest(258)]).toEqual([0x01, 0x02, 0x01]);
});
