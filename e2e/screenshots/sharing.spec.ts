import {
  createAccount,
  createLinkedPlayer,
  openLinkedPhones,
  openSignedInPhone,
} from '../support/coaching';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureWhenShown, followSystemTheme } from '../support/screenshots';
import { openPlayerPage, recordShortClip, setWifi, shareRecording } from '../support/sharing';
import {
  playFilmedStrokes,
  selectClips,
  startFilmedSession,
  stopAndOpenVideos,
} from '../support/video';

const VIDEO_LIST_URL = '**/players/*/videos';
const VIDEO_FILE_URL = /\.mp4\?/;
const SERVER_ERROR_RESPONSE = {
  status: 500,
  json: { code: 'serverError', message: 'Something went wrong on our side. Try again.' },
};

/** Delivers part of the next chunk, and holds the rest until `window.failUpload()`. */
function stallUpload(phone) {
  return phone.operateServices(({ mediaTransport }) => {
    const { sendChunk } = mediaTransport;
    mediaTransport.sendChunk = ({ range, ...chunk }, accessToken) => {
      const end = Math.round(0.42 * range.end);
      if (range.start === 0) return sendChunk({ ...chunk, range: { ...range, end } }, accessToken);
      mediaTransport.sendChunk = sendChunk;
      return new Promise((_, reject) => (window.failUpload = () => reject(new Error('ENOSPC'))));
    };
  });
}

test('sharing a recording with a coach', async ({ openPhone }) => {
  test.slow();
  const { playerPhone, coachPhone } = await openLinkedPhones(openPhone);
  await Promise.all([playerPhone, coachPhone].map(followSystemTheme));
  await playerPhone.pairSensor();
  await captureScreen(playerPhone, 'new-session-coached', {
    scrollTarget: playerPhone.getByText('Meera Nair can watch and chat'),
  });
  await startFilmedSession(playerPhone);
  await playFilmedStrokes(playerPhone, 'coverDrive', 'pull', 'loftedDrive');
  await stopAndOpenVideos(playerPhone);
  await playerPhone.selectOption('Full recordings');
  await openPlayerPage(coachPhone);
  await coachPhone.pressButton(/^Cover drive nets/);
  await coachPhone.pressButton(/^Videos,/);
  await captureScreen(coachPhone, 'sharing-coach-not-uploaded');
  await coachPhone.pressButton('Back');
  await coachPhone.pressButton('Back');
  await coachPhone.pressButton(/^Videos,/);
  await captureScreen(coachPhone, 'sharing-coach-empty');

  await playerPhone.pressButton(/^Share recording of/);
  await captureScreen(playerPhone, 'sharing-sheet');
  await setWifi(playerPhone, false);
  await playerPhone.toggleSwitch('Use mobile data');
  await captureScreen(playerPhone, 'sharing-sheet-mobile-data');
  await playerPhone.toggleSwitch('Use mobile data');
  await captureScreen(playerPhone, 'sharing-sheet-no-wifi');
  await playerPhone.pressButton(/^Share [\d.]+ MB$/);
  await captureScreen(playerPhone, 'sharing-waiting');
  await playerPhone.setOnline(false);
  await captureScreen(playerPhone, 'sharing-offline');
  await playerPhone.setOnline(true);
  await stallUpload(playerPhone);
  await playerPhone.pressButton('Use mobile data');
  await expect(playerPhone.getByText(/^4\d% of/)).toBeVisible();
  await captureScreen(playerPhone, 'sharing-uploading');
  await captureScreen(coachPhone, 'sharing-coach-uploading');
  await playerPhone.page.evaluate(() => window.failUpload());
  await captureScreen(playerPhone, 'sharing-failed');
  await playerPhone.pressButton('Retry');
  await playerPhone.selectOption('Clips');
  await playerPhone.pressButton(/^Shot 1 clip/);
  await expect(playerPhone.getByRole('button', 'Unshare')).toBeVisible();
  await captureScreen(playerPhone, 'sharing-shared');

  await captureScreen(coachPhone, 'sharing-coach-videos');
  await coachPhone.selectOption('Full recordings');
  await captureScreen(coachPhone, 'sharing-coach-recordings');
  await coachPhone.selectOption('Clips');
  await selectClips(coachPhone, 1, 2);
  await captureScreen(coachPhone, 'sharing-coach-selection');
  await coachPhone.pressButton('Compare 2 clips');
  await captureScreen(coachPhone, 'sharing-coach-compare');
});

