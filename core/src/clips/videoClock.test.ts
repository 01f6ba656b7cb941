import { addDurationSample, linkShotsToVideos } from './videoClock';

const REQUESTED = { startedAt: 1000, durationMs: 0 };
const VIDEOS = [
  { id: 'first', sessionId: 'nets', startedAt: 10_000, durationMs: 5000 },
  { id: 'second', sessionId: 'nets', startedAt: 20_000, durationMs: 5000 },
];

test('the first sample replaces the time at which recording was requested', () => {
  expect(addDurationSample(REQUESTED, 100, 2700)).toEqual({ startedAt: 2600, durationMs: 100 });
});

test('the least delayed sample gives the start time', () => {
  const samples = [
    [100, 2740],
    [200, 2805],
    [300, 3200],
  ];
  const timing = samples.reduce(
    (current, [recordedMs, sampledAt]) => addDurationSample(current, recordedMs, sampledAt),
    REQUESTED,
  );
  expect(timing).toEqual({ startedAt: 2605, durationMs: 300 });
});

test.each([0, NaN])('a duration of %d changes nothing', (recordedMs) => {
  const timing = { startedAt: 2600, durationMs: 900 };
  expect(addDurationSample(timing, recordedMs, 9000)).toEqual(timing);
});

test('a shot links to the video that was recording at its impact', () => {
  expect(linkShotsToVideos([{ id: 'shot', sessionId: 'nets', timestamp: 21_250 }], VIDEOS)).toEqual(
    [{ id: 'shot', videoId: 'second', videoOffsetMs: 1250 }],
  );
});

test('a shot between two videos has no link', () => {
  expect(linkShotsToVideos([{ id: 'shot', sessionId: 'nets', timestamp: 15_001 }], VIDEOS)).toEqual(
    [],
  );
});

test('a shot never links to a video of another session', () => {
  expect(
    linkShotsToVideos([{ id: 'shot', sessionId: 'match', timestamp: 12_000 }], VIDEOS),
  ).toEqual([]);
});
