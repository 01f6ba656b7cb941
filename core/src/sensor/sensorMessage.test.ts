import fc from 'fast-check';
import { encodeSensorMessage } from '../../dev/simulator/encodeSensorMessage';
import { decodeSensorMessage } from './sensorMessage';

const ONE_SAMPLE_BYTES = [
  0x02, 0x01, 0x10, 0x27, 0, 0, 1, 0xe8, 0x03, 0x18, 0xfc, 0, 0, 1, 0, 0xff, 0xff, 0, 0x80,
];

test('decodes little-endian fields', () => {
  expect(decodeSensorMessage(Uint8Array.from(ONE_SAMPLE_BYTES))).toEqual({
    seq: 258,
    timestampMs: 10_000,
    samples: [
      { accelerometer: { x: 1000, y: -1000, z: 0 }, gyroscope: { x: 1, y: -1, z: -32768 } },
    ],
  });
});

test.each([
  ['an empty message', [], 'header requires 7 bytes, received 0'],
  ['a message without samples', [0, 0, 0, 0, 0, 0, 0], 'sampleCount is 0'],
  [
    'a truncated message',
    ONE_SAMPLE_BYTES.slice(0, -1),
    'sampleCount 1 requires 19 bytes, received 18',
  ],
  [
    'an oversized message',
    [...ONE_SAMPLE_BYTES, 0],
    'sampleCount 1 requires 19 bytes, received 20',
  ],
])('rejects %s', (_, bytes, expectedMessage) => {
  expect(() => decodeSensorMessage(Uint8Array.from(bytes))).toThrow(expectedMessage);
});

test('decodes any encoded message', () => {
  const int16 = fc.integer({ min: -32768, max: 32767 });
  const vector = fc.record({ x: int16, y: int16, z: int16 });
  const message = fc.record({
    seq: fc.nat(0xffff),
    timestampMs: fc.nat(0xffffffff),
    samples: fc.array(fc.record({ accelerometer: vector, gyroscope: vector }), {
      minLength: 1,
      maxLength: 255,
    }),
  });

  fc.assert(
    fc.property(message, (expected) => {
      expect(decodeSensorMessage(encodeSensorMessage(expected))).toEqual(expected);
    }),
  );
});
