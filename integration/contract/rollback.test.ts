import { syncEndpoints } from '@cricket/core/contracts/sync';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import { describeBackends } from '../test/describeBackends';
import { signUpPlayer } from '../test/signUpPlayer';

const LOST_VERSION = Number.MAX_SAFE_INTEGER;

describeBackends((backend) => {
  let player;
  beforeEach(async () => (player = await signUpPlayer(backend)));

  test('refuses a push with a lost baseVersion', async () => {
    await expect(player.sendPush([], LOST_VERSION)).rejects.toMatchObject({ code: 'conflict' });
  });

  test('refuses a pull with a lost baseVersion', async () => {
    await expect(player.pullChanges({ baseVersion: LOST_VERSION })).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test('a page has the version of its latest change', async () => {
    const { version } = await player.sendPush(toRowChanges(player.createSession()));

    expect((await player.pullChanges()).version).toBe(version);
  });

  test('getRollback names the latest version before the lost one', async () => {
    const { version } = await player.sendPush(toRowChanges(player.createSession()));
    const api = backend.createApi(syncEndpoints, player);

    expect(await api.getRollback({ body: { baseVersion: LOST_VERSION } })).toEqual({
      retainedVersion: version,
    });
  });
});
