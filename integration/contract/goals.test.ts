import { randomUUID } from 'node:crypto';
import { authEndpoints } from '@cricket/core/contracts/auth';
import { goalEndpoints } from '@cricket/core/contracts/goal';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import { createGoal, createGoalFields } from '@cricket/core/test/goalFactories';
import { TEST_PASSWORD } from '../../server/test/testServer';
import { describeBackends } from '../test/describeBackends';
import { linkPlayer, signUpLinkedPlayer } from '../test/signUpLinkedPlayer';

// The backend's time is 2027-01-08 12:00 UTC.
describeBackends((backend) => {
  const getApi = (caller) => backend.createApi({ ...goalEndpoints, ...authEndpoints }, caller);

  let coach, player, assignmentId;
  beforeEach(async () => {
    coach = await backend.signUpUser({ role: 'coach' });
    player = await signUpLinkedPlayer(backend, coach);
    assignmentId = randomUUID();
  });

  function assignGoal(overrides, { caller = coach, players = [player] } = {}) {
    const playerIds = players.map(({ user }) => user.id);
    const body = { playerIds, fields: createGoalFields(overrides) };
    return getApi(caller).assignGoal({ params: { assignmentId }, body });
  }

  function setArchived(isArchived, caller = coach) {
    const body = { playerIds: [player.user.id], isArchived };
    return getApi(caller).setGoalsArchived({ params: { assignmentId }, body });
  }

  async function listGoals(caller = coach) {
    return (await getApi(caller).listPlayerGoals({ params: { playerId: player.user.id } })).goals;
  }

  async function pushSession(maxBatSpeed, plan) {
    const simulated = player.createSession({ shotCount: 1, localDate: '2027-01-05', ...plan });
    for (const { shot } of simulated.shots) shot.params.maxBatSpeed = maxBatSpeed;
    await player.pushChanges(toRowChanges(simulated));
    return simulated.session;
  }

  describe('an assignment', () => {
    test('reaches the phone of each player', async () => {
      const players = [player, await signUpLinkedPlayer(backend, coach)];
      await assignGoal({}, { players });
      for (const { pullRows, user } of players) {
        expect(await pullRows('goals')).toMatchObject([
          { playerId: user.id, coachId: coach.user.id, target: 100 },
        ]);
      }
    });

    test('updates its goal when it is repeated', async () => {
      await assignGoal({ target: 100 });
      await assignGoal({ target: 90 });
      expect(await listGoals()).toMatchObject([{ goal: { target: 90 } }]);
    });

    test('stores nothing when one player is not linked', async () => {
      const players = [player, await backend.signUpUser()];
      await expect(assignGoal({}, { players })).rejects.toMatchObject({ code: 'notFound' });
      expect(await listGoals()).toEqual([]);
    });

    test('is refused with a target outside its range', async () => {
      await expect(assignGoal({ target: 900 })).rejects.toMatchObject({ code: 'invalidRequest' });
    });

    test('leaves the squad’s list while it is archived', async () => {
      await assignGoal();
      await setArchived(true);
      expect((await getApi(coach).listSquadGoals()).goals).toEqual([]);
      await setArchived(false);
      expect((await getApi(coach).listSquadGoals()).goals).toMatchObject([{ state: 'active' }]);
    });
  });

  describe('a verdict', () => {
    test('follows the player’s time zone, not the coach’s', async () => {
      const setTimeZone = (caller, timeZone) => getApi(caller).setTimeZone({ body: { timeZone } });
      await assignGoal({ period: 'day' });
      await pushSession(105, { localDate: '2027-01-08' });
      await setTimeZone(coach, 'Pacific/Auckland');
      await setTimeZone(player, 'Europe/London');
      expect(await listGoals()).toMatchObject([{ state: 'active' }]);
      await setTimeZone(player, 'Pacific/Auckland');
      expect(await listGoals()).toMatchObject([{ state: 'met' }]);
    });

    test('is corrected by a late sync into a closed period', async () => {
      await assignGoal({ period: 'day' });
      await pushSession(105);
      expect(await listGoals()).toMatchObject([{ state: 'met' }]);
      await pushSession(85);
      expect(await listGoals()).toMatchObject([{ state: 'missed', periods: [{ average: 95 }] }]);
    });

    test('is withdrawn when its session is deleted', async () => {
      await assignGoal();
      await player.pushDeletion('sessions', (await pushSession(105)).id);
      expect(await listGoals()).toMatchObject([{ state: 'active', periods: [] }]);
    });

    test.each([
      ['is kept for a session played just before the goal was archived', -1, 1],
      ['is not given to a session played just after the goal was archived', 1, 0],
    ])('%s', async (_, hourOffset, expectedPeriodCount) => {
      await assignGoal();
      await setArchived(true);
      const startedAt = Date.UTC(2027, 0, 8, 12 + hourOffset);
      await pushSession(85, { localDate: '2027-01-08', startedAt });
      expect((await listGoals())[0].periods).toHaveLength(expectedPeriodCount);
    });

    test('is not given to a session without shots', async () => {
      await assignGoal();
      await pushSession(0, { shotCount: 0 });
      expect(await listGoals()).toMatchObject([{ state: 'active', periods: [] }]);
    });
  });

  test('the coach sees no progress from a live session that is not shared', async () => {
    await assignGoal();
    await pushSession(105, { state: 'live', endedAt: null });
    expect(await listGoals(player)).toMatchObject([{ periods: [{ average: 105 }] }]);
    expect(await listGoals(coach)).toMatchObject([{ periods: [] }]);
  });

  test('the current average covers the last 28 days', async () => {
    await pushSession(50, { localDate: '2026-12-11' });
    await pushSession(90, { localDate: '2026-12-12' });
    await pushSession(100, { localDate: '2027-01-08' });
    const response = await getApi(coach).listCurrentAverages({
      query: { parameter: 'maxBatSpeed' },
    });
    expect(response.averages).toEqual({ [player.user.id]: 95 });
  });

  test('a revoked coach gets no current average', async () => {
    await pushSession(90);
    await player.revokeLink();
    const query = { parameter: 'maxBatSpeed' };
    expect(await getApi(coach).listCurrentAverages({ query })).toEqual({ averages: {} });
  });

  test('another player of the same coach cannot list the goals', async () => {
    const otherPlayer = await signUpLinkedPlayer(backend, coach);
    await expect(listGoals(otherPlayer)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('an unknown time zone is refused', async () => {
    const request = getApi(player).setTimeZone({ body: { timeZone: 'Europe/Lords' } });
    await expect(request).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  describe('a player’s push', () => {
    test('stores their own goal', async () => {
      const goal = createGoal({ playerId: player.user.id });
      await player.pushRow('goals', goal);
      expect(await listGoals()).toMatchObject([{ goal }]);
    });

    test('cannot edit the linked coach’s goal', async () => {
      await assignGoal();
      const [goal] = await player.pullRows('goals');
      await player.pushRow('goals', { ...goal, target: 10 });
      expect(await player.pullRows('goals')).toEqual([goal]);
    });

    test('cannot take another player’s goal', async () => {
      await assignGoal();
      const [goal] = await player.pullRows('goals');
      const otherPlayer = await signUpLinkedPlayer(backend, coach);
      await otherPlayer.pushRow('goals', { ...goal, playerId: otherPlayer.user.id });
      expect(await listGoals()).toMatchObject([{ goal }]);
    });

    test('reveals no goal that another player pushes at the same time with the same id', async () => {
      const players = [player, await signUpLinkedPlayer(backend, coach)];
      const ids = Array.from({ length: 20 }, () => randomUUID());
      await Promise.all(
        players.map(({ pushChanges, user }) =>
          pushChanges(
            ids.map((id) => ({
              tableName: 'goals',
              id,
              row: createGoal({ id, playerId: user.id }),
            })),
          ),
        ),
      );
      for (const { pullRows, user } of players) {
        expect((await pullRows('goals')).filter((goal) => goal.playerId !== user.id)).toEqual([]);
      }
    });
  });

  describe('the goal of a revoked coach', () => {
    beforeEach(async () => {
      await assignGoal();
      await player.revokeLink();
    });

    test('is hidden from that coach', async () => {
      await expect(listGoals()).rejects.toMatchObject({ code: 'notFound' });
      expect(await getApi(coach).listSquadGoals()).toEqual({ goals: [] });
    });

    test('cannot be edited by that coach', async () => {
      await expect(assignGoal({ target: 90 })).rejects.toMatchObject({ code: 'notFound' });
    });

    test('cannot be archived by that coach', async () => {
      await expect(setArchived(true)).rejects.toMatchObject({ code: 'notFound' });
    });

    test('becomes the player’s to edit', async () => {
      const [goal] = await player.pullRows('goals');
      await player.pushRow('goals', { ...goal, target: 90 });
      expect(await player.pullRows('goals')).toMatchObject([{ target: 90, coachId: null }]);
    });

    test('cannot be archived by a new coach', async () => {
      const newCoach = await backend.signUpUser({ role: 'coach' });
      await linkPlayer(backend, newCoach, player);
      await setArchived(true, newCoach);
      expect(await listGoals(newCoach)).toMatchObject([{ state: 'active' }]);
    });
  });

  test('a goal outlives the account of its coach', async () => {
    await assignGoal();
    await getApi(coach).deleteAccount({ body: { password: TEST_PASSWORD } });
    expect(await listGoals(player)).toMatchObject([{ goal: { coachId: null, target: 100 } }]);
  });
});
