import { createMessagesEvent, createScriptedChannel } from '../../../../test/scriptedLiveChannel';
import { MAX_REJOIN_DELAY_MS } from '../channel/ChannelClient';
import { SessionFeed } from '../channel/SessionFeed';
import { MAX_FOLLOWED_SESSION_COUNT, SessionFollower } from './SessionFollower';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const createTarget = (index) => ({ playerId: `player-${index}`, sessionId: `session-${index}` });

function followSessions(count) {
  const channel = createScriptedChannel();
  const follower = new SessionFollower((id) => new SessionFeed(channel, id), createTarget(0));
  follower.joinChannels();
  for (let index = 1; index < count; index++) follower.selectSession(createTarget(index));
  return { follower, sockets: channel.sockets };
}

test('switching back reuses the open channel', () => {
  const { follower, sockets } = followSessions(2);

  follower.selectSession(createTarget(0));

  expect(sockets).toMatchObject([{ isClosed: false }, { isClosed: false }]);
});

test('past the limit, the least recently selected session is left', () => {
  const { sockets } = followSessions(MAX_FOLLOWED_SESSION_COUNT + 1);

  const closedPaths = sockets.filter(({ isClosed }) => isClosed).map(({ path }) => path);
  expect(closedPaths).toEqual(['/live/sessions/session-0']);
});

test('another player’s message is unread until that player is selected', () => {
  const { follower, sockets } = followSessions(2);

  sockets[0].emitEvents(createMessagesEvent({ id: 'player-0' }, 'Better?'));
  expect(follower.store.getState().unreadSessionIds).toEqual(['session-0']);

  follower.selectSession(createTarget(0));
  expect(follower.store.getState().unreadSessionIds).toEqual([]);
});

test('a session that is no longer shared is not rejoined', async () => {
  const { sockets } = followSessions(1);

  sockets[0].emitEvents({ type: 'closed', code: 'notFound', message: '' });
  await jest.advanceTimersByTimeAsync(MAX_REJOIN_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

describe('a draft to a player who is no longer selected', () => {
  let follower, sockets;
  beforeEach(() => {
    ({ follower, sockets } = followSessions(1));
    follower.store.getState().selected.feed.setDraft('Head still');
    follower.selectSession(createTarget(1));
  });

  test('is reported as unsent', () => {
    expect(follower.store.getState().unsentRecipientId).toBe('player-0');
  });

  test('can be discarded', () => {
    follower.discardUnsentChats();

    expect(follower.store.getState().unsentRecipientId).toBeUndefined();
  });

  test('is discarded when the session is no longer shared', async () => {
    sockets[0].emitEvents({ type: 'closed', code: 'notFound', message: '' });
    await jest.advanceTimersByTimeAsync(0);

    expect(follower.store.getState().unsentRecipientId).toBeUndefined();
  });
});
