import { encodeSensorMessage } from '../../dev/simulator/encodeSensorMessage';
import { PushTracker } from './PushTracker';

const ZERO = { x: 0, y: 0, z: 0 };
const BOOTED_AT = 1_000_000;
const CURSOR = { seq: 5, timestampMs: 50_000, firstSampleAt: BOOTED_AT + 50_000 };

function createTracker(cursor = null) {
  const events = [];
  const tracker = new PushTracker(cursor, (event) => events.push(event));
  const addMessage = (isBacklog) => (seq, timestampMs, arrivalMs) => {
    const samples = [{ accelerometer: ZERO, gyroscope: ZERO }];
    tracker.addMessage(
      encodeSensorMessage({ seq, timestampMs, samples }),
      BOOTED_AT + arrivalMs,
      isBacklog,
    );
  };
  const getEvents = (type) => events.filter((event) => event.type === type);
  return {
    tracker,
    addLiveMessage: addMessage(false),
    addBacklogMessage: addMessage(true),
    getTimes: () =>
      getEvents('message').map(({ message }) => Math.round(message.firstSampleAt - BOOTED_AT)),
    getLossCounts: () => getEvents('loss').map(({ messageCount }) => messageCount),
  };
}

test('takes the clock offset from the smallest arrival delay', () => {
  const { addLiveMessage, getTimes } = createTracker();

  addLiveMessage(1, 1000, 1080);
  addLiveMessage(2, 2000, 2005);
  addLiveMessage(3, 3000, 3200);

  expect(getTimes()).toEqual([1080, 2005, 3005]);
});

test('follows a sensor clock that runs slow', () => {
  const { addLiveMessage, getTimes } = createTracker();

  addLiveMessage(1, 0, 0);
  addLiveMessage(2, 1_000_000, 1_000_040);

  expect(getTimes()).toEqual([0, 1_000_040]);
});

test('times a backlog by the offset of the previous connection', () => {
  const { addBacklogMessage, getTimes } = createTracker(CURSOR);

  addBacklogMessage(6, 55_000, 90_000);

  expect(getTimes()).toEqual([55_000]);
});

test.each([
  ['at the first connection', null],
  ['after a reboot', CURSOR],
])('times a backlog by the first live message %s', (_, cursor) => {
  const { addBacklogMessage, addLiveMessage, getTimes } = createTracker(cursor);

  addBacklogMessage(1, 1000, 130_000);
  addBacklogMessage(2, 9000, 130_100);
  addLiveMessage(3, 40_000, 140_000);

  expect(getTimes()).toEqual([101_000, 109_000, 140_000]);
});

test('drops a duplicate', () => {
  const { addLiveMessage, getTimes } = createTracker();

  addLiveMessage(1, 1000, 1000);
  addLiveMessage(1, 1000, 4000);

  expect(getTimes()).toEqual([1000]);
});

test('reports a gap in seq as a loss', () => {
  const { addLiveMessage, getLossCounts } = createTracker(CURSOR);

  addLiveMessage(8, 60_000, 60_000);

  expect(getLossCounts()).toEqual([2]);
});

test('reports no loss for a seq that comes with an impossible timestamp', () => {
  const { addLiveMessage, getLossCounts } = createTracker(CURSOR);

  addLiveMessage(1000, 65_536_000, 60_000);

  expect(getLossCounts()).toEqual([]);
});

test('reports a skipped message once', () => {
  const { tracker, addLiveMessage, getLossCounts } = createTracker(CURSOR);

  tracker.skipMessage(BOOTED_AT + 55_000);
  addLiveMessage(7, 60_000, 60_000);

  expect(getLossCounts()).toEqual([1]);
});
