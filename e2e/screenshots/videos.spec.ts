import { expect, test } from '../support/fixtures';
import { captureScreen, followSystemTheme } from '../support/screenshots';
import {
  playFilmedStrokes,
  selectClips,
  startFilmedSession,
  stopAndOpenVideos,
} from '../support/video';

const LONG_SESSION_NAME = 'Thursday throwdowns with the new ball before the trial';
const HINDI_SESSION_NAME = 'रविवार सुबह का कवर ड्राइव अभ्यास';

test.beforeEach(async ({ phone }) => {
  await phone.signUp();
  await followSystemTheme(phone);
});

test('the clips of a session', async ({ phone }) => {
  await phone.pairSensor();
  await startFilmedSession(phone);
  await captureScreen(phone, 'video-live-empty');
  await playFilmedStrokes(phone, 'coverDrive', 'pull', 'straightDrive', 'loftedDrive');
  await captureScreen(phone, 'video-live');
  await stopAndOpenVideos(phone);
  await captureScreen(phone, 'videos');
  await phone.pressButton(/^Shot 1 clip/);
  await captureScreen(phone, 'video-player');
  await phone.pressButton('Back');
  await selectClips(phone, 1, 3);
  await captureScreen(phone, 'videos-selection');
  await phone.pressButton('Compare 2 clips');
  await captureScreen(phone, 'video-compare');
  await phone.pressButton('Back');
  await phone.selectOption('Full recordings');
  await captureScreen(phone, 'videos-recordings');
  await phone.pressButton(/^Recorded at/);
  await captureScreen(phone, 'video-player-recording');
});

test('the clips of two sessions with long names', async ({ phone }) => {
  await phone.pairSensor();
  await startFilmedSession(phone, LONG_SESSION_NAME);
  await playFilmedStrokes(phone, 'coverDrive');
  await stopAndOpenVideos(phone);
  await phone.openTab('Sessions');
  await phone.pressButton('New session');
  await startFilmedSession(phone, HINDI_SESSION_NAME);
  await playFilmedStrokes(phone, 'pull');
  await stopAndOpenVideos(phone);
  await captureScreen(phone, 'videos-long-names');
  await phone.pressButton('Compare');
  await phone
    .getByRole('checkbox', /^Shot 1 clip/)
    .first()
    .click();
  await phone
    .getByRole('checkbox', /^Shot 1 clip/)
    .last()
    .click();
  await phone.pressButton('Compare 2 clips');
  await captureScreen(phone, 'video-compare-sessions');
});

test('camera problems', async ({ phone }) => {
  await phone.pairSensor();
  await phone.operateServices(({ video }) => (video.camera.answers.hasCamera = false));
  await phone.toggleSwitch('Record video');
  await captureScreen(phone, 'video-refused', {
    scrollTarget: phone.getByRole('switch', 'Record video'),
  });
  await phone.startSession();
  await captureScreen(phone, 'video-live-refused');
  await phone.operateServices(({ video }) => (video.files.isFull = true));
  await phone.pressButton('Settings');
  await expect(phone.getByText('Video paused – storage is full')).toBeVisible();
  await captureScreen(phone, 'video-storage-full');
  await phone.playStrokes('coverDrive');
  await phone.waitForShot(1);
  await phone.operateServices(({ video }) => video.camera.setInterrupted(true));
  await captureScreen(phone, 'video-interrupted');
});

test('a recording without shots', async ({ phone }) => {
  await phone.pairSensor();
  await startFilmedSession(phone, LONG_SESSION_NAME);
  await phone.page.waitForTimeout(2000);
  await stopAndOpenVideos(phone);
  await captureScreen(phone, 'videos-no-shots');
  await phone.pressButton(/^Recorded at/);
  await captureScreen(phone, 'video-player-no-shots');
  await phone.page.locator('video').dispatchEvent('error', { bubbles: false });
  await expect(phone.getByText('This video couldn’t be played')).toBeVisible();
  await captureScreen(phone, 'video-player-failed');
  await phone.pressButton('Back');
  await phone.pressButton(/^Share recording/);
  await captureScreen(phone, 'sharing-no-coach');
  await phone.page.keyboard.press('Escape');
  await phone.pressButton(/^Delete recording/);
  await captureScreen(phone, 'videos-delete');
  await phone.pressButton('Delete');
  await captureScreen(phone, 'videos-empty');
});
