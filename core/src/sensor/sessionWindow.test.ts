import { overlapsSession } from './sessionWindow';

const live = { session: { startedAt: 10_000, endedAt: null }, hasTimedOut: false };
const stopped = { session: { startedAt: 10_000, endedAt: 50_000 }, hasTimedOut: false };
const timedOut = { ...stopped, hasTimedOut: true };

test.each([
  ['long after the start of a live session', live, 9_000_000],
  ['before Stop', stopped, 49_999],
  ['within 10 minutes of the last shot of a timed-out session', timedOut, 649_999],
])('includes a shot %s', (_, window, time) => {
  expect(overlapsSession(window, time)).toBe(true);
});

test.each([
  ['before the start', live, 9000],
  ['after Stop', stopped, 51_000],
  ['10 minutes after the last shot of a timed-out session', timedOut, 650_000],
])('excludes a shot %s', (_, window, time) => {
  expect(overlapsSession(window, time)).toBe(false);
});
