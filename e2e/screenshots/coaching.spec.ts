import { DEMO_COACH } from '@cricket/core/dev/demo/demoUsers';
import { createAccount, openSignedInPhone } from '../support/coaching';
import { expect, test } from '../support/fixtures';
import { captureRequestStates } from '../support/requestStates';
import { captureScreen, followSystemTheme } from '../support/screenshots';

test('linking a coach', async ({ openPhone }) => {
  const coach = await openSignedInPhone(openPhone, await createAccount('Meera Nair', 'coach'));
  await followSystemTheme(coach);
  await coach.openTab('Players');
  await captureScreen(coach, 'players-empty');
  await coach.pressButton(/^Your own coach/);
  await captureScreen(coach, 'coach-own');
  await coach.pressButton('Back');
  await coach.pressButton('Invite a player');
  await captureScreen(coach, 'invites-empty');
  await coach.pressButton('New code');
  const inviteCode = await coach.getByLabel(/^Invite code /).textContent();
  await coach.pressButton('New code');
  await captureScreen(coach, 'invites');
  await coach.pressButton(`Withdraw ${inviteCode}`);
  await captureScreen(coach, 'invites-withdraw');
  await coach.pressButton('Cancel');

  const player = await openSignedInPhone(openPhone, await createAccount('Arjun Rao', 'player'));
  await followSystemTheme(player);
  await player.openTab('Coach');
  await captureScreen(player, 'coach-empty');
  await player.fillField('Invite code', 'AAAAAA');
  await player.pressButton('Find my coach');
  await captureScreen(player, 'coach-wrong-code');
  await player.fillField('Invite code', inviteCode);
  await player.pressButton('Find my coach');
  await captureScreen(player, 'coach-confirm');
  await player.pressButton('Link coach');
  await captureScreen(player, 'coach-linked');

  await coach.pressButton('Back');
  await coach.pressButton(/^Arjun Rao/);
  await captureScreen(coach, 'player-empty');
  await coach.pressButton('Unlink player');
  await captureScreen(coach, 'player-unlink');
  await coach.pressButton('Cancel');
  await player.pressButton('Unlink coach');
  await captureScreen(player, 'coach-unlink');
  await player.pressButton('Unlink now');
  await expect(coach.getByText('No longer linked')).toBeVisible();
  await captureScreen(coach, 'player-unlinked');
});

test('a coach’s players', async ({ openPhone }) => {
  const coach = await openSignedInPhone(openPhone, { user: DEMO_COACH });
  await followSystemTheme(coach);
  await coach.openTab('Players');
  await captureRequestStates(coach, 'invites', /\/invites$/, () =>
    coach.pressButton('Invite a player'),
  );
  await coach.pressButton('Back');
  await coach.pressButton('Search players');
  await coach.fillField('Player’s name', 'xyz');
  await captureScreen(coach, 'players-no-match');
  await coach.fillField('Player’s name', 'rao');
  await captureRequestStates(coach, 'player', /\/players\/.*\/sessions/, () =>
    coach.pressButton(/^Arjun Rao/),
  );
  await captureScreen(coach, 'player');
  await coach.pressButton(/^Goals and schedule/);
  await captureScreen(coach, 'player-plan');
  await coach.pressButton('Back');
  await coach
    .getByRole('button', /^Cover drive nets/)
    .first()
    .click();
  await captureScreen(coach, 'player-summary');
  await coach.selectOption(/^\d+ shots$/);
  await coach.pressButton(/^Shot 1,/);
  await expect(coach.getByLabel(/^Max bat speed.* target$/)).toBeVisible();
  await captureScreen(coach, 'player-shot');
  await coach.pressButton('Back');
  await coach.pressButton('Back');
  await coach.setOnline(false);
  await captureScreen(coach, 'player-offline');
  await coach.pressButton('Back');
  await coach.pressButton('Close search');
  await captureScreen(coach, 'players-offline');
});

for (const [role, tab] of [
  ['Coach', 'Players'],
  ['Player', 'Coach'],
]) {
  test(`the first load of the ${tab} tab`, async ({ phone }) => {
    const name = tab.toLowerCase();
    await captureRequestStates(phone, name, `**/api/${name}`, async () => {
      await phone.signUp({ role });
      await followSystemTheme(phone);
      await phone.openTab(tab);
    });
  });
}
