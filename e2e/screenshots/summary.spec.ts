import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { expect, test } from '../support/fixtures';
import { captureScreen, followSystemTheme } from '../support/screenshots';

const RESTORE_TIMEOUT_MS = 60_000;

test('the demo player’s latest session', async ({ phone }) => {
  await phone.signIn(DEMO_PLAYER.email);
  await followSystemTheme(phone);
  await expect(phone.getByText(/^Restoring/)).toHaveCount(0, { timeout: RESTORE_TIMEOUT_MS });
  await phone.pairSensor();
  await phone.pressButton('Close');
  await captureScreen(phone, 'sessions-demo');
  await phone
    .getByRole('button', /^Cover drive nets/)
    .first()
    .click();
  await captureScreen(phone, 'summary-demo');
});
