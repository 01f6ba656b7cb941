import { simulateSwing } from '@cricket/core/dev/simulator/simulateSwing';
import { SHOT_STROKE_NAMES } from '@cricket/core/dev/simulator/strokes';
import { exposeNavigationContainers, pressAndroidBack } from '../support/androidBack';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureWhenShown, followSystemTheme } from '../support/screenshots';

const MAX_MESSAGE_DURATION_MS = 2550;

test.beforeEach(async ({ phone }) => {
  await exposeNavigationContainers(phone);
  await phone.signUp();
  await followSystemTheme(phone);
});

test('a session with the score game', async ({ phone }) => {
  await captureScreen(phone, 'sessions-empty');
  await phone.pairSensor();
  await phone.selectOption('Test slips');
  await captureScreen(phone, 'new-session-slips');
  await phone.selectOption('Off-side packed');
  await captureScreen(phone, 'new-session-off-side');
  await phone.selectOption('Balanced');
  await captureScreen(phone, 'new-session');
  await phone.startSession();
  await captureScreen(phone, 'live-empty');
  await phone.playStrokes(...SHOT_STROKE_NAMES, ...SHOT_STROKE_NAMES, 'loftedDrive', 'coverDrive');
  await phone.waitForShot(18);
  await captureScreen(phone, 'live');
  await phone.pressButton('All shots');
  await captureScreen(phone, 'live-all-shots');
  await phone.pressButton('Close');
  await phone.stopSession();
  await captureScreen(phone, 'summary');
  await captureScreen(phone, 'summary-averages', { scrollTarget: phone.getByLabel('Details') });
  await phone.selectOption('18 shots');
  await captureScreen(phone, 'summary-shots', { scrollTarget: phone.getByLabel('Details') });
  await phone.pressButton('Delete session');
  await captureScreen(phone, 'summary-delete');
  await phone.pressButton('Cancel');
  await phone.pressButton('Back');
  await captureScreen(phone, 'sessions');
});

test('a session without the score game', async ({ phone }) => {
  await phone.pairSensor();
  await phone.toggleSwitch('Score game');
  await captureScreen(phone, 'new-session-unscored');
  await phone.fillField('Session name', 'Shadow batting');
  await phone.pressButton('Close');
  await captureScreen(phone, 'new-session-discard');
  await phone.pressButton('Cancel');
  await phone.startSession();
  await phone.playStrokes(...SHOT_STROKE_NAMES);
  await phone.waitForShot(8);
  await captureScreen(phone, 'live-unscored');
  await phone.stopSession();
  await captureScreen(phone, 'summary-unscored');
  await phone.pressButton('Back');
  await captureScreen(phone, 'sessions-unscored');
});

test('a shadow swing before the sensor restarts', async ({ phone }) => {
  await phone.pairSensor();
  await phone.pressButton('Close');
  await captureScreen(phone, 'sessions-empty-paired');
  await phone.pressButton('New session');
  await phone.startSession();
  await phone.operateServices(({ bluetooth }) =>
    bluetooth.activeSensor.playStroke('pull', { hasContact: false, shape: { speedKmh: 108 } }),
  );
  await phone.waitForShot(1);
  await phone.operateServices(({ bluetooth }) => bluetooth.activeSensor.rebootSensor());
  await expect(phone.getByText('The sensor restarted')).toBeVisible();
  await captureScreen(phone, 'live-restarted');
  await phone.stopSession();
  await captureScreen(phone, 'summary-restarted');
});

test('an unreadable swing', async ({ phone }) => {
  await phone.pairSensor();
  await phone.startSession();
  const { samples, motion } = simulateSwing({ stroke: 'coverDrive', seed: 1 });
  const weightlessSwing = {
    samples: samples.map((sample) => ({ ...sample, accelerometer: { x: 0, y: 0, z: 0 } })),
    motion: { impactTimeS: motion.impactTimeS },
  };
  await phone.page.waitForTimeout(MAX_MESSAGE_DURATION_MS);
  await phone.operateServices(
    ({ bluetooth }, swing) => bluetooth.activeSensor.finishSwing(swing),
    weightlessSwing,
  );
  await expect(phone.getByText('That swing couldn’t be read')).toBeVisible();
  await captureScreen(phone, 'live-unreadable');
});

test('a session without shots', async ({ phone }) => {
  await phone.pairSensor();
  await phone.operateServices(({ bluetooth }) => bluetooth.setState('unauthorized'));
  await captureScreen(phone, 'new-session-not-allowed');
  await phone.startSession();
  await captureScreen(phone, 'live-not-allowed');
  await phone.stopSession();
  await captureScreen(phone, 'summary-empty');
});

test('Android’s back button in a live session', async ({ phone }) => {
  await phone.pairSensor();
  await phone.startSession();
  await phone.playStrokes('coverDrive');
  await phone.waitForShot(1);
  await pressAndroidBack(phone);
  await captureWhenShown(phone, 'Stop this session?', 'live-stop');
});
