import { splitIntoNotifications } from '@cricket/core/dev/simulator/encodeSensorMessage';
import { createMessageBytes } from '@cricket/core/test/factories';
import { FakeConnection } from '../../../../dev/sensor/FakeConnection';
import { ShotChannel } from './ShotChannel';

const message = createMessageBytes({ seq: 1 });
const fragments = splitIntoNotifications(message, 182);

function openChannel() {
  const connection = new FakeConnection({ handleSubscription: jest.fn() }, 0, jest.fn());
  const channel = new ShotChannel(connection);
  const receivedMessages = [];
  channel.messages.subscribe(({ bytes }) => receivedMessages.push(bytes));
  channel.openChannel();
  return {
    receivedMessages,
    sendFragments: (values) =>
      values.forEach((bytes) => connection.sendNotification('shot', bytes)),
  };
}

function advanceClockWithoutTimers(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

beforeEach(() => jest.useFakeTimers());

test('completes a message whose fragments queued up behind a busy JavaScript thread', () => {
  const { receivedMessages, sendFragments } = openChannel();

  sendFragments(fragments.slice(0, 3));
  advanceClockWithoutTimers(1500);
  sendFragments(fragments.slice(3));

  expect(receivedMessages).toEqual([message]);
});

test('discards a partial message after a pause of 500 ms', () => {
  const { receivedMessages, sendFragments } = openChannel();

  sendFragments(fragments.slice(0, 3));
  jest.advanceTimersByTime(500);
  sendFragments(fragments);

  expect(receivedMessages).toEqual([message]);
});

test('discards a partial message after 3 s in the background, where timers stop', () => {
  const { receivedMessages, sendFragments } = openChannel();

  sendFragments(fragments.slice(0, 3));
  advanceClockWithoutTimers(3000);
  sendFragments(fragments);

  expect(receivedMessages).toEqual([message]);
});