test('sharing a session of two recordings', async ({ openPhone }) => {
  const coach = await createAccount('Meera Nair', 'coach');
  const phone = await openSignedInPhone(openPhone, await createLinkedPlayer(coach, 'Arjun Rao'));
  await followSystemTheme(phone);
  await phone.pairSensor();
  await startFilmedSession(phone);
  await playFilmedStrokes(phone, 'coverDrive');
  await phone.pressButton('Enlarge camera preview');
  await captureScreen(phone, 'video-live-enlarged');
  await Promise.all([
    phone.operateServices(({ video }) => video.camera.recording.finished),
    phone.pressButton('Use front camera'),
  ]);
  await playFilmedStrokes(phone, 'pull');
  await stopAndOpenVideos(phone);
  await phone.selectOption('Full recordings');
  await phone
    .getByRole('button', /^Share recording of/)
    .first()
    .click();
  await phone.toggleSwitch('Whole session');
  await captureScreen(phone, 'sharing-sheet-session');
  await stallUpload(phone);
  await phone.pressButton(/^Share [\d.]+ MB$/);
  await expect(phone.getByText(/^4\d% of/)).toBeVisible();
  await captureScreen(phone, 'sharing-queued');
  await phone.setOnline(false);
  await phone.getByRole('button', 'Cancel upload').first().click();
  await captureScreen(phone, 'sharing-stopping');
});

test('a coach whose videos do not load', async ({ openPhone }) => {
  const coach = await createAccount('Meera Nair', 'coach');
  await createLinkedPlayer(coach, 'वेंकटराघवन सुब्रमण्यम अय्यंगार चक्रवर्ती');
  const phone = await openSignedInPhone(openPhone, coach);
  await followSystemTheme(phone);
  await phone.openTab('Players');
  await phone.pressButton(/^वेंकटराघवन/);
  await expect(phone.getByText('None shared yet')).toBeVisible();

  const pendingRoutes = [];
  await phone.page.route(VIDEO_LIST_URL, (route) => pendingRoutes.push(route));
  await phone.pressButton(/^Videos,/);
  await captureScreen(phone, 'sharing-coach-loading');
  await Promise.all(pendingRoutes.map((route) => route.fulfill(SERVER_ERROR_RESPONSE)));
  await captureScreen(phone, 'sharing-coach-failed');
  await phone.setOnline(false);
  await phone.pressButton('Try again');
  await captureScreen(phone, 'sharing-coach-offline');
});

test('a recording that another phone shared', async ({ openPhone }) => {
  const coach = await createAccount('Warnakulasuriya Patabendige Chaminda', 'coach');
  const player = await createLinkedPlayer(coach, 'Arjun Rao');
  const oldPhone = await openSignedInPhone(openPhone, player);
  await recordShortClip(oldPhone);
  await shareRecording(oldPhone);
  await expect(oldPhone.getByRole('button', 'Unshare')).toBeVisible();

  const phone = await openSignedInPhone(openPhone, player);
  await followSystemTheme(phone);
  await phone.openTab('Videos');
  await captureScreen(phone, 'sharing-other-phone');
  await phone.pressButton(/^Shared from another phone, 1 recording/);
  await captureScreen(phone, 'sharing-own-videos');
  await phone.page.route(VIDEO_FILE_URL, () => {});
  await phone.selectOption('Clips');
  await phone.pressButton(/^Shot 1 clip/);
  await captureScreen(phone, 'video-player-loading');
  await phone.pressButton('Back');
  await phone.selectOption('Full recordings');
  await phone.pressButton('Unshare');
  await captureScreen(phone, 'sharing-unshare');
  await phone.pressButton('Stop sharing');
  await captureWhenShown(phone, 'No videos shared', 'sharing-own-videos-empty');
});
