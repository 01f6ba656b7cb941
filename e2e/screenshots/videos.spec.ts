import { expect, test } from '../support/fixtures';
import { captureScreen, captureWhenShown, followSystemTheme } from '../support/screenshots';
import {
  playFilmedStrokes,
  selectClips,
  startFilmedSession,
  stopAndOpenVideos,
} from '../support/video';

const LONG_SESSION_NAME = 'Thursday throwdowns with the new ball before the trial';
const HINDI_SESSION_NAME = 'रविवार सुबह का कवर ड्राइव अभ्यास';

async function failLastPlayer(phone) {
  await phone.page.locator('video').last().dispatchEvent('error', { bubbles: false });
  await expect(phone.getByText('This video couldn’t be played')).toBeVisible();
}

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
  await failLastPlayer(phone);
  await captureScreen(phone, 'video-compare-failed');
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

test('merged clips without the score game', async ({ phone }) => {
  await phone.pairSensor();
  await phone.toggleSwitch('Score game');
  await startFilmedSession(phone);
  await playFilmedStrokes(phone, 'loftedDrive', 'coverDrive');
  await phone.playStrokes('straightDrive');
  await phone.waitForShot(3);
  await stopAndOpenVideos(phone);
  await captureScreen(phone, 'videos-merged');
  await phone.pressButton(/^Shots 2–3 clip/);
  await captureScreen(phone, 'video-player-merged');
  await phone.pressButton('Back');
  await selectClips(phone);
  await captureScreen(phone, 'videos-selection-empty');
  await phone.getByRole('checkbox', /^Shot 1 clip/).click();
  await captureWhenShown(phone, 'Pick 1 more clip', 'videos-selection-one');
});

test('a camera that fails while recording', async ({ phone }) => {
  await phone.pairSensor();
  await phone.operateServices(({ video }) => (video.camera.answers.hasMicrophone = false));
  await phone.toggleSwitch('Record video');
  await captureScreen(phone, 'video-microphone-refused', {
    scrollTarget: phone.getByRole('switch', 'Record video'),
  });
  await startFilmedSession(phone);
  await playFilmedStrokes(phone, 'coverDrive');
  await phone.operateServices(({ video: { camera, files } }) => {
    files.getPlayableByteCount = async () => null;
    camera.setInterrupted(true);
  });
  await expect(phone.getByText('Some video was lost')).toBeVisible();
  await captureScreen(phone, 'video-lost');
  await phone.operateServices(({ video: { camera } }) => {
    camera.startRecording = () => Promise.reject(new Error('The encoder failed'));
    camera.setInterrupted(false);
  });
  await expect(phone.getByText('Camera stopped – restarting')).toBeVisible();
  await captureScreen(phone, 'video-camera-error');
});

test('a camera that resumes after an interruption', async ({ phone }) => {
  await phone.pairSensor();
  await startFilmedSession(phone);
  await playFilmedStrokes(phone, 'coverDrive');
  await phone.operateServices(({ video }) => video.camera.setInterrupted(true));
  await expect(phone.getByText('Video paused')).toBeVisible();
  await phone.operateServices(({ video }) => video.camera.setInterrupted(false));
  await captureWhenShown(phone, 'Video is recording again', 'video-resumed');
});

test('a camera that is slow to start', async ({ phone }) => {
  await phone.pairSensor();
  await phone.operateServices(({ video }) => {
    video.camera.startRecording = () => new Promise(() => undefined);
  });
  await phone.toggleSwitch('Record video');
  await phone.startSession();
  await expect(phone.getByLabel('Starting camera')).toBeVisible();
  await captureScreen(phone, 'video-starting');
});

test('a camera that cannot record', async ({ phone }) => {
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
  await failLastPlayer(phone);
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
