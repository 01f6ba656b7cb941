import { describeBackends } from '../test/describeBackends';
import { signUpPlayer } from '../test/signUpPlayer';

describeBackends((backend) => {
  describe('of a shot that was written after baseVersion', () => {
    let player, session, shotChange, linkChange, baseVersion;

    beforeEach(async () => {
      player = await signUpPlayer(backend);
      baseVersion = (await player.sendPush([])).version;
      const pushed = await player.pushSession({ shotCount: 1 });
      session = pushed.session;
      shotChange = pushed.changes[1];
      const row = { ...shotChange.row, videoId: session.id, videoOffsetMs: 4000 };
      linkChange = { ...shotChange, row };
    });

    test('a different copy is stale', async () => {
      const { staleIds } = await player.sendPush([linkChange], baseVersion);

      expect(staleIds).toEqual([shotChange.id]);
      expect((await player.getSession(session.id)).shots[0].videoId).toBeNull();
    });

    test('a different copy is accepted with the returned version', async () => {
      const changes = [linkChange];
      const { version } = await player.sendPush(changes, baseVersion);

      expect((await player.sendPush(changes, version)).staleIds).toEqual([]);
    });

    test('an equal copy is not stale', async () => {
      expect((await player.sendPush([shotChange], baseVersion)).staleIds).toEqual([]);
    });

    test('an equal copy makes an earlier push stale', async () => {
      const { version } = await player.sendPush([]);
      await player.sendPush([shotChange], version);

      const { staleIds } = await player.sendPush([linkChange], version);

      expect(staleIds).toEqual([shotChange.id]);
    });

    test('a deletion is not stale', async () => {
      const deletion = { ...shotChange, row: null };

      expect((await player.sendPush([deletion], baseVersion)).staleIds).toEqual([]);
    });
  });
});
