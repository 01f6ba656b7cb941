import { openSignedInPhone } from '../support/coaching';
import { test } from '../support/fixtures';
import { createLargeSquad, LONG_NAME } from '../support/largeSquad';
import { captureScreen, followSystemTheme } from '../support/screenshots';

async function scrollToEnd({ page }) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 10_000);
}

test('a squad of 30, with long and non-Latin names', async ({ openPhone }) => {
  const phone = await openSignedInPhone(openPhone, await createLargeSquad());
  await followSystemTheme(phone);
  await phone.openTab('Goals');
  await phone.pressButton('Set a goal');
  await phone.fillField('Target', '90');
  await captureScreen(phone, 'large-squad-goal-form');
  await phone.pressButton('Save goal');
  await phone.pressButton('Plan a drill');
  await phone.fillField('Drill', 'Front-foot drives against the swinging new ball');
  await phone.pressButton('Save drill');
  await phone.pressButton(/^Front-foot drives/);
  await captureScreen(phone, 'large-squad-drill');
  await phone.pressButton('Close');
  await phone.pressButton(/^Max bat speed/);
  await captureScreen(phone, 'large-squad-goal');
  await phone.pressButton('Back');

  await phone.openTab('Players');
  await phone.pressButton('Compare squad');
  await phone.pressButton('Sort by name');
  await phone.pressButton('Sorted by name, ascending');
  await phone.getByRole('checkbox', `Chart ${LONG_NAME}`).click();
  await captureScreen(phone, 'large-squad-table');
  await phone.pressButton(new RegExp(`^${LONG_NAME}, average`));
  await captureScreen(phone, 'large-squad-report');
  await phone.pressButton('Choose player');
  await captureScreen(phone, 'large-squad-report-players');
  await phone.pressButton('Close');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await scrollToEnd(phone);
  await captureScreen(phone, 'large-squad-players');
});
