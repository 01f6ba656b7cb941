import { SQUAD_CHANNEL_PATH } from '@cricket/core/contracts/live';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import { createStore } from 'zustand/vanilla';
import { describeBackends } from '../test/describeBackends';
import { SHARED_SESSION_FIELDS, waitForState } from '../test/liveFeeds';
import { signUpLinkedPlayer } from '../test/signUpLinkedPlayer';

describeBackends((backend) => {
  const signUpCoach = () => backend.signUpUser({ role: 'coach' });

  let coach, player;
  beforeEach(async () => {
    coach = await signUpCoach();
    player = await signUpLinkedPlayer(backend, coach);
  });

  /** Returns the topics that the squad channel reports for `makeChange`. A revoke marks their end. */
  async function getReportedTopics(makeChange) {
    const store = createStore(() => ({ isJoined: false, topics: [] }));
    const socket = backend.liveChannel.openSocket(SQUAD_CHANNEL_PATH, coach.accessToken, {
      onEvent: ({ changes = [] }) =>
        store.setState(({ topics }) => ({
          isJoined: true,
          topics: [...topics, ...changes.map(({ topic }) => topic)],
        })),
    });
    await waitForState(store, ({ isJoined }) => isJoined);
    await makeChange();
    await player.revokeLink();
    await waitForState(store, ({ topics }) => topics.includes('links'));
    socket.closeSocket();
    return [...new Set(store.getState().topics)].filter((topic) => topic !== 'links');
  }

  test('a shared session is reported', async () => {
    const topics = await getReportedTopics(() => player.pushSession(SHARED_SESSION_FIELDS));
    expect(topics).toEqual(['sessions', 'shots']);
  });

  test('another coach’s player is not reported', async () => {
    const otherPlayer = await signUpLinkedPlayer(backend, await signUpCoach());
    expect(await getReportedTopics(() => otherPlayer.pushSession())).toEqual([]);
  });

  describe('a live session that is not shared', () => {
    const UNSHARED_FIELDS = { ...SHARED_SESSION_FIELDS, sharedLive: false };

    let session, storedShot, nextShot;
    beforeEach(async () => {
      const changes = toRowChanges(player.createSession(UNSHARED_FIELDS));
      [session, storedShot, nextShot] = changes.map(({ row }) => row);
      await player.pushChanges(changes.slice(0, 2));
    });

    test.each([
      ['its start', () => player.pushSession({ ...UNSHARED_FIELDS, shotCount: 0 })],
      ['a new shot', () => player.pushRow('shots', nextShot)],
      ['a deleted shot', () => player.pushDeletion('shots', storedShot.id)],
      ['its deletion', () => player.pushDeletion('sessions', session.id)],
    ])('does not report %s', async (_, makeChange) => {
      expect(await getReportedTopics(makeChange)).toEqual([]);
    });

    test('reports its end', async () => {
      const endedSession = { ...session, state: 'ended', endedAt: session.startedAt };
      const topics = await getReportedTopics(() => player.pushRow('sessions', endedSession));
      expect(topics).toEqual(['sessions']);
    });
  });
});
