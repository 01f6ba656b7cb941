import { coachingEndpoints } from '@cricket/core/contracts/coaching';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerEndpoints } from '../http/registerEndpoints';
import { getNetworkKey } from '../rateLimits/getNetworkKey';
import { enforceRateLimit } from '../rateLimits/rateLimits';
import {
  acceptInvite,
  createInvite,
  deleteInvite,
  getOpenInvites,
  requireInvitingCoach,
} from './inviteQueries';
import { findCoach, getPlayers, revokeLink } from './linkQueries';

export function registerCoachingRoutes(server: FastifyInstance, dependencies: Dependencies): void {
  const { database, getTime } = dependencies;

  async function countCodeAttempt(userId: string, ipAddress: string): Promise<void> {
    await enforceRateLimit(dependencies, 'inviteCodePerUser', userId);
    await enforceRateLimit(dependencies, 'inviteCodePerNetwork', getNetworkKey(ipAddress));
  }

  registerEndpoints(server, dependencies, coachingEndpoints, {
    createInvite: ({ userId }) => createInvite(database, userId, getTime()),

    listInvites: async ({ userId }) => ({
      invites: await getOpenInvites(database, userId, getTime()),
    }),

    async cancelInvite({ userId, params: { inviteId } }) {
      await deleteInvite(database, userId, inviteId);
      return {};
    },

    async previewInvite({ userId, ipAddress, body: { inviteCode } }) {
      await countCodeAttempt(userId, ipAddress);
      const coach = await requireInvitingCoach(database, { userId, inviteCode, time: getTime() });
      return { coachName: coach.displayName };
    },

    async acceptInvite({ userId, ipAddress, body: { inviteCode } }) {
      await countCodeAttempt(userId, ipAddress);
      return acceptInvite(database, { userId, inviteCode, time: getTime() });
    },

    async revokeLink({ userId, params: { linkId } }) {
      await revokeLink(database, userId, linkId);
      return {};
    },

    getCoach: async ({ userId }) => ({ coach: (await findCoach(database, userId)) ?? null }),

    listPlayers: async ({ userId }) => ({ players: await getPlayers(database, userId) }),
  });
}
