import fc from 'fast-check';
import { cutClips, findShotIndex, getAlignedRange, getShotStartMs } from './cutClips';

const toShots = (offsetsMs) => offsetsMs.map((offsetMs) => ({ offsetMs }));
const cutRanges = (offsetsMs, durationMs = 60_000) =>
  cutClips(toShots(offsetsMs), durationMs).map(({ startMs, endMs }) => [startMs, endMs]);
const offsetsArbitrary = fc.uniqueArray(fc.integer({ min: 0, max: 60_000 }), { maxLength: 30 });

test.each([
  ['runs from 2.5 s before impact to 1.5 s after', [10_000], [[7500, 11_500]]],
  ['is clamped to the start of the video', [1000], [[0, 2500]]],
  ['is clamped to the end of the video', [59_500], [[57_000, 60_000]]],
  ['merges with a clip that it overlaps', [10_000, 13_999], [[7500, 15_499]]],
  [
    'stays apart from a clip that it only touches',
    [14_000, 10_000],
    [
      [7500, 11_500],
      [11_500, 15_500],
    ],
  ],
])('a clip %s', (_, offsetsMs, expectedRanges) => {
  expect(cutRanges(offsetsMs)).toEqual(expectedRanges);
});

test('a video without shots has no clips', () => {
  expect(cutRanges([])).toEqual([]);
});

test('every shot is in exactly one clip', () => {
  fc.assert(
    fc.property(offsetsArbitrary, (offsetsMs) => {
      const coveredShots = cutClips(toShots(offsetsMs), 60_000).flatMap(
        ({ shots, startMs, endMs }) =>
          shots.filter(({ offsetMs }) => offsetMs >= startMs && offsetMs <= endMs),
      );
      expect(coveredShots).toEqual(toShots([...offsetsMs].sort((a, b) => a - b)));
    }),
  );
});

test('clips never overlap', () => {
  fc.assert(
    fc.property(offsetsArbitrary, (offsetsMs) => {
      const boundaries = cutRanges(offsetsMs).flat();
      expect(boundaries).toEqual([...boundaries].sort((a, b) => a - b));
    }),
  );
});

test('the aligned range is the part that both clips cover', () => {
  const early = { startMs: 0, offsetMs: 1000, endMs: 2500 };
  const late = { startMs: 57_000, offsetMs: 59_500, endMs: 60_000 };
  expect(getAlignedRange([early, late])).toEqual({ startMs: -1000, endMs: 500 });
});

test('the aligned range of merged clips spans one stroke', () => {
  const merged = { startMs: 0, offsetMs: 6000, endMs: 12_000 };
  expect(getAlignedRange([merged, merged])).toEqual({ startMs: -1200, endMs: 800 });
});

test('a shot is the one on screen from its start to its impact', () => {
  fc.assert(
    fc.property(offsetsArbitrary, (offsetsMs) => {
      const shots = toShots([...offsetsMs].sort((a, b) => a - b));
      shots.forEach(({ offsetMs }, index) => {
        expect(findShotIndex(shots, getShotStartMs(shots, index))).toBe(index);
        expect(findShotIndex(shots, offsetMs)).toBe(index);
      });
    }),
  );
});
