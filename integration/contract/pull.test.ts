import { INITIAL_PULL_CURSOR, syncEndpoints } from '@cricket/core/contracts/sync';
import { describeBackends } from '../test/describeBackends';
import { signUpPlayer } from '../test/signUpPlayer';

const FIRST_PULL = {
  body: {
    clientId: '00000000-0000-4000-8000-00000000000c',
    cursor: INITIAL_PULL_CURSOR,
    maxRowCount: 100,
  },
};

describeBackends((backend) => {
  let player;
  beforeEach(async () => (player = await signUpPlayer(backend)));

  /** Finishes one scan, one row a page. */
  async function pullAllPages(cursor = INITIAL_PULL_CURSOR) {
    const page = await player.pullChanges({ cursor, maxRowCount: 1 });
    if (!page.cursor.scan) return page;
    const rest = await pullAllPages(page.cursor);
    return { changes: [...page.changes, ...rest.changes], cursor: rest.cursor };
  }

  function pushSessionOnDay(day) {
    return player.pushSession({ startedAt: Date.UTC(2027, 0, day), shotCount: 1 });
  }

  test('pages run from the newest session, each before its shots', async () => {
    const middle = await pushSessionOnDay(2);
    const newest = await pushSessionOnDay(3);
    const oldest = await pushSessionOnDay(1);

    expect((await pullAllPages()).changes).toEqual([
      ...newest.changes,
      ...middle.changes,
      ...oldest.changes,
    ]);
  });

  test('a second pull is empty', async () => {
    await player.pushSession();
    const { cursor } = await pullAllPages();

    expect((await pullAllPages(cursor)).changes).toEqual([]);
  });

  test('leaves out what the same client pushed', async () => {
    await player.pushSession();

    expect((await player.pullChanges({ clientId: player.clientId })).changes).toEqual([]);
  });

  test('the next scan returns rows that were written behind the position of the cursor', async () => {
    await pushSessionOnDay(1);
    const firstPage = await player.pullChanges({ maxRowCount: 1 });
    const newer = await pushSessionOnDay(2);
    const { cursor } = await pullAllPages(firstPage.cursor);

    expect((await pullAllPages(cursor)).changes).toEqual(newer.changes);
  });

  test('a deleted session arrives as one deletion', async () => {
    const { session } = await player.pushSession();

    await player.pushDeletion('sessions', session.id);

    expect((await pullAllPages()).changes).toEqual([
      { tableName: 'sessions', id: session.id, row: null },
    ]);
  });

  test.each([
    ['a stranger', () => backend.signUpUser()],
    ['a linked coach', () => backend.linkCoach(player)],
    ['a revoked coach', () => backend.linkCoach(player, 'revoked')],
  ])('%s pulls none of the rows of the player', async (_, createCaller) => {
    await player.pushSession();
    const api = backend.createApi(syncEndpoints, await createCaller());

    expect((await api.pullChanges(FIRST_PULL)).changes).toEqual([]);
  });

  test('refuses a signed-out caller', async () => {
    await expect(backend.createApi(syncEndpoints).pullChanges(FIRST_PULL)).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });
});
