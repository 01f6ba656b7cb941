import { syncEndpoints } from '@cricket/core/contracts/sync';
import { deleteShot, insertShot, updateShotVideos } from '../../app/src/database/shotWrites';
import { SessionFeed } from '../../app/src/features/liveCoaching/channel/SessionFeed';
import { createShotRelay } from '../../app/src/features/liveCoaching/player/createShotRelay';
import { POLL_INTERVAL_MS } from '../../app/src/sync/SyncEngine';
import { createScriptedChannel } from '../../app/test/scriptedLiveChannel';
import { setUpPhones } from '../test/setUpPhones';

/** Long enough for WatermelonDB's zero-delay timers. */
const SETTLE_MS = 100;

let phone, socket, uploads, shot;
setUpPhones((created) => ({ phone } = created));
afterEach(() => jest.useRealTimers());

const settleWrite = (write) => Promise.all([write, jest.advanceTimersByTimeAsync(SETTLE_MS)]);

const getPushedRows = () =>
  phone
    .getRequestBodies(syncEndpoints.pushChanges)
    .flatMap(({ changes }) => changes.map(({ row }) => row));

function reportPresence(isCoachWatching) {
  socket.emitEvents({ type: 'presence', presence: { isCoachWatching } });
}

beforeEach(async () => {
  ({ shots: uploads } = await phone.startSession({ shotCount: 2 }));
  [{ shot }] = uploads;
  jest.useFakeTimers();
  const channel = createScriptedChannel();
  const feed = new SessionFeed(channel, shot.sessionId);
  feed.joinChannel();
  [socket] = channel.sockets;
  socket.emitEvents({ type: 'joined' });
  reportPresence(true);
  phone.engine.setRelay(createShotRelay(phone.database, feed, phone.engine.clientId));
  phone.engine.startSync();
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  phone.sendRequest.mockClear();
});

test('the channel carries each of two shots that are stored together', async () => {
  await settleWrite(Promise.all(uploads.map((upload) => insertShot(phone.database, upload))));

  expect(socket.sentEvents.map((event) => event.shot)).toEqual(uploads.map(({ shot }) => shot));
});

test('the push of a relayed shot waits for the next poll', async () => {
  await settleWrite(insertShot(phone.database, uploads[0]));
  expect(getPushedRows()).toEqual([]);

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(getPushedRows()).toMatchObject([shot]);
});

test.each([
  ['the coach has left', () => reportPresence(false)],
  ['the socket has closed', () => socket.dropConnection()],
])('a shot is pushed at once after %s', async (_, interruptChannel) => {
  interruptChannel();

  await settleWrite(insertShot(phone.database, uploads[0]));

  expect(getPushedRows()).toMatchObject([shot]);
});

test('the video link of a relayed shot is pushed at once', async () => {
  await settleWrite(insertShot(phone.database, uploads[0]));
  const link = { id: shot.id, videoId: shot.sessionId, videoOffsetMs: 4000 };

  await settleWrite(updateShotVideos(phone.database, [link]));

  expect(getPushedRows()).toMatchObject([link]);
});

test('the deletion of a relayed shot is pushed at once', async () => {
  await settleWrite(insertShot(phone.database, uploads[0]));

  await settleWrite(deleteShot(phone.database, shot));

  expect(getPushedRows()).toEqual([null]);
});
