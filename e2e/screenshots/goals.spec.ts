import { DEMO_COACH, DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { createAccount, createLinkedPlayer, openSignedInPhone } from '../support/coaching';
import { expect, test } from '../support/fixtures';
import { createLargeSquad, LONG_NAME } from '../support/largeSquad';
import { captureRequestStates } from '../support/requestStates';
import { captureScreen, followSystemTheme } from '../support/screenshots';
import { storeSquadPlans } from '../support/storeSquadPlans';

async function openGoalsTab(openPhone, user) {
  const phone = await openSignedInPhone(openPhone, { user });
  await followSystemTheme(phone);
  await phone.openTab('Goals');
  await expect(phone.getByText('Schedule')).toBeVisible();
  return phone;
}

async function scrollBy({ page }, distance) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

test('a coach’s goals', async ({ openPhone }) => {
  const phone = await openGoalsTab(openPhone, DEMO_COACH);
  await captureScreen(phone, 'goals-squad');
  await phone.pressButton(/^Backlift angle/);
  await captureScreen(phone, 'goals-squad-goal');
  await phone.pressButton('Archive');
  await captureScreen(phone, 'goals-archive');
  await phone.pressButton('Cancel');
  await phone.pressButton('Back');
  await phone.pressButton('Showing All players');
  await captureScreen(phone, 'goals-switcher');
  await captureRequestStates(phone, 'goals', /\/players\/.*\/goals/, () =>
    phone.selectOption('Arjun Rao'),
  );
  await captureScreen(phone, 'goals-coach');
  await phone.pressButton(/^Backlift angle/);
  await captureScreen(phone, 'goals-goal');
  await phone.pressButton('Back');
  await phone.pressButton(/^Past goals/);
  await captureScreen(phone, 'goals-past');
  await phone.setOnline(false);
  await phone.pressButton('Back');
  await scrollBy(phone, -1000);
  await captureScreen(phone, 'goals-coach-offline');
  await phone.pressButton(/^Max bat speed/);
  await captureScreen(phone, 'goals-goal-offline');
  await phone.pressButton('Edit');
  await phone.fillField('Target', '102');
  await phone.pressButton('Save goal');
  await captureScreen(phone, 'goals-form-offline');
});

test('the goal form', async ({ openPhone }) => {
  const phone = await openGoalsTab(openPhone, DEMO_COACH);
  await phone.pressButton('New goal');
  await captureScreen(phone, 'goals-form');
  await phone.pressButton(/^Players:/);
  await phone.getByRole('checkbox', 'Ellie Brooks').click();
  await captureScreen(phone, 'goals-form-players');
  await phone.pressButton('Done');
  await phone.pressButton(/^Start date:/);
  await captureScreen(phone, 'goals-form-date');
  await phone.pressButton('15');
  await phone.fillField('Target', '900');
  await phone.pressButton('Save goal');
  await captureScreen(phone, 'goals-form-error');
  await phone.pressButton('Close');
  await captureScreen(phone, 'goals-form-discard');
});

test('a coach’s schedule', async ({ openPhone }) => {
  const phone = await openGoalsTab(openPhone, DEMO_COACH);
  await scrollBy(phone, 500);
  await captureScreen(phone, 'schedule-squad', { scrollTarget: phone.getByText('Schedule') });
  await phone.pressButton(/^Cover drive nets/);
  await captureScreen(phone, 'schedule-item');
  await phone.pressButton('Delete');
  await captureScreen(phone, 'schedule-delete');
  await phone.pressButton('Cancel');
  await phone.pressButton('Edit');
  await captureScreen(phone, 'schedule-edit');
  await phone.pressButton('Close');
  await phone.pressButton('Plan a drill');
  await phone.toggleSwitch('Repeat weekly');
  await captureScreen(phone, 'schedule-form');
  await phone.fillField('Target shots', '0');
  await phone.pressButton('Save drill');
  await captureScreen(phone, 'schedule-form-error');
  await phone.pressButton('Close');
  await phone.pressButton('Discard');
  await phone.setOnline(false);
  await phone.pressButton('Next week');
  await captureScreen(phone, 'schedule-failed', { scrollTarget: phone.getByText('Schedule') });
});

test('a player’s goals and drill', async ({ openPhone }) => {
  const phone = await openGoalsTab(openPhone, DEMO_PLAYER);
  await expect(phone.getByRole('button', /^Backlift angle.*Met$/)).toBeVisible();
  await captureScreen(phone, 'goals-player');
  await phone.pressButton(/^Lift angle/);
  await captureScreen(phone, 'goals-goal-read-only');
  await phone.pressButton('Back');
  await phone.pressButton(/^High-finish drill/);
  await captureScreen(phone, 'schedule-item-player');
});

test('the first goal and drill of a left-hander in mph', async ({ phone }) => {
  await phone.signUp({ name: 'Zara Khan', hand: 'Left-handed' });
  await followSystemTheme(phone);
  await phone.openTab('Profile');
  await phone.selectOption('mph');
  await phone.openTab('Goals');
  await captureScreen(phone, 'goals-empty');
  await phone.pressButton('Set a goal');
  await phone.fillField('Target', '52,5');
  await captureScreen(phone, 'goals-form-own');
  await phone.pressButton('Save goal');
  await phone.pressButton(/^Max bat speed/);
  await captureScreen(phone, 'goals-goal-empty');
  await phone.pressButton('Back');
  await phone.pressButton('Plan a drill');
  await phone.fillField('Drill', 'Cover drive nets');
  await phone.fillField('Target shots', '6');
  await phone.fillField('Notes', 'Head over the front knee.');
  await phone.pressButton('Save drill');
  await phone.pressButton('Start Cover drive nets');
  await phone.pressButton('Pair Bat Sensor 4F2A');
  await phone.pressButton('Skip');
  await captureScreen(phone, 'schedule-new-session');
  await phone.startSession();
  await phone.operateServices(({ bluetooth }) => (bluetooth.activeSensor.battingHand = 'left'));
  await phone.playStrokes('coverDrive', 'pull', 'cut', 'coverDrive');
  await phone.waitForShot(4);
  await captureScreen(phone, 'schedule-live');
  await phone.stopSession();
  await phone.pressButton('Back');
  await captureScreen(phone, 'goals-mph');
  await phone.pressButton('Reports');
  await captureScreen(phone, 'report-first-session');
  await phone.pressButton('Back');
  await phone.pressButton(/^Max bat speed/);
  await phone.pressButton('Archive');
  await captureScreen(phone, 'goals-archive-own');
  await phone.pressButton('Archive goal');
  await phone.pressButton(/^Past goals/);
  await phone.pressButton(/^Max bat speed/);
  await captureScreen(phone, 'goals-goal-archived');
  await phone.pressButton('Restore goal');
  await phone.pressButton('Back');
  await captureScreen(phone, 'goals-past-empty');
});

test('a squad without goals, with a long name', async ({ openPhone }) => {
  const coach = await createAccount('Meera Nair', 'coach');
  await createLinkedPlayer(coach, LONG_NAME);
  const phone = await openGoalsTab(openPhone, coach.user);
  await captureScreen(phone, 'goals-squad-empty');
  await phone.pressButton('Set a goal');
  await phone.fillField('Target', '92,5');
  await phone.pressButton('Save goal');
  await expect(phone.getByText('No shots yet')).toBeVisible();
  await captureScreen(phone, 'goals-long-name');
});

test('the plans of a squad of 30', async ({ openPhone }) => {
  const { user } = await createLargeSquad();
  await storeSquadPlans(user.id);
  const phone = await openGoalsTab(openPhone, user);
  await captureScreen(phone, 'goals-large-squad');
  await phone.pressButton(/^Backlift angle/);
  await captureScreen(phone, 'goals-large-squad-goal');
  await phone.pressButton('Back');
  await scrollBy(phone, 500);
  await captureScreen(phone, 'schedule-large-squad', { scrollTarget: phone.getByText('Schedule') });
  await phone.pressButton(/^Drives against/);
  await captureScreen(phone, 'schedule-large-squad-item');
  await scrollBy(phone, 10_000);
  await captureScreen(phone, 'schedule-large-squad-item-end');
  await phone.pressButton('Close');
  await phone.pressButton('Show all 31 goals');
  await scrollBy(phone, 1700);
  await captureScreen(phone, 'goals-large-squad-expanded');
  await phone.pressButton('Showing All players');
  await phone.fillField('Search players', 'Bradman');
  await captureScreen(phone, 'goals-switcher-no-match');
});
