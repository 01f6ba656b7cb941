import { DEMO_COACH, DEMO_PLAYERS } from '@cricket/core/dev/demo/demoUsers';
import { expect, test } from '../support/fixtures';
import { captureRequestStates } from '../support/requestStates';
import { captureScreen, captureWhenShown, followSystemTheme } from '../support/screenshots';

async function chooseOption(phone, fieldName, option) {
  await phone.pressButton(new RegExp(`^${fieldName}`));
  await phone.selectOption(option);
}

async function openPlayersTab(phone) {
  await phone.signIn(DEMO_COACH.email);
  await followSystemTheme(phone);
  await phone.openTab('Players');
}

test('a coach’s reports', async ({ phone }) => {
  await openPlayersTab(phone);
  await captureScreen(phone, 'squad-players');
  await phone.pressButton(/^Arjun Rao, /);
  await captureRequestStates(phone, 'report', /\/players\/.*\/report/, () =>
    phone.pressButton('Report'),
  );
  await captureScreen(phone, 'report-weeks');
  await phone.page.mouse.move(200, 700);
  await phone.page.mouse.wheel(0, 1000);
  await captureScreen(phone, 'report-goals');
  await chooseOption(phone, 'Choose player', 'Zara Khan');
  await chooseOption(phone, 'Range', '13 weeks');
  await phone.setOnline(false);
  await captureScreen(phone, 'report-gaps-offline');
});

test('the squad table', async ({ phone }) => {
  await openPlayersTab(phone);
  await phone.pressButton('Compare squad');
  await captureScreen(phone, 'squad-table');
  for (const name of ['Tom Whitaker', 'Zara Khan'])
    await phone.getByRole('checkbox', `Chart ${name}`).click();
  await captureRequestStates(phone, 'squad', /\/squad\/report/, () =>
    chooseOption(phone, 'Parameter', 'Follow-through'),
  );
  await phone.pressButton('Sort by trend');
  await captureScreen(phone, 'squad-five-players');
  await phone.pressButton('Untick all');
  await captureWhenShown(phone, /^Tick up to five/, 'squad-none-charted');
});

test('a player’s own report, in mph', async ({ phone }) => {
  await phone.signIn(DEMO_PLAYERS.find(({ speedUnit }) => speedUnit === 'mph').email);
  await followSystemTheme(phone);
  await expect(phone.getByRole('button', 'Report')).toBeVisible();
  await expect(phone.getByText('Restoring older sessions…')).toBeHidden();
  await captureScreen(phone, 'report-entry');
  await phone.pressButton('Report');
  await chooseOption(phone, 'Range', '1 year');
  await captureScreen(phone, 'report-year');
  await phone.selectOption('Month');
  await chooseOption(phone, 'Parameter', 'Swing duration');
  await chooseOption(phone, 'Scoring region', 'Straight');
  await captureScreen(phone, 'report-months');
  await phone.pressButton('Earlier dates');
  await captureScreen(phone, 'report-empty');
});

test('the report of a player without goals', async ({ phone }) => {
  await phone.signUp();
  await followSystemTheme(phone);
  await phone.openTab('Goals');
  await phone.pressButton('Reports');
  await captureWhenShown(phone, 'No shots in these dates', 'report-no-shots');
  await phone.pressButton('Back');
  await phone.openTab('Sessions');
  await phone.pairSensor();
  await phone.startSession();
  await phone.playStrokes('coverDrive', 'pull');
  await phone.waitForShot(2);
  await phone.stopSession();
  await phone.pressButton('Back');
  await phone.pressButton('Report');
  await captureScreen(phone, 'report-no-goals', { scrollTarget: phone.getByText('Goals met') });
});
