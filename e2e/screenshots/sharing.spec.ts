import { openLinkedPhones } from '../support/coaching';
import { expect, test } from '../support/fixtures';
import { captureScreen, followSystemTheme } from '../support/screenshots';
import { filmRecording, openPlayerPage, setWifi } from '../support/sharing';
import { selectClips } from '../support/video';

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
  await filmRecording(playerPhone, 'coverDrive', 'pull', 'straightDrive', 'loftedDrive');
  await openPlayerPage(coachPhone);
  await coachPhone.pressButton(/^Cover drive nets/);
  await coachPhone.getByRole('button', /^Videos,/).scrollIntoViewIfNeeded();
  await captureScreen(coachPhone, 'sharing-coach-session');
  await coachPhone.pressButton(/^Videos,/);
  await captureScreen(coachPhone, 'sharing-coach-not-uploaded');
  await coachPhone.pressButton('Back');
  await coachPhone.pressButton('Back');
  await captureScreen(coachPhone, 'sharing-coach-player');
  await coachPhone.pressButton(/^Videos,/);
  await captureScreen(coachPhone, 'sharing-coach-empty');

  await playerPhone.pressButton(/^Share recording of/);
  await captureScreen(playerPhone, 'sharing-sheet');
  await setWifi(playerPhone, false);
  await playerPhone.pressButton(/^Share [\d.]+ MB$/);
  await captureScreen(playerPhone, 'sharing-waiting');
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
  await selectClips(coachPhone, 1, 2);
  await captureScreen(coachPhone, 'sharing-coach-selection');
  await coachPhone.pressButton('Compare 2 clips');
  await captureScreen(coachPhone, 'sharing-coach-compare');
});
