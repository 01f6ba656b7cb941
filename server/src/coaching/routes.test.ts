import { coachingEndpoints } from '@cricket/core/contracts/coaching';
import { setUpTestServer } from '../../test/testServer';
import { RATE_LIMITS } from '../rateLimits/rateLimits';

const testServer = setUpTestServer({
  rateLimits: { ...RATE_LIMITS, inviteCodePerUser: { maxAttemptCount: 1, windowMinutes: 60 } },
});

test.each(['previewInvite', 'acceptInvite'])(
  '%s limits the codes that a user can try',
  async (name) => {
    const player = await testServer.signUpUser();
    const tryCode = (inviteCode) =>
      testServer.callEndpoint(player, coachingEndpoints[name], { body: { inviteCode } });

    expect((await tryCode('AAAAAA')).status).toBe(404);
    expect((await tryCode('AAAAAB')).status).toBe(429);
  },
);
