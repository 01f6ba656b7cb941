import { createScriptedChannel } from '../../../../test/scriptedLiveChannel';
import { SessionFeed } from './SessionFeed';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function createShotsEvent(id, timestamp) {
  return { type: 'shots', shots: [{ id, timestamp }], deletedShotIds: [], lastMotion: { id } };
}

test('a change to an earlier shot keeps the motion of the latest', () => {
  const channel = createScriptedChannel();
  const feed = new SessionFeed(channel, 'session');
  feed.joinChannel();
  const [earlierEvent, latestEvent] = [createShotsEvent('first', 1), createShotsEvent('second', 2)];

  channel.sockets[0].emitEvents(earlierEvent, latestEvent, earlierEvent);

  expect(feed.store.getState().lastReceived.motion).toBe(latestEvent.lastMotion);
});
