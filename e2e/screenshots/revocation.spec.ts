import {
  createAccount,
  createLinkedPlayer,
  openLinkedPhones,
  openSignedInPhone,
  revokeLink,
} from '../support/coaching';
import { test } from '../support/fixtures';
import { setSpeedGoal } from '../support/goals';
import { captureScreen, captureWhenShown, followSystemTheme } from '../support/screenshots';
import { openPlayerPage } from '../support/sharing';

/** Opens the phone of a new coach whose two `players` have no sessions. */
async function openCoachPhone(openPhone) {
  const coach = await createAccount('Meera Nair', 'coach');
  const players = await Promise.all(
    ['Arjun Rao', 'Zara Khan'].map((name) => createLinkedPlayer(coach, name)),
  );
  const phone = await openSignedInPhone(openPhone, coach);
  await followSystemTheme(phone);
  return { phone, players };
}

test('a revocation while a player’s goal is open', async ({ openPhone }) => {
  const { phone, players } = await openCoachPhone(openPhone);
  await setSpeedGoal(phone, 100);
  await phone.pressButton('Showing All players');
  await phone.selectOption('Arjun Rao');
  await phone.pressButton(/^Max bat speed/);
  await revokeLink(players[0]);
  await captureWhenShown(phone, 'No longer linked', 'goals-goal-revoked');
  await phone.pressButton('Back');
  await captureScreen(phone, 'goals-revoked');
});

test('a revocation while a squad goal is open', async ({ openPhone }) => {
  const { phone, players } = await openCoachPhone(openPhone);
  await setSpeedGoal(phone, 100);
  await phone.pressButton(/^Max bat speed/);
  await captureScreen(phone, 'goals-squad-goal-empty');
  await Promise.all(players.map(revokeLink));
  await captureWhenShown(phone, 'No longer here', 'goals-goal-missing');
});

test('a revocation while the squad table is open', async ({ openPhone }) => {
  const { phone, players } = await openCoachPhone(openPhone);
  await phone.openTab('Players');
  await phone.pressButton('Compare squad');
  await captureWhenShown(phone, /^No shots in these dates/, 'squad-no-shots');
  await Promise.all(players.map(revokeLink));
  await captureWhenShown(phone, 'No players to compare', 'squad-empty');
});

test('a revocation while a session is open', async ({ openPhone }) => {
  const { player, coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await followSystemTheme(coachPhone);
  await playerPhone.pairSensor();
  await playerPhone.startSession();
  await playerPhone.playStrokes('coverDrive');
  await playerPhone.waitForShot(1);
  await playerPhone.stopSession();
  await openPlayerPage(coachPhone);
  await coachPhone.pressButton(/^Cover drive nets/);
  await revokeLink(player);
  await captureWhenShown(coachPhone, 'No longer here', 'summary-missing');
});
