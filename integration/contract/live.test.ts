import { authEndpoints } from '@cricket/core/contracts/auth';
import { coachingEndpoints } from '@cricket/core/contracts/coaching';
import { liveEndpoints } from '@cricket/core/contracts/live';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import { TEST_PASSWORD } from '../../server/test/testServer';
import { describeBackends } from '../test/describeBackends';
import { SENSOR_STATUS, setUpFeeds, SHARED_SESSION_FIELDS } from '../test/liveFeeds';
import { signUpPlayer } from '../test/signUpPlayer';

describeBackends((backend) => {
  const openFeed = setUpFeeds();
  const getApi = (caller) =>
    backend.createApi({ ...authEndpoints, ...coachingEndpoints, ...liveEndpoints }, caller);

  let player, coach, session, uploads, shots, sessionChange, shotChanges;
  beforeEach(async () => {
    player = await signUpPlayer(backend);
    coach = await backend.linkCoach(player);
    ({ session, shots: uploads } = player.createSession(SHARED_SESSION_FIELDS));
    shots = uploads.map(({ shot }) => shot);
    [sessionChange, ...shotChanges] = toRowChanges({ session, shots: uploads });
    await player.pushChanges([sessionChange]);
  });

  async function joinSession(caller) {
    const feed = openFeed(backend.liveChannel, caller, session.id);
    await feed.waitUntil(({ presence, refusal }) => presence ?? refusal);
    return feed;
  }

  const waitForRefusal = (feed) => feed.waitUntil(({ refusal }) => refusal?.code);
  const updateSession = (fields) =>
    player.pushChanges([{ ...sessionChange, row: { ...sessionChange.row, ...fields } }]);
  const sendShot = (feed, upload) =>
    feed.sendEvent({ type: 'shot', clientId: player.clientId, ...upload });

  async function revokeLink() {
    const { linkId } = (await getApi(player).getCoach()).coach;
    await getApi(player).revokeLink({ params: { linkId } });
  }

  describe('shots', () => {
    test('one sent through the channel reaches the coach with its motion', async () => {
      const coachFeed = await joinSession(coach);
      sendShot(await joinSession(player), uploads[0]);
      const { shot, motion } = await coachFeed.waitUntil(({ lastReceived }) => lastReceived);
      expect(shot).toEqual(shots[0]);
      expect(motion.rawMessage).toBe(uploads[0].motion.rawMessage);
    });

    test('one is stored by the time its sender has the confirmation', async () => {
      const playerFeed = await joinSession(player);
      sendShot(playerFeed, uploads[0]);
      await playerFeed.waitUntil(({ unconfirmedShotId }) => unconfirmedShotId === null);
      expect((await player.getSession(session.id)).shots).toEqual([shots[0]]);
    });

    test('one that arrives by both routes counts once', async () => {
      const coachFeed = await joinSession(coach);
      sendShot(await joinSession(player), uploads[0]);
      await player.pushChanges(shotChanges);
      expect(await coachFeed.waitForShots(3)).toEqual(shots);
      expect(coachFeed.store.getState().session.summary).toEqual(session.summary);
    });

    test('a dropped coach receives the missed ones in the order played', async () => {
      await player.pushChanges([shotChanges[1]]);
      const coachFeed = await joinSession(coach);
      coachFeed.setOnline(false);
      await player.pushChanges([shotChanges[2], shotChanges[0]]);
      coachFeed.setOnline(true);
      expect(await coachFeed.waitForShots(3)).toEqual(shots);
    });

    test('a deletion reaches the coach', async () => {
      await player.pushChanges(shotChanges);
      const coachFeed = await joinSession(coach);
      await player.pushDeletion('shots', shots[1].id);
      expect(await coachFeed.waitForShots(2)).toEqual([shots[0], shots[2]]);
    });

    test('a coach cannot send one', async () => {
      const coachFeed = await joinSession(coach);
      sendShot(coachFeed, uploads[0]);
      expect(await waitForRefusal(coachFeed)).toBe('forbidden');
      expect((await player.getSession(session.id)).shots).toEqual([]);
    });
  });

  describe('messages', () => {
    const listTexts = async (caller) =>
      (await getApi(caller).listMessages({ params: { sessionId: session.id } })).messages.map(
        ({ text }) => text,
      );

    async function sendMessages(caller, ...texts) {
      const feed = await joinSession(caller);
      texts.forEach((text) => feed.sendMessage(text));
      await feed.waitUntil(({ outgoingMessages }) => outgoingMessages.length === 0);
      return feed;
    }

    test('a dropped coach receives the missed ones in the order sent', async () => {
      const coachFeed = await joinSession(coach);
      coachFeed.setOnline(false);
      await sendMessages(player, 'Got it', 'Better?');
      coachFeed.setOnline(true);
      expect(await coachFeed.waitForTexts(2)).toEqual(['Got it', 'Better?']);
    });

    test('a rejoin repeats none', async () => {
      const coachFeed = await sendMessages(coach, 'Head still');
      coachFeed.setOnline(false);
      coachFeed.setOnline(true);
      await coachFeed.waitUntil(({ presence }) => presence);
      expect(coachFeed.store.getState().messages).toMatchObject([{ text: 'Head still' }]);
    });

    test('one that is sent again is stored once', async () => {
      const coachFeed = await sendMessages(coach, 'Head still');
      coachFeed.sendMessage('Head still', coachFeed.store.getState().messages[0].id);
      coachFeed.sendMessage('Good');
      expect(await coachFeed.waitForTexts(2)).toEqual(['Head still', 'Good']);
    });

    test('one of 501 characters fails with the limit', async () => {
      const coachFeed = await sendMessages(coach, 'x'.repeat(500));
      coachFeed.sendMessage('x'.repeat(501));
      const reason = await coachFeed.waitUntil((state) => state.outgoingMessages[0].reason);
      expect(reason).toBe('Use 500 characters or fewer.');
    });

    test('they pass to no later coach', async () => {
      await sendMessages(coach, 'Head still');
      await revokeLink();
      const nextCoach = await backend.linkCoach(player);
      expect(await listTexts(nextCoach)).toEqual([]);
      expect((await joinSession(nextCoach)).store.getState().messages).toEqual([]);
    });

    test('only the player can read them after the link is revoked', async () => {
      await sendMessages(coach, 'Head still');
      expect(await listTexts(coach)).toEqual(['Head still']);
      await revokeLink();
      expect(await listTexts(player)).toEqual(['Head still']);
      await expect(listTexts(coach)).rejects.toMatchObject({ code: 'notFound' });
    });
  });

  describe('presence', () => {
    const listLiveSessions = async (caller) =>
      (await getApi(caller).listLiveSessions()).liveSessions;

    async function startRecording() {
      const playerFeed = await joinSession(player);
      playerFeed.sendEvent({ type: 'status', sensorStatus: SENSOR_STATUS });
      await playerFeed.waitUntil(({ presence }) => presence?.sensorStatus);
      return playerFeed;
    }

    test('the player sees whether the coach is watching', async () => {
      const coachFeed = await joinSession(coach);
      const playerFeed = await joinSession(player);
      expect(playerFeed.store.getState().presence.isCoachWatching).toBe(true);
      coachFeed.leaveChannel();
      await playerFeed.waitUntil(({ presence }) => presence?.isCoachWatching === false);
    });

    test('a session is live only while its recording phone is connected', async () => {
      await player.pushChanges(shotChanges);
      const playerFeed = await startRecording();
      const coachFeed = await joinSession(coach);
      expect(await listLiveSessions(coach)).toEqual([{ session, latestShot: shots[2] }]);

      playerFeed.leaveChannel();
      await coachFeed.waitUntil(({ presence }) => presence?.sensorStatus === null);
      expect(await listLiveSessions(coach)).toEqual([]);
    });

    test.each([
      ['it ends', () => updateSession({ state: 'ended', endedAt: session.startedAt })],
      ['its link is revoked', revokeLink],
    ])('a session is no longer live once %s', async (_, makeChange) => {
      await startRecording();
      await makeChange();
      expect(await listLiveSessions(coach)).toEqual([]);
    });
  });

  describe('access', () => {
    test('a stranger cannot join', async () => {
      const stranger = await backend.signUpUser({ role: 'coach' });
      expect(await waitForRefusal(await joinSession(stranger))).toBe('notFound');
    });

    test('an unknown token cannot join', async () => {
      const feed = await joinSession({ accessToken: 'unknown' });
      expect(await waitForRefusal(feed)).toBe('unauthorized');
    });

    test('the coach cannot join an unshared session', async () => {
      await updateSession({ sharedLive: false });
      expect(await waitForRefusal(await joinSession(coach))).toBe('notFound');
    });

    test.each([
      ['revokes the link', revokeLink],
      ['stops sharing', () => updateSession({ sharedLive: false })],
      ['deletes the session', () => player.pushDeletion('sessions', session.id)],
      [
        'deletes the account',
        () => getApi(player).deleteAccount({ body: { password: TEST_PASSWORD } }),
      ],
    ])('the coach is cut off mid-session when the player %s', async (_, makeChange) => {
      await player.pushChanges(shotChanges);
      const coachFeed = await joinSession(coach);
      await makeChange();
      expect(await waitForRefusal(coachFeed)).toBe('notFound');
      expect(coachFeed.store.getState()).toMatchObject({ session: null, shots: [] });
    });
  });
});
