import { PARAMETERS } from '@cricket/core/swing/parameters';
import { expect, test } from '../support/fixtures';

test('check 3: a swing appears as a scored shot with 11 values', async ({
  battingPhone: phone,
}) => {
  await phone.playStrokes('coverDrive');

  for (const { label } of Object.values(PARAMETERS)) {
    await expect(phone.getByLabel(new RegExp(`^${label}: −?\\d+`))).toBeVisible();
  }
  await expect(phone.getByLabel(/^[24] runs, 0 outs$/)).toBeVisible();
});

test('check 4: a movement at 10 km/h records no shot', async ({ battingPhone: phone }) => {
  await phone.playStrokes('practice');
  await phone.stopSession();

  await expect(phone.getByText('No shots recorded')).toBeVisible();
});

test('a session is listed after a relaunch', async ({ battingPhone: phone }) => {
  await phone.playStrokes('coverDrive', 'pull');
  await phone.stopSession();

  await phone.relaunchApp();

  await expect(phone.getByRole('button', /^Cover drive nets, Today · 2 shots/)).toBeVisible();
});

test('an earlier shot opens from Live session', async ({ battingPhone: phone }) => {
  await phone.playStrokes('defence', 'pull', 'cut');

  await phone.pressButton('All shots');
  await phone.pressButton(/^Shot 1,/);

  await expect(phone.getByRole('heading', 'Shot 1')).toBeVisible();
});

test('a deleted session leaves the list', async ({ battingPhone: phone }) => {
  await phone.playStrokes('coverDrive');
  await phone.stopSession();

  await phone.pressButton('Delete session');
  await phone.pressButton('Delete');

  await expect(phone.getByText(/^No sessions yet/)).toBeVisible();
});

test('a summary shows no km/h once mph is chosen', async ({ battingPhone: phone }) => {
  await phone.playStrokes('coverDrive');
  await phone.stopSession();
  await phone.pressButton('Back');

  await phone.openTab('Profile');
  await phone.selectOption('mph');
  await phone.openTab('Sessions');
  await phone.pressButton(/^Cover drive nets, .* mph/);

  await expect(phone.getByLabel(/^Max bat speed: average \d+, highest \d+ mph/)).toBeVisible();
  await expect(phone.getByText(/km\/h/)).toHaveCount(0);
});
