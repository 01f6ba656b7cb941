import { goalEndpoints } from '@cricket/core/contracts/goal';
import { reportEndpoints } from '@cricket/core/contracts/report';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import { createGoal } from '@cricket/core/test/goalFactories';
import { createSessionAtSpeeds } from '@cricket/core/test/reportFactories';
import { describeBackends } from '../test/describeBackends';
import { signUpPlayer } from '../test/signUpPlayer';

const HOUR_MS = 3_600_000;
const SQUAD_QUERY = { parameter: 'maxBatSpeed', interval: 'week', region: 'all' };
/** From 28 December to 10 January, at the backend's start time. */
const REPORT_QUERY = { ...SQUAD_QUERY, periodCount: 2, periodOffset: 0 };

describeBackends((backend) => {
  let player;
  let coach;

  beforeEach(async () => {
    player = await signUpPlayer(backend);
    coach = await backend.linkCoach(player);
  });

  async function pushSession(localDate, speeds, plan) {
    const simulated = createSessionAtSpeeds(localDate, speeds, {
      playerId: player.user.id,
      ...plan,
    });
    expect(await player.pushChanges(toRowChanges(simulated))).toEqual([]);
    return simulated;
  }

  function pushGoal(fields) {
    const row = createGoal({ playerId: player.user.id, ...fields });
    return player.pushChanges([{ tableName: 'goals', id: row.id, row }]);
  }

  function getReport(query, caller = coach) {
    return backend
      .createApi(reportEndpoints, caller)
      .getReport({ params: { playerId: player.user.id }, query: { ...REPORT_QUERY, ...query } });
  }

  async function getAverages(query, caller) {
    return (await getReport(query, caller)).periods.map(({ average }) => average);
  }

  function getSquadReport(caller = coach) {
    return backend.createApi(reportEndpoints, caller).getSquadReport({ query: SQUAD_QUERY });
  }

  test('splits months at the new year', async () => {
    await pushSession('2026-12-31', [80, 90]);
    await pushSession('2027-01-01', [100]);

    expect((await getReport({ interval: 'month' })).periods).toEqual([
      { firstDate: '2026-12-01', lastDate: '2026-12-31', shotCount: 2, average: 85 },
      { firstDate: '2027-01-01', lastDate: '2027-01-31', shotCount: 1, average: 100 },
    ]);
  });

  test('groups a session by its local date, not by its time', async () => {
    await pushSession('2027-01-04', [90], { startedAt: Date.UTC(2027, 0, 3, 20) });

    expect(await getAverages()).toEqual([null, 90]);
  });

  test('reports the chosen parameter in the chosen region', async () => {
    await pushSession('2027-01-05', [80], { direction: 10 });
    await pushSession('2027-01-05', [100], { direction: 60 });

    expect(await getAverages({ parameter: 'impactFaceAngle', region: 'cover' })).toEqual([
      null,
      60,
    ]);
  });

  test('a late sync corrects a closed period', async () => {
    await pushGoal({ period: 'day' });
    await pushSession('2027-01-02', [90]);
    await getReport();

    await pushSession('2027-01-02', [110]);

    expect(await getReport()).toMatchObject({
      periods: [{ average: 100 }, { average: null }],
      goals: [{ results: [{ isMet: true }] }],
    });
  });

  test('check 12: a deleted session leaves the report', async () => {
    await pushSession('2027-01-05', [80]);
    const { session } = await pushSession('2027-01-06', [100]);

    await player.pushDeletion('sessions', session.id);

    expect(await getAverages()).toEqual([null, 80]);
  });

  test('a deleted shot leaves the report', async () => {
    const { shots } = await pushSession('2027-01-05', [80, 30]);

    await player.pushDeletion('shots', shots[1].shot.id);

    expect(await getAverages()).toEqual([null, 80]);
  });

  test('a month that ends within the report is judged on all its days', async () => {
    await pushGoal({ period: 'month', startDate: '2026-11-01' });
    await pushSession('2026-12-01', [80]);
    await pushSession('2026-12-30', [110]);

    expect((await getReport()).goals[0].results).toEqual([
      { lastDate: '2026-12-31', average: 95, isMet: false },
    ]);
  });

  test('only the player’s report counts a live session that is not shared', async () => {
    await pushSession('2027-01-08', [90], { state: 'live', endedAt: null, sharedLive: false });

    expect(await getAverages({}, player)).toEqual([null, 90]);
    expect(await getAverages({}, coach)).toEqual([null, null]);
  });

  test.each([
    ['a revoked coach', () => backend.linkCoach(player, 'revoked')],
    ['a stranger', () => backend.signUpUser({ role: 'coach' })],
  ])('%s sees nothing of the player', async (_, signUpCaller) => {
    const caller = await signUpCaller();

    await expect(getReport({}, caller)).rejects.toMatchObject({ code: 'notFound' });
    expect((await getSquadReport(caller)).rows).toEqual([]);
  });

  test('refuses more than a year, naming the limit', async () => {
    await expect(getReport({ interval: 'month', periodCount: 13 })).rejects.toThrow(
      'A report can cover at most a year.',
    );
  });

  test('the squad report has a row for a linked player', async () => {
    await pushGoal();
    await pushSession('2027-01-02', [90, 94]);
    await pushSession('2027-01-05', [105]);

    expect((await getSquadReport()).rows).toEqual([
      {
        playerId: player.user.id,
        averages: [null, null, null, null, 92, 105],
        shotCount: 3,
        trend: 'tooFewSessions',
        goalTally: { metCount: 1, judgedCount: 2 },
        stalledParameter: null,
        daysSinceLastSession: 3,
      },
    ]);
  });

  describe('on a Sunday in UTC that is Monday for the player', () => {
    beforeAll(() => void backend.advanceTime(48 * HOUR_MS));
    afterAll(() => void backend.advanceTime(-48 * HOUR_MS));

    beforeEach(async () => {
      await backend
        .createApi(goalEndpoints, player)
        .setTimeZone({ body: { timeZone: 'Pacific/Auckland' } });
      await pushSession('2027-01-11', [90], { startedAt: backend.getTime() });
    });

    test('the coach’s report ends with the player’s week', async () => {
      expect((await getReport()).periods[1]).toMatchObject({
        firstDate: '2027-01-11',
        average: 90,
      });
    });

    test('the squad report includes the player’s session', async () => {
      expect((await getSquadReport()).rows[0]).toMatchObject({
        shotCount: 1,
        daysSinceLastSession: 0,
      });
    });
  });
});
