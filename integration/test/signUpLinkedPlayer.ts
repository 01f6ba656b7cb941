import { coachingEndpoints } from '@cricket/core/contracts/coaching';
import { signUpPlayer } from './signUpPlayer';

/** Returns the id of the new link. */
export async function linkPlayer(backend, coach, player) {
  const { inviteCode } = await backend.createApi(coachingEndpoints, coach).createInvite();
  const { linkId } = await backend
    .createApi(coachingEndpoints, player)
    .acceptInvite({ body: { inviteCode } });
  return linkId;
}

/** Returns a result of `signUpPlayer` with shorthands for its link and its synced rows. */
export async function signUpLinkedPlayer(backend, coach) {
  const player = await signUpPlayer(backend);
  const linkId = await linkPlayer(backend, coach, player);
  return {
    ...player,
    revokeLink: () =>
      backend.createApi(coachingEndpoints, player).revokeLink({ params: { linkId } }),
    pushRow: (tableName, row) => player.pushChanges([{ tableName, id: row.id, row }]),

    /** Pulls as the phone that pushes. A deleted row is null. */
    async pullRows(tableName) {
      const { changes } = await player.pullChanges({ clientId: player.clientId });
      return changes.filter((change) => change.tableName === tableName).map(({ row }) => row);
    },
  };
}
