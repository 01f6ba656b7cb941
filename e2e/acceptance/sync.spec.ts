import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { expect, test } from '../support/fixtures';

function getSessionRow(phone, syncState) {
  return phone.getByRole('button', new RegExp(`^Cover drive nets, .*, ${syncState}$`));
}

test('a session recorded offline syncs on reconnect', async ({ phone }) => {
  await phone.signUp();
  await phone.setOnline(false);
  await phone.pairSensor();
  await phone.startSession();
  await phone.playStrokes('coverDrive', 'pull');
  await phone.waitForShot(2);
  await phone.stopSession();
  await phone.pressButton('Back');
  await expect(getSessionRow(phone, 'Waiting to sync')).toBeVisible();

  await phone.setOnline(true);

  await expect(getSessionRow(phone, 'Synced')).toBeVisible();
});

test('signing in on a new phone restores the history', async ({ phone }) => {
  await phone.signIn(DEMO_PLAYER.email);

  await expect(getSessionRow(phone, 'Synced').first()).toContainText('24 shots');
});

test('a second phone lists a live session without resuming it', async ({ phone, openPhone }) => {
  const email = await phone.signUp();
  await phone.pairSensor();
  await phone.startSession();
  const secondPhone = await openPhone();
  await secondPhone.signIn(email);
  await expect(getSessionRow(secondPhone, 'In progress')).toBeVisible();

  await secondPhone.relaunchApp();

  await expect(getSessionRow(secondPhone, 'In progress')).toBeVisible();
  await expect(secondPhone.getByRole('button', 'Stop session')).toBeHidden();
});
