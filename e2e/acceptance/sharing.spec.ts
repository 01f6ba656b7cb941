import { openLinkedPhones, revokeLink } from '../support/coaching';
import { expect, test } from '../support/fixtures';
import { openPlayerPage, recordShortClip, setWifi, shareRecording } from '../support/sharing';

test('a linked coach plays a shared clip that a revoked coach cannot', async ({ openPhone }) => {
  const { player, playerPhone, coachPhone } = await openLinkedPhones(openPhone);
  await recordShortClip(playerPhone);
  await shareRecording(playerPhone);
  await expect(playerPhone.getByText('Meera Nair can watch it')).toBeVisible();

  await openPlayerPage(coachPhone);
  await coachPhone.pressButton(/^Videos, 1 recording/);
  await coachPhone.pressButton(/^Shot 1 clip/);
  const video = coachPhone.page.locator('video');
  await coachPhone.pressButton('Play');
  await expect
    .poll(() => video.evaluate(({ played }) => played.length && played.end(0) - played.start(0)))
    .toBeGreaterThan(0.5);
  const signedUrl = await video.getAttribute('src');

  await revokeLink(player);

  expect((await fetch(signedUrl)).status).toBe(404);
  await expect(coachPhone.getByText('No longer here')).toBeVisible();
  await expect(video).toHaveCount(0);
});

test('a share that waits for Wi-Fi reaches the coach after a restart', async ({ openPhone }) => {
  const { playerPhone, coachPhone } = await openLinkedPhones(openPhone);
  await recordShortClip(playerPhone);
  await setWifi(playerPhone, false);
  await shareRecording(playerPhone);
  await expect(playerPhone.getByText('Waiting for Wi-Fi')).toBeVisible();

  await openPlayerPage(coachPhone);
  await coachPhone.pressButton(/^Cover drive nets/);
  await coachPhone.selectOption('1 shot');
  await coachPhone.pressButton(/^Shot 1,/);
  await coachPhone.pressButton('Watch clip');
  await expect(coachPhone.getByRole('heading', 'Video not yet uploaded')).toBeVisible();

  // The preview starts on Wi-Fi.
  await playerPhone.relaunchApp();

  await expect(coachPhone.getByRole('img', 'Video of shot 1')).toBeVisible();
});
