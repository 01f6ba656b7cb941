import { createScriptedChannel } from '../../../../test/scriptedLiveChannel';
import { MAX_REJOIN_DELAY_MS } from '../channel/ChannelClient';
import { SessionFeed } from '../channel/SessionFeed';
import { isSyncRequired } from './isSyncRequired';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

let feed, sockets, hasSyncFailed, syncRunCount;
beforeEach(() => {
  const channel = createScriptedChannel();
  ({ sockets } = channel);
  hasSyncFailed = false;
  syncRunCount = 0;
  feed = new SessionFeed(channel, 'session');
  feed.store.subscribe((state, previous) => {
    if (isSyncRequired(state, previous, hasSyncFailed)) syncRunCount += 1;
  });
  feed.joinChannel();
  sockets[0].emitEvents({ type: 'joined' });
});

const sendShot = (id) => feed.sendEvent({ type: 'shot', shot: { id } });
const confirmShot = (id) => sockets[0].emitEvents({ type: 'shotReceived', id });

function dropConnection() {
  sockets[0].dropConnection();
  return jest.advanceTimersByTimeAsync(MAX_REJOIN_DELAY_MS);
}

async function rejoinChannel() {
  await dropConnection();
  sockets[1].emitEvents({ type: 'joined' });
}

test('a rejoin with every shot confirmed needs no sync', async () => {
  sendShot('first');
  confirmShot('first');

  await rejoinChannel();

  expect(syncRunCount).toBe(0);
});

test('a socket that closes before it confirms the latest shot needs a sync', async () => {
  sendShot('first');
  sendShot('second');
  confirmShot('first');

  await dropConnection();

  expect(syncRunCount).toBe(1);
});

test('a shot that is sent after the socket has closed needs a sync', async () => {
  await dropConnection();

  sendShot('first');

  expect(syncRunCount).toBe(1);
});

test('a rejoin ends the backoff of a failed sync', async () => {
  hasSyncFailed = true;

  await rejoinChannel();

  expect(syncRunCount).toBe(1);
});

test('a refusal needs a sync', async () => {
  sockets[0].emitEvents({ type: 'closed', code: 'notFound', message: '' });
  await jest.advanceTimersByTimeAsync(0);

  expect(syncRunCount).toBe(1);
});
