import { openLinkedPhones } from '../support/coaching';
import { expect, test } from '../support/fixtures';
import { sendMessage, watchPlayer } from '../support/liveCoaching';
import { captureScreen, followSystemTheme } from '../support/screenshots';
import { startFilmedSession } from '../support/video';

const LONG_PLAYER_NAME = 'वेंकटराघवन Warnakulasuriya Patabendige Fernando';
const LONG_SESSION_NAME = 'रविवार का अभ्यास against the bowling machine, lane 4';
const SIX_SHAPE = { speedKmh: 105, faceAngleDeg: 13, impactArcDeg: 20 };
const CATCH_SHAPE = { speedKmh: 57, faceAngleDeg: 13, impactArcDeg: 34 };
/** The usable area of a 360 × 640 display, under the taller insets that `captureScreen` leaves set. */
const SMALL_VIEWPORT = { width: 360, height: 697 };

function playLeftHandedDrives(phone, shotCount, shape) {
  return phone.operateServices(
    ({ bluetooth }, shapes) =>
      shapes.forEach((shape) =>
        bluetooth.activeSensor.playStroke('loftedDrive', { battingHand: 'left', shape }),
      ),
    Array(shotCount).fill(shape),
  );
}

test('a left-hander in mph with long names and a score of 312/11', async ({ phone }) => {
  await phone.signUp({ name: LONG_PLAYER_NAME, hand: 'Left-handed' });
  await followSystemTheme(phone);
  await phone.openTab('Profile');
  await phone.selectOption('mph');
  await captureScreen(phone, 'overflow-profile');
  await phone.openTab('Sessions');
  await phone.pairSensor();
  await phone.fillField('Session name', LONG_SESSION_NAME);
  await captureScreen(phone, 'overflow-new-session');
  await phone.startSession(LONG_SESSION_NAME);
  await playLeftHandedDrives(phone, 11, CATCH_SHAPE);
  await phone.waitForShot(11);
  await playLeftHandedDrives(phone, 52, SIX_SHAPE);
  await phone.waitForShot(63);
  await captureScreen(phone, 'overflow-live');
  await phone.pressButton('Open the 3D swing of shot 63');
  await captureScreen(phone, 'overflow-shot');
  await phone.pressButton('Back');
  await phone.stopSession();
  await captureScreen(phone, 'overflow-summary');
  await phone.pressButton('Back');
  await captureScreen(phone, 'overflow-sessions');
  await expect(phone.getByText('312/11')).toBeVisible();
});

test('a live session with every option on', async ({ openPhone }) => {
  const { coachPhone, playerPhone: phone } = await openLinkedPhones(openPhone);
  await followSystemTheme(phone);
  await phone.openTab('Goals');
  await phone.pressButton('Plan a drill');
  await phone.fillField('Drill', 'Cover drive nets');
  await phone.pressButton('Save drill');
  await phone.pressButton('Start Cover drive nets');
  await phone.pressButton('Pair Bat Sensor 4F2A');
  await phone.pressButton('Skip');
  await phone.toggleSwitch('Chase a target');
  await phone.toggleSwitch('Share live with coach');
  await startFilmedSession(phone);
  await phone.playStrokes('pull', 'loftedDrive', 'coverDrive');
  await watchPlayer(coachPhone);
  await sendMessage(coachPhone, 'That’s it. Now finish higher.');
  await captureScreen(phone, 'live-every-option');
  await phone.page.setViewportSize(SMALL_VIEWPORT);
  await expect(phone.getByText('Duration')).toBeInViewport({ ratio: 1 });
  await phone.operateServices(({ bluetooth }) => bluetooth.setSensorsInRange(false));
  await captureScreen(phone, 'live-every-option-reconnecting');
  await phone.setOnline(false);
  await captureScreen(phone, 'live-every-option-offline');
});
