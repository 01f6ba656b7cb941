import { SYNC_MESSAGES, syncEndpoints } from '@cricket/core/contracts/sync';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import { summarizeSession } from '@cricket/core/sessions/summarizeSession';
import { createGoal } from '@cricket/core/test/goalFactories';
import { describeBackends } from '../test/describeBackends';
import { signUpPlayer } from '../test/signUpPlayer';

const VIDEO_LINK = { videoId: '00000000-0000-4000-8000-00000000000a', videoOffsetMs: 4000 };

function editChange(change, fields) {
  const row = { ...change.row, ...fields };
  return { ...change, id: row.id, row };
}

describeBackends((backend) => {
  let player;
  beforeEach(async () => (player = await signUpPlayer(backend)));

  test('a repeated push stores each row once', async () => {
    const { session, shots, changes } = await player.pushSession();

    expect(await player.pushChanges(changes)).toEqual([]);
    expect(await player.getSession(session.id)).toEqual({
      session,
      shots: shots.map(({ shot }) => shot),
    });
  });

  test('the summary does not depend on the order of arrival', async () => {
    const simulated = player.createSession();
    const [sessionChange, ...shotChanges] = toRowChanges(simulated);

    for (const change of [sessionChange, ...shotChanges.reverse()])
      await player.pushChanges([change]);

    expect((await player.getSession(sessionChange.id)).session).toEqual(simulated.session);
  });

  test('a push changes only the video link of a stored shot', async () => {
    const { session, shots, changes } = await player.pushSession();

    await player.pushChanges([editChange(changes[1], { ...VIDEO_LINK, seq: 99 })]);

    expect((await player.getSession(session.id)).shots[0]).toEqual({
      ...shots[0].shot,
      ...VIDEO_LINK,
    });
  });

  test('an insert-only copy of a stored row makes its client pull that row', async () => {
    const { changes } = await player.pushSession();

    await player.pushChanges([{ ...editChange(changes[1], VIDEO_LINK), isInsertOnly: true }]);

    expect((await player.pullChanges({ clientId: player.clientId })).changes).toEqual([changes[1]]);
  });

  test('a late copy does not reopen an ended session', async () => {
    const { session, changes } = await player.pushSession();

    await player.pushChanges([editChange(changes[0], { state: 'live', endedAt: null })]);

    expect((await player.getSession(session.id)).session).toEqual(session);
  });

  test('the client that pushed a late copy pulls the ended session', async () => {
    const { changes } = await player.pushSession();

    await player.pushChanges([editChange(changes[0], { state: 'live', endedAt: null })]);

    expect((await player.pullChanges({ clientId: player.clientId })).changes).toEqual([changes[0]]);
  });

  test('an ended session accepts a later endedAt', async () => {
    const { session, changes } = await player.pushSession();

    await player.pushChanges([editChange(changes[0], { endedAt: session.endedAt + 1 })]);

    expect((await player.getSession(session.id)).session.endedAt).toBe(session.endedAt + 1);
  });

  test('an invalid row does not block the rest of its batch', async () => {
    const [sessionChange, invalid, ...valid] = toRowChanges(player.createSession());

    const rejections = await player.pushChanges([
      sessionChange,
      editChange(invalid, { runs: 5 }),
      ...valid,
    ]);

    expect(rejections).toEqual([{ id: invalid.id, message: 'A value isn’t valid (shots.runs).' }]);
    expect((await player.getSession(sessionChange.id)).shots).toHaveLength(2);
  });

  test.each([
    ['endedAt', null],
    ['localDate', '0000-01-01'],
    ['name', 'a\0b'],
  ])('rejects a session whose %s PostgreSQL would refuse', async (field, value) => {
    const [change] = toRowChanges(player.createSession({ shotCount: 0 }));

    expect(await player.pushChanges([editChange(change, { [field]: value })])).toEqual([
      { id: change.id, message: expect.stringContaining(field) },
    ]);
  });

  test('rejects a shot of an unknown session', async () => {
    const [, change] = toRowChanges(player.createSession());

    expect(await player.pushChanges([change])).toEqual([
      { id: change.id, message: SYNC_MESSAGES.sessionMissing },
    ]);
  });

  test('rejects a row of an unknown table', async () => {
    expect(await player.pushDeletion('unknown', player.user.id)).toEqual([
      { id: player.user.id, message: SYNC_MESSAGES.unknownTable },
    ]);
  });

  test('names the limit when a batch has 101 rows', async () => {
    const [change] = toRowChanges(player.createSession({ shotCount: 0 }));

    await expect(player.pushChanges(Array(101).fill(change))).rejects.toThrow('at most 100 rows');
  });

  test('refuses a batch that repeats an id', async () => {
    const [change] = toRowChanges(player.createSession({ shotCount: 0 }));

    await expect(player.pushChanges([change, change])).rejects.toThrow('each id once');
  });

  test('deleting a shot corrects the summary', async () => {
    const { session, shots } = await player.pushSession();
    const [deleted, ...remaining] = shots.map(({ shot }) => shot);

    await player.pushDeletion('shots', deleted.id);

    expect((await player.getSession(session.id)).session.summary).toEqual(
      summarizeSession(remaining),
    );
  });

  test('a late upload does not restore a deleted shot', async () => {
    const { session, changes } = await player.pushSession();
    await player.pushDeletion('shots', changes[1].id);

    expect(await player.pushChanges(changes)).toEqual([]);
    expect((await player.getSession(session.id)).shots).toHaveLength(2);
  });

  test('a deletion wins over the first upload of its session', async () => {
    const changes = toRowChanges(player.createSession());
    await player.pushDeletion('sessions', changes[0].id);

    expect(await player.pushChanges(changes)).toEqual([]);
    await expect(player.getSession(changes[0].id)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('a push changes only the profile fields of the user', async () => {
    const row = { ...player.user, speedUnit: 'mph', role: 'coach', email: 'other@example.com' };

    await player.pushChanges([{ tableName: 'users', id: row.id, row }]);

    expect((await player.pullChanges()).changes[0].row).toEqual({
      ...player.user,
      speedUnit: 'mph',
    });
  });

  test('the pushing client pulls its profile edit merged with the stored fields', async () => {
    const row = { id: player.user.id, speedUnit: 'mph' };

    await player.pushChanges([{ tableName: 'users', id: row.id, row }]);

    const { changes } = await player.pullChanges({ clientId: player.clientId });
    expect(changes[0].row).toEqual({ ...player.user, speedUnit: 'mph' });
  });

  test('the pushing client pulls a row whose deletion is rejected', async () => {
    const goal = createGoal({ playerId: player.user.id });
    const change = { tableName: 'goals', id: goal.id, row: goal };
    await player.pushChanges([change]);
    const { cursor } = await player.pullChanges();

    await player.pushDeletion('goals', goal.id);

    const { changes } = await player.pullChanges({ clientId: player.clientId, cursor });
    expect(changes).toEqual([change]);
  });

  test('refuses a signed-out caller', async () => {
    const body = { clientId: player.clientId, changes: [] };

    await expect(backend.createApi(syncEndpoints).pushChanges({ body })).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  describe.each([
    ['a stranger', () => backend.signUpUser()],
    ['a linked coach', () => backend.linkCoach(player)],
    ['a revoked coach', () => backend.linkCoach(player, 'revoked')],
  ])('%s', (_, createCaller) => {
    let caller;
    beforeEach(async () => (caller = await createCaller()));

    async function getRejectedIds(changes) {
      const body = { clientId: player.clientId, changes };
      const { rejections } = await backend.createApi(syncEndpoints, caller).pushChanges({ body });
      return rejections.map(({ id }) => id).sort();
    }

    test('cannot take over the ids of the player', async () => {
      const { changes } = await player.pushSession();
      const expectedPage = await player.pullChanges();
      const [callerSession] = toRowChanges(
        player.createSession({ playerId: caller.user.id, shotCount: 0 }),
      );
      const takeovers = [
        { tableName: 'users', id: player.user.id, row: player.user },
        editChange(changes[0], { playerId: caller.user.id, name: 'Changed' }),
        editChange(changes[1], { sessionId: callerSession.id, ...VIDEO_LINK }),
        editChange(changes[2], VIDEO_LINK),
      ];

      expect(await getRejectedIds([callerSession, ...takeovers])).toEqual(
        takeovers.map(({ id }) => id).sort(),
      );
      expect((await player.pullChanges()).changes).toEqual(expectedPage.changes);
    });

    test('cannot create a session for the player', async () => {
      const changes = toRowChanges(player.createSession({ shotCount: 0 }));

      expect(await getRejectedIds(changes)).toEqual([changes[0].id]);
    });

    test('cannot delete the rows of the player', async () => {
      const { changes } = await player.pushSession();

      await getRejectedIds(changes.map((change) => ({ ...change, row: null })));

      expect((await player.pullChanges()).changes).toEqual(expect.arrayContaining(changes));
    });
  });
});
