import { SHOT_STROKE_NAMES } from '@cricket/core/dev/simulator/strokes';
import {
  createLinkedPlayer,
  openLinkedPhones,
  openSignedInPhone,
  revokeLink,
} from '../support/coaching';
import { expect, test } from '../support/fixtures';
import { setSpeedGoal } from '../support/goals';
import { sendMessage, startSharedSession, watchPlayer } from '../support/liveCoaching';
import { captureScreen, followSystemTheme } from '../support/screenshots';

test('a coached session', async ({ openPhone }) => {
  test.slow();
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await Promise.all([coachPhone, playerPhone].map(followSystemTheme));
  await setSpeedGoal(coachPhone, 70);
  await startSharedSession(playerPhone);
  await watchPlayer(coachPhone);
  await captureScreen(coachPhone, 'watch-empty');
  await playerPhone.playStrokes(...SHOT_STROKE_NAMES);
  await coachPhone.waitForShot(8);
  await sendMessage(coachPhone, 'Head over the front knee.');
  await playerPhone.playStrokes(...SHOT_STROKE_NAMES, 'loftedDrive', 'coverDrive');
  await coachPhone.waitForShot(18);
  await playerPhone.pressButton(/^Open chat/);
  await sendMessage(playerPhone, 'Better on that one?');
  await sendMessage(coachPhone, 'That’s it. Now finish higher.');
  await playerPhone.fillField('Message', 'One more over?');
  await captureScreen(playerPhone, 'live-chat');
  await playerPhone.pressButton('Close');
  await captureScreen(playerPhone, 'live-coached');
  await captureScreen(coachPhone, 'watch');

  await playerPhone.setOnline(false);
  await captureScreen(playerPhone, 'live-offline');
  await captureScreen(coachPhone, 'watch-player-offline');
  await playerPhone.setOnline(true);
  await coachPhone.pressButton('Back');
  await expect(coachPhone.getByText('Live now')).toBeVisible();
  await captureScreen(coachPhone, 'players-live');

  await watchPlayer(coachPhone);
  await playerPhone.stopSession();
  await captureScreen(coachPhone, 'watch-ended');
  await coachPhone.pressButton('See session summary');
  await coachPhone.pressButton(/^Coaching chat/);
  await captureScreen(coachPhone, 'summary-chat');
  await playerPhone.relaunchApp();
  await playerPhone.pressButton(/^Cover drive nets/);
  await playerPhone.pressButton(/^Coaching chat.*not sent$/);
  await captureScreen(playerPhone, 'summary-chat-unsent');
});

test('two live players', async ({ openPhone }) => {
  test.slow();
  const { coach, coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  const longName = 'Venkatanarasimharajuvaripeta Subramaniam-Whitaker';
  const otherPlayer = await createLinkedPlayer(coach, longName);
  const otherPhone = await openSignedInPhone(openPhone, otherPlayer);
  await followSystemTheme(coachPhone);
  await startSharedSession(playerPhone);
  await otherPhone.pairSensor();
  await otherPhone.toggleSwitch(/chase/i);
  await otherPhone.toggleSwitch('Share live with coach');
  await otherPhone.startSession('Death overs');
  await otherPhone.playStrokes('coverDrive', 'pull');
  await coachPhone.openTab('Players');
  await expect(coachPhone.getByText('Live now')).toHaveCount(2);
  await captureScreen(coachPhone, 'players-two-live');

  await watchPlayer(coachPhone);
  await coachPhone.openTab(longName);
  await coachPhone.pressButton('All shots');
  await coachPhone.pressButton(/^Shot 1\b/);
  await captureScreen(coachPhone, 'watch-earlier-shot');

  await coachPhone.setOnline(false);
  await coachPhone.pressButton('Send “Good shot”');
  await expect(coachPhone.getByText('Not sent')).toBeVisible({ timeout: 20_000 });
  await captureScreen(coachPhone, 'watch-offline');
  await coachPhone.pressButton('Back');
  await captureScreen(coachPhone, 'watch-unsent');
  await coachPhone.pressButton('Cancel');
  await revokeLink(otherPlayer);
  await coachPhone.setOnline(true);
  await captureScreen(coachPhone, 'watch-revoked');
});

test('a live channel that cannot be reached', async ({ openPhone }) => {
  const { player, coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await Promise.all([coachPhone, playerPhone].map(followSystemTheme));
  await startSharedSession(playerPhone);
  await captureScreen(playerPhone, 'live-unwatched');

  await coachPhone.page.routeWebSocket(/live\/sessions/, () => undefined);
  await coachPhone.relaunchApp();
  await coachPhone.openTab('Players');
  await coachPhone.pressButton('Watch Arjun Rao live');
  await captureScreen(coachPhone, 'watch-loading');
  await coachPhone.setOnline(false);
  await captureScreen(coachPhone, 'watch-failed');

  await playerPhone.pressButton(/^Open chat/);
  await playerPhone.fillField('Message', 'Too long. '.repeat(51));
  await captureScreen(playerPhone, 'live-chat-too-long');
  await playerPhone.setOnline(false);
  await playerPhone.fillField('Message', 'My top hand keeps slipping. Should I change my grip?');
  await playerPhone.pressButton('Send message');
  await playerPhone.relaunchApp();
  await expect(playerPhone.getByText('Your message wasn’t sent')).toBeVisible();
  await captureScreen(playerPhone, 'live-unsent');
  await playerPhone.pressButton(/^Open chat/);
  await captureScreen(playerPhone, 'live-chat-unsent');

  await revokeLink(player);
  await expect(playerPhone.getByText('No longer linked to a coach')).toBeVisible();
  await captureScreen(playerPhone, 'live-unlinked');
});
