import { randomUUID } from 'node:crypto';
import { sessionEndpoints } from '@cricket/core/contracts/session';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { storeSession } from '../../dev/storeSession';
import { createCallers, linkCoach, revokeCoach } from '../../test/coachLinks';
import { setUpTestServer } from '../../test/testServer';

const testServer = setUpTestServer();
const { callEndpoint, signUpUser } = testServer;
let callers;
let params;

beforeAll(async () => {
  callers = await createCallers(testServer);
  const { session, shots } = createSessionWithShots({ playerId: callers.owner.user.id });
  await storeSession(testServer.dependencies.database, { session, shots });
  params = { playerId: session.playerId, sessionId: session.id, shotId: shots[0].shot.id };
});

describe.each(Object.entries(sessionEndpoints))('%s', (_, endpoint) => {
  test.each([
    ['owner', 200],
    ['linkedCoach', 200],
    ['revokedCoach', 404],
    ['stranger', 404],
    ['signedOut', 401],
  ])('answers %s with %i', async (callerName, expectedStatus) => {
    const { status } = await callEndpoint(callers[callerName], endpoint, { params });

    expect(status).toBe(expectedStatus);
  });

  test('answers a forbidden id as it does an unknown id', async () => {
    const unknownParams = { playerId: randomUUID(), sessionId: randomUUID(), shotId: randomUUID() };

    const forbidden = await callEndpoint(callers.stranger, endpoint, { params });
    const unknown = await callEndpoint(callers.stranger, endpoint, { params: unknownParams });

    expect(forbidden.body).toEqual(unknown.body);
  });
});

function listSessions(caller, player, query = {}) {
  return callEndpoint(caller, sessionEndpoints.listSessions, {
    params: { playerId: player.user.id },
    query,
  });
}

test('a revocation applies to the next request', async () => {
  const player = await signUpUser();
  const coach = await linkCoach(testServer, player);
  await listSessions(coach, player);

  await revokeCoach(testServer, coach);

  expect((await listSessions(coach, player)).status).toBe(404);
});

test('a link gives the player no access to the sessions of the coach', async () => {
  expect((await listSessions(callers.owner, callers.linkedCoach)).status).toBe(404);
});

test('a player cannot have a second active link', async () => {
  await expect(linkCoach(testServer, callers.owner)).rejects.toMatchObject({
    cause: { constraint: 'coach_links_one_active_per_player' },
  });
});

test('listSessions refuses a malformed cursor', async () => {
  expect((await listSessions(callers.owner, callers.owner, { cursor: '1_x' })).status).toBe(400);
});
