import { expect, test } from '../support/fixtures';
import { captureScreen, followSystemTheme } from '../support/screenshots';
import {
  playFilmedStrokes,
  selectClips,
  startFilmedSession,
  stopAndOpenVideos,
} from '../support/video';

test.beforeEach(async ({ phone }) => {
  await phone.signUp();
  await followSystemTheme(phone);
});

test('clips, the player and Compare', async ({ phone }) => {
  await phone.pairSensor();
  await startFilmedSession(phone);
  await captureScreen(phone, 'video-live-empty');
  await playFilmedStrokes(
    phone,
    'coverDrive',
    'pull',
    'straightDrive',
    'loftedDrive',
    'coverDrive',
  );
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

test('refusal, interruption and a recording without shots', async ({ phone }) => {
  await phone.openTab('Videos');
  await captureScreen(phone, 'videos-empty');
  await phone.openTab('Sessions');
  await phone.pairSensor();
  await phone.operateServices(({ video }) => (video.camera.answers.hasCamera = false));
  await phone.toggleSwitch('Record video');
  await captureScreen(phone, 'video-refused');
  await phone.pressButton('Settings');
  await startFilmedSession(phone, 'Thursday throwdowns with the new ball before the trial');
  await phone.page.waitForTimeout(2000);
  await phone.operateServices(({ video }) => video.camera.setInterrupted(true));
  await captureScreen(phone, 'video-interrupted');
  await stopAndOpenVideos(phone);
  await captureScreen(phone, 'videos-no-shots');
  await phone.pressButton(/^Delete recording/);
  await captureScreen(phone, 'videos-delete');
  await phone.pressButton('Cancel');
  await phone.pressButton(/^Recorded at/);
  await captureScreen(phone, 'video-player-no-shots');
  await phone.page.locator('video').dispatchEvent('error', { bubbles: false });
  await expect(phone.getByText('This video couldn’t be played')).toBeVisible();
  await captureScreen(phone, 'video-player-failed');
});
