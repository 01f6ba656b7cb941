import fc from 'fast-check';
import { addToSeq, getSeqDistance, getUptimeDistance } from './counters';

test('seq 0 follows 65535', () => {
  expect(addToSeq(65535, 1)).toBe(0);
});

test('getSeqDistance inverts addToSeq', () => {
  fc.assert(
    fc.property(fc.nat(0xffff), fc.integer({ min: -32768, max: 32767 }), (seq, count) => {
      expect(getSeqDistance(seq, addToSeq(seq, count))).toBe(count);
    }),
  );
});

test.each([
  [2 ** 32 - 100, 50, 150],
  [50, 2 ** 32 - 100, -150],
])('the distance from uptime %i to %i is %i ms', (fromMs, toMs, expectedMs) => {
  expect(getUptimeDistance(fromMs, toMs)).toBe(expectedMs);
});
