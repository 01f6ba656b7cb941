import { INVITE_LIFETIME_MS, INVITE_MESSAGES } from '@cricket/core/coaching/invites';
import { authEndpoints } from '@cricket/core/contracts/auth';
import { coachingEndpoints } from '@cricket/core/contracts/coaching';
import { sessionEndpoints } from '@cricket/core/contracts/session';
import { TEST_PASSWORD } from '../../server/test/testServer';
import { describeBackends } from '../test/describeBackends';
import { signUpPlayer } from '../test/signUpPlayer';

describeBackends((backend) => {
  const getApi = (caller) =>
    backend.createApi({ ...coachingEndpoints, ...sessionEndpoints }, caller);
  const signUpCoach = () => backend.signUpUser({ role: 'coach', displayName: 'Meera Nair' });
  const acceptInvite = (caller, { inviteCode }) =>
    getApi(caller).acceptInvite({ body: { inviteCode } });
  const revokeLink = (caller, linkId) => getApi(caller).revokeLink({ params: { linkId } });

  let coach, player, invite;
  beforeEach(async () => {
    [coach, player] = await Promise.all([signUpCoach(), signUpPlayer(backend)]);
    invite = await getApi(coach).createInvite();
  });

  describe('an invite', () => {
    test('names its coach without linking', async () => {
      const preview = await getApi(player).previewInvite({ body: invite });
      expect(preview).toEqual({ coachName: 'Meera Nair' });
      expect(await getApi(player).getCoach()).toEqual({ coach: null });
    });

    test('links both sides when accepted', async () => {
      await acceptInvite(player, invite);
      expect(await getApi(player).getCoach()).toEqual({
        coach: { id: coach.user.id, displayName: 'Meera Nair', linkId: invite.id },
      });
      expect((await getApi(coach).listPlayers()).players).toEqual([
        {
          id: player.user.id,
          displayName: 'Priya Shah',
          battingHand: 'right',
          linkId: invite.id,
          lastSessionDate: null,
        },
      ]);
    });

    test('is listed until it is used', async () => {
      expect(await getApi(coach).listInvites()).toEqual({ invites: [invite] });
      await acceptInvite(player, invite);
      expect(await getApi(coach).listInvites()).toEqual({ invites: [] });
    });

    test('goes to one of several racing players', async () => {
      const rivals = [player, await backend.signUpUser(), await backend.signUpUser()];
      const results = await Promise.allSettled(rivals.map((rival) => acceptInvite(rival, invite)));
      const refusals = results.flatMap(({ reason }) => reason?.message ?? []);
      expect(refusals).toEqual([INVITE_MESSAGES.usedCode, INVITE_MESSAGES.usedCode]);
    });

    test('loses a race with another invite for the same player', async () => {
      const invites = [invite, await getApi(await signUpCoach()).createInvite()];
      const results = await Promise.allSettled(invites.map((each) => acceptInvite(player, each)));
      const refusals = results.flatMap(({ reason }) => reason?.message ?? []);
      expect(refusals).toEqual([INVITE_MESSAGES.alreadyCoached]);
    });

    test('is refused after 7 days', async () => {
      backend.advanceTime(INVITE_LIFETIME_MS);
      await expect(acceptInvite(await backend.signUpUser(), invite)).rejects.toThrow(
        INVITE_MESSAGES.expiredCode,
      );
    });

    test('is not listed after 7 days', async () => {
      backend.advanceTime(INVITE_LIFETIME_MS);
      const tokens = await backend.createApi(authEndpoints).refreshTokens({ body: coach });
      expect(await getApi(tokens).listInvites()).toEqual({ invites: [] });
    });

    test('is refused to its own coach', () =>
      expect(acceptInvite(coach, invite)).rejects.toThrow(INVITE_MESSAGES.ownCode));

    test('is unknown once cancelled', async () => {
      await getApi(coach).cancelInvite({ params: { inviteId: invite.id } });
      await expect(acceptInvite(player, invite)).rejects.toThrow(INVITE_MESSAGES.wrongCode);
    });

    test('cannot be cancelled by another user', () =>
      expect(
        getApi(player).cancelInvite({ params: { inviteId: invite.id } }),
      ).rejects.toMatchObject({ code: 'notFound' }));

    test('cannot be created by a player', () =>
      expect(getApi(player).createInvite()).rejects.toThrow(INVITE_MESSAGES.notCoach));
  });

  describe('a link', () => {
    beforeEach(() => acceptInvite(player, invite));

    test.each(['player', 'coach'])('hides past sessions once the %s revokes it', async (side) => {
      await revokeLink({ player, coach }[side], invite.id);
      expect(await getApi(coach).listPlayers()).toEqual({ players: [] });
      await expect(
        getApi(coach).listSessions({ params: { playerId: player.user.id }, query: {} }),
      ).rejects.toMatchObject({ code: 'notFound' });
    });

    test('cannot be revoked by a stranger', async () => {
      await expect(revokeLink(await signUpCoach(), invite.id)).rejects.toMatchObject({
        code: 'notFound',
      });
    });

    test('cannot be restored with its code', async () => {
      await revokeLink(coach, invite.id);
      await expect(acceptInvite(player, invite)).rejects.toThrow(INVITE_MESSAGES.usedCode);
    });

    test('ends when the coach deletes the account', async () => {
      await backend
        .createApi(authEndpoints, coach)
        .deleteAccount({ body: { password: TEST_PASSWORD } });
      expect(await getApi(player).getCoach()).toEqual({ coach: null });
    });

    test('does not reveal an unshared live session through the last session date', async () => {
      await player.pushSession({ localDate: '2027-01-05' });
      await player.pushSession({
        localDate: '2027-01-08',
        state: 'live',
        endedAt: null,
        sharedLive: false,
      });
      const { players } = await getApi(coach).listPlayers();
      expect(players[0].lastSessionDate).toBe('2027-01-05');
    });
  });
});
