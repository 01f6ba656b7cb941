import { openLinkedPhones } from '../support/coaching';
import { expect, test } from '../support/fixtures';
import { sendMessage, startSharedSession, watchPlayer } from '../support/liveCoaching';
import { playDrives } from '../support/playDrives';
import { captureScreen, captureWhenShown, followSystemTheme } from '../support/screenshots';

test('a cue', async ({ openPhone }) => {
  test.slow();
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await followSystemTheme(coachPhone);
  await startSharedSession(playerPhone);
  await watchPlayer(coachPhone);
  await playDrives(playerPhone, 10, 80);
  await coachPhone.waitForShot(10);
  await sendMessage(coachPhone, 'Throw your hands through it.');
  await coachPhone.getByLabel('You: Throw your hands through it.').click();
  await captureScreen(coachPhone, 'cue-too-few-shots');
  await playDrives(playerPhone, 10, 95);
  await expect(coachPhone.getByText(/ and 10 after/)).toBeVisible();
  await captureScreen(coachPhone, 'cue');
});

test('an insight', async ({ phone }) => {
  await phone.signUp();
  await followSystemTheme(phone);
  await phone.pairSensor();
  await phone.startSession();
  await playDrives(phone, 7, 90);
  await playDrives(phone, 7, 65);
  await phone.waitForShot(14);
  await phone.stopSession();
  await captureWhenShown(phone, 'You tired late on', 'summary-insight-tiring');
});
