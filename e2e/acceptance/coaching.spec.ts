import { INVITE_MESSAGES } from '@cricket/core/coaching/invites';
import { DEMO_COACH } from '@cricket/core/dev/demo/demoUsers';
import { eq } from 'drizzle-orm';
import { coachLinks } from '../../server/src/access/tables';
import { connectDatabase } from '../../server/src/database/database';
import { createAccount, createInvite, openSignedInPhone } from '../support/coaching';
import { expect, test } from '../support/fixtures';

async function expireInvite(inviteCode) {
  const database = connectDatabase(process.env.E2E_DATABASE_URL);
  await database
    .update(coachLinks)
    .set({ expiresAt: 0 })
    .where(eq(coachLinks.inviteCode, inviteCode));
  await database.$client.end();
}

async function enterInviteCode(playerPhone, text) {
  await playerPhone.fillField('Invite code', text);
  await playerPhone.pressButton('Find my coach');
}

async function openCoachTab(openPhone) {
  const player = await openSignedInPhone(openPhone, await createAccount('Arjun Rao', 'player'));
  await player.openTab('Coach');
  return player;
}

test('check 9: an invite code links a player to a coach', async ({ openPhone }) => {
  const coach = await openSignedInPhone(openPhone, await createAccount('Meera Nair', 'coach'));
  const player = await openCoachTab(openPhone);
  await coach.openTab('Players');
  await coach.pressButton('Invite a player');
  await coach.pressButton('New code');
  const inviteCode = await coach.getByLabel(/^Invite code /).textContent();

  await enterInviteCode(player, ` ${inviteCode.toLowerCase()} `);
  await expect(player.getByText('Meera Nair')).toBeVisible();
  await player.pressButton('Link coach');

  await expect(player.getByText('Link active')).toBeVisible();
  await coach.pressButton('Back');
  await coach.pressButton(/^Arjun Rao, No sessions yet/);
  await expect(coach.getByRole('heading', 'No sessions yet')).toBeVisible();
});

test('check 9: an expired invite code is refused', async ({ openPhone }) => {
  const { inviteCode } = await createInvite(await createAccount('Meera Nair', 'coach'));
  await expireInvite(inviteCode);
  const player = await openCoachTab(openPhone);

  await enterInviteCode(player, inviteCode);

  await expect(player.getByText(INVITE_MESSAGES.expiredCode)).toBeVisible();
});

test('a player’s session is read-only for their coach', async ({ phone }) => {
  await phone.signIn(DEMO_COACH.email);
  await phone.openTab('Players');
  await phone.pressButton(/^Arjun Rao, /);
  await phone
    .getByRole('button', /^Cover drive nets/)
    .first()
    .click();

  await phone.selectOption(/^\d+ shots$/);
  await expect(phone.getByRole('button', 'Delete session')).toBeHidden();

  await phone.pressButton(/^Shot 1,/);
  await expect(phone.getByRole('heading', 'Shot 1')).toBeVisible();
  await expect(phone.getByRole('button', 'Delete shot')).toBeHidden();
});
