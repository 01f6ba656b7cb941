import { createTestDatabase } from '../../../../test/memoryStorage';
import { createScriptedChannel } from '../../../../test/scriptedLiveChannel';
import { deleteSession } from '../../../database/sessionWrites';
import { SessionFeed } from '../channel/SessionFeed';
import { getUnsentMessages, persistUnsentChat } from './unsentMessages';

const MESSAGE = { id: 'message', text: 'Better?' };

function openFeed(sessionId = 'session') {
  const channel = createScriptedChannel();
  const feed = new SessionFeed(channel, sessionId);
  const restoration = persistUnsentChat(database, feed);
  feed.joinChannel();
  feeds.push(feed);
  return { feed, socket: channel.sockets[0], restoration };
}

async function readRestoredState(sessionId) {
  const { feed, restoration } = openFeed(sessionId);
  await restoration;
  return feed.store.getState();
}

let database, feeds, earlier;
beforeEach(async () => {
  database = createTestDatabase();
  feeds = [];
  earlier = openFeed();
  await earlier.restoration;
  earlier.feed.sendMessage(MESSAGE.text, MESSAGE.id);
});
afterEach(() => feeds.forEach((feed) => feed.leaveChannel()));

test('an unconfirmed message is restored as failed', async () => {
  expect((await readRestoredState()).outgoingMessages).toEqual([{ ...MESSAGE, state: 'failed' }]);
});

test('a draft is restored', async () => {
  earlier.feed.setDraft('One more');

  expect((await readRestoredState()).draft).toBe('One more');
});

test('another session restores nothing', async () => {
  expect(getUnsentMessages(await readRestoredState('other'))).toEqual([]);
});

test.each([
  ['confirmed', () => earlier.socket.emitEvents({ type: 'messages', messages: [MESSAGE] })],
  ['discarded', () => earlier.feed.discardMessage(MESSAGE.id)],
  ['deleted with its session', () => deleteSession(database, 'session')],
])('a message that was %s is not restored', async (_, removeMessage) => {
  await removeMessage();

  expect(getUnsentMessages(await readRestoredState())).toEqual([]);
});

test('a message that the history already has is not restored', async () => {
  const { feed, socket, restoration } = openFeed();

  socket.emitEvents({ type: 'messages', messages: [MESSAGE] });
  await restoration;

  expect(getUnsentMessages(feed.store.getState())).toEqual([]);
});
