import { randomUUID } from 'node:crypto';
import { scheduleEndpoints } from '@cricket/core/contracts/schedule';
import { SYNC_MESSAGES } from '@cricket/core/contracts/sync';
import { createScheduleFields, createScheduleItem } from '@cricket/core/test/goalFactories';
import { describeBackends } from '../test/describeBackends';
import { linkPlayer, signUpLinkedPlayer } from '../test/signUpLinkedPlayer';

const fields = createScheduleFields({ date: '2027-01-10' });
const CREATE_CHANGE = { type: 'create', fields, weekCount: 3 };
const DELETE_CHANGE = { type: 'delete', weekIndex: 0, includesFollowing: true };
const query = { weekStart: '2027-01-04' };

describeBackends((backend) => {
  const getApi = (caller) => backend.createApi(scheduleEndpoints, caller);

  let coach, player, seriesId, firstItem;
  beforeEach(async () => {
    coach = await backend.signUpUser({ role: 'coach' });
    player = await signUpLinkedPlayer(backend, coach);
    seriesId = randomUUID();
    await changeSeries(CREATE_CHANGE);
    [firstItem] = await listWeekItems();
  });

  function changeSeries(change, { caller = coach, players = [player] } = {}) {
    const playerIds = players.map(({ user }) => user.id);
    return getApi(caller).changeSeries({ params: { seriesId }, body: { playerIds, change } });
  }

  async function listWeekItems(caller = coach) {
    const params = { playerId: player.user.id };
    return (await getApi(caller).listPlayerSchedule({ params, query })).items;
  }

  test('a week lists its item with the number of repeats', async () => {
    expect(await listWeekItems()).toMatchObject([{ ...fields, done: false, followingCount: 2 }]);
  });

  test('the squad’s week lists the item of each player', async () => {
    const players = [player, await signUpLinkedPlayer(backend, coach)];
    await changeSeries(CREATE_CHANGE, { players });
    const { items } = await getApi(coach).listSquadSchedule({ query });
    expect(items.map(({ playerId }) => playerId).sort()).toEqual(
      players.map(({ user }) => user.id).sort(),
    );
  });

  test('a retried create adds no items', async () => {
    await changeSeries(CREATE_CHANGE);
    expect(await player.pullRows('scheduleItems')).toHaveLength(3);
  });

  test('marking an outdated copy done keeps the coach’s edit', async () => {
    const editedFields = { ...fields, targetShots: 12 };
    await changeSeries({
      type: 'update',
      fields: editedFields,
      weekIndex: 0,
      includesFollowing: false,
    });
    await player.pushRow('scheduleItems', { ...firstItem, done: true });
    expect(await player.pullRows('scheduleItems')).toContainEqual(
      expect.objectContaining({ id: firstItem.id, targetShots: 12, done: true }),
    );
  });

  test('marking a deleted item done does not restore it', async () => {
    await changeSeries(DELETE_CHANGE);
    await player.pushRow('scheduleItems', { ...firstItem, done: true });
    expect(await player.pullRows('scheduleItems')).toEqual([null, null, null]);
  });

  test('a player cannot delete the linked coach’s item', async () => {
    expect(await player.pushDeletion('scheduleItems', firstItem.id)).toEqual([
      { id: firstItem.id, message: SYNC_MESSAGES.notDeletable },
    ]);
  });

  test('a player cannot change another player’s item', async () => {
    const otherPlayer = await signUpLinkedPlayer(backend, coach);
    await otherPlayer.pushRow('scheduleItems', {
      ...firstItem,
      playerId: otherPlayer.user.id,
      done: true,
    });
    await otherPlayer.pushDeletion('scheduleItems', firstItem.id);
    expect(await listWeekItems()).toEqual([firstItem]);
  });

  test('another player of the same coach cannot list the week', async () => {
    const otherPlayer = await signUpLinkedPlayer(backend, coach);
    await expect(listWeekItems(otherPlayer)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('the coach sees an item that the player planned', async () => {
    const item = createScheduleItem({ playerId: player.user.id });
    await player.pushRow('scheduleItems', item);
    expect(await listWeekItems()).toContainEqual({ ...item, followingCount: 0 });
  });

  describe('the item of a revoked coach', () => {
    beforeEach(() => player.revokeLink());

    test('is hidden from that coach', async () => {
      await expect(listWeekItems()).rejects.toMatchObject({ code: 'notFound' });
      expect(await getApi(coach).listSquadSchedule({ query })).toEqual({ items: [] });
    });

    test('cannot be deleted by that coach', async () => {
      await expect(changeSeries(DELETE_CHANGE)).rejects.toMatchObject({ code: 'notFound' });
    });

    test('becomes the player’s to delete', async () => {
      await player.pushDeletion('scheduleItems', firstItem.id);
      expect(await listWeekItems(player)).toEqual([]);
    });

    test('cannot be deleted by a new coach', async () => {
      const newCoach = await backend.signUpUser({ role: 'coach' });
      await linkPlayer(backend, newCoach, player);
      await changeSeries(DELETE_CHANGE, { caller: newCoach });
      expect(await listWeekItems(newCoach)).toEqual([firstItem]);
    });
  });
});
