import { randomUUID } from 'node:crypto';
import { authEndpoints } from '@cricket/core/contracts/auth';
import { coachingEndpoints } from '@cricket/core/contracts/coaching';
import { DEMO_PASSWORD } from '@cricket/core/dev/demo/demoUsers';
import { expect } from '@playwright/test';
import { createHttpTransport } from '../../app/src/adapters/httpTransport';

function sendRequest(endpoint, request, caller) {
  const transport = createHttpTransport(process.env.E2E_SERVER_URL);
  return transport.sendRequest(endpoint, request, caller?.accessToken);
}

/** Returns the credentials of an account that is created through the API. */
export function createAccount(displayName, role) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const body = { email, password: DEMO_PASSWORD, displayName, role, battingHand: 'right' };
  return sendRequest(authEndpoints.signUp, { body });
}

export function createInvite(coach) {
  return sendRequest(coachingEndpoints.createInvite, {}, coach);
}

/** Returns the credentials, with `linkId`, of a new player who is linked to `coach`. */
export async function createLinkedPlayer(coach, displayName) {
  const player = await createAccount(displayName, 'player');
  const { inviteCode } = await createInvite(coach);
  const body = { inviteCode };
  const { linkId } = await sendRequest(coachingEndpoints.acceptInvite, { body }, player);
  return { ...player, linkId };
}

/** Revokes the link of a result of `createLinkedPlayer`, as that player's other phone would. */
export function revokeLink(player) {
  return sendRequest(coachingEndpoints.revokeLink, { params: { linkId: player.linkId } }, player);
}

export async function openSignedInPhone(openPhone, { user }) {
  const phone = await openPhone();
  await phone.signIn(user.email);
  await expect(phone.getByRole('tab', 'Sessions')).toBeVisible();
  return phone;
}

/** Opens the phones of a new coach, Meera Nair, and her new player, Arjun Rao, on their Sessions tabs. */
export async function openLinkedPhones(openPhone) {
  const coach = await createAccount('Meera Nair', 'coach');
  const player = await createLinkedPlayer(coach, 'Arjun Rao');
  const [coachPhone, playerPhone] = await Promise.all(
    [coach, player].map((account) => openSignedInPhone(openPhone, account)),
  );
  return { coach, player, coachPhone, playerPhone };
}
