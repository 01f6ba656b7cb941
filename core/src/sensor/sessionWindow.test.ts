import { overlapsSession } from './sessionWindow';

const live = { session: { startedAt: 10_000, endedAt: null }, hasTimedOut: false };
const stopped = { session: { startedAt: 10_000, endedAt: 50_000 }, hasTimedOut: false };
const timedOut = { ...stopped, hasTimedOut: true };

test.each([
  ['before the start', live, 9000, false],
  ['long after the start of a live session', live, 9_000_000, true],
  ['before Stop', stopped, 49_999, true],
  ['after Stop', stopped, 51_000, false],
  ['within 10 minutes of the last shot of a timed-out session', timedOut, 649_999, true],
  ['10 minutes after the last shot of a timed-out session', timedOut, 650_000, false],
])('decides whether a shot %s belongs to it', (_, window, time, expected) => {
  expect(overlapsSession(window, time)).toBe(expected);
});
