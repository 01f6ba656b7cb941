import { SESSION_PAGE_ROW_COUNT, sessionEndpoints } from '@cricket/core/contracts/session';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import { describeBackends } from '../test/describeBackends';
import { signUpPlayer } from '../test/signUpPlayer';

const LIVE = { state: 'live', endedAt: null };

describeBackends((backend) => {
  let player;
  let coachApi;

  beforeEach(async () => {
    player = await signUpPlayer(backend);
    coachApi = backend.createApi(sessionEndpoints, await backend.linkCoach(player));
  });

  function listSessions(api, cursor) {
    return api.listSessions({ params: { playerId: player.user.id }, query: { cursor } });
  }

  test('lists sessions newest first', async () => {
    const older = await player.pushSession({ startedAt: Date.UTC(2027, 0, 1) });
    const newer = await player.pushSession({ startedAt: Date.UTC(2027, 0, 2) });

    expect(await listSessions(coachApi)).toEqual({
      sessions: [newer.session, older.session],
      nextCursor: null,
    });
  });

  test('pages hold each of many sessions with the same startedAt once', async () => {
    const changes = Array.from({ length: SESSION_PAGE_ROW_COUNT + 2 }, () =>
      player.createSession({ shotCount: 0 }),
    ).flatMap(toRowChanges);
    await player.pushChanges(changes);

    const first = await listSessions(coachApi);
    const second = await listSessions(coachApi, first.nextCursor);

    const listedIds = [...first.sessions, ...second.sessions].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(changes.map(({ id }) => id).sort());
  });

  test('returns the motion of a shot unchanged', async () => {
    const [{ shot, motion }] = (await player.pushSession()).shots;

    expect(await coachApi.getShotMotion({ params: { shotId: shot.id } })).toEqual(motion);
  });

  test('lists a live session for the coach only when it is shared', async () => {
    await player.pushSession({ ...LIVE, sharedLive: false });
    const shared = await player.pushSession({ ...LIVE, sharedLive: true });

    expect((await listSessions(coachApi)).sessions).toEqual([shared.session]);
  });

  test('a coach cannot open a live session that is not shared', async () => {
    const { session } = await player.pushSession({ ...LIVE, sharedLive: false });

    await expect(coachApi.getSession({ params: { sessionId: session.id } })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test.each(['pending', 'revoked'])('a %s link gives no access', async (state) => {
    const api = backend.createApi(sessionEndpoints, await backend.linkCoach(player, state));

    await expect(listSessions(api)).rejects.toMatchObject({ code: 'notFound' });
  });
});
