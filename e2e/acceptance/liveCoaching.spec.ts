import { openLinkedPhones, revokeLink } from '../support/coaching';
import { expect, test } from '../support/fixtures';
import { setSpeedGoal } from '../support/goals';
import { sendMessage, startSharedSession, watchPlayer } from '../support/liveCoaching';
import { playDrives } from '../support/playDrives';

test('check 10: a coach watches a shared session for as long as it is live', async ({
  openPhone,
}) => {
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await coachPhone.openTab('Players');
  await startSharedSession(playerPhone);
  await expect(coachPhone.getByText('Live now')).toBeVisible();
  await watchPlayer(coachPhone);
  await expect(playerPhone.getByText('Coach Meera is watching')).toBeVisible();

  await playerPhone.playStrokes('coverDrive');
  await coachPhone.waitForShot(1);
  await expect(coachPhone.page.locator('canvas').filter({ visible: true })).toHaveCount(1);
  const speedLabel = await playerPhone.getByLabel(/^Max bat speed/).getAttribute('aria-label');
  await expect(coachPhone.getByLabel(speedLabel)).toBeVisible();

  await coachPhone.pressButton('Back');
  await expect(coachPhone.getByText('Live now')).toBeVisible();
  await playerPhone.stopSession();
  await expect(coachPhone.getByText('Live now')).toBeHidden();
});

test('check 10: chat messages reach the other phone', async ({ openPhone }) => {
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await startSharedSession(playerPhone);
  await watchPlayer(coachPhone);

  await sendMessage(coachPhone, 'Head over the front knee.');
  await expect(playerPhone.getByText('Head over the front knee.')).toBeVisible();
  expect(await playerPhone.operateServices(({ speech }) => speech.spokenTexts)).toContain(
    'Coach says: Head over the front knee.',
  );

  await playerPhone.pressButton(/^Open chat/);
  await playerPhone.pressButton('Send “Got it”');
  await expect(coachPhone.getByLabel('Arjun Rao: Got it')).toBeVisible();
});

test('a session started offline goes live when the network returns', async ({ openPhone }) => {
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await playerPhone.openTab('Coach');
  await expect(playerPhone.getByText('Link active')).toBeVisible();
  await playerPhone.openTab('Sessions');
  await playerPhone.setOnline(false);
  await startSharedSession(playerPhone);
  await playerPhone.playStrokes('coverDrive', 'pull');
  await playerPhone.waitForShot(2);
  await expect(playerPhone.getByText('Coach view unavailable offline')).toBeVisible();

  await playerPhone.setOnline(true);

  await watchPlayer(coachPhone);
  await coachPhone.waitForShot(2);
});

test('a revoked coach is cut off mid-session, on every open screen', async ({ openPhone }) => {
  const { player, coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await startSharedSession(playerPhone);
  await watchPlayer(coachPhone);
  await playerPhone.playStrokes('coverDrive');
  await coachPhone.pressButton('Open shot 1');
  await expect(coachPhone.getByRole('heading', 'Shot 1')).toBeVisible();

  await revokeLink(player);

  await expect(playerPhone.getByText('No longer linked to a coach')).toBeVisible();
  await expect(coachPhone.getByRole('heading', 'No longer here')).toBeVisible();
  await coachPhone.pressButton('Back');
  await expect(coachPhone.getByRole('heading', 'Live view closed')).toBeVisible();
  await coachPhone.pressButton('Back to players');
  await expect(coachPhone.getByRole('heading', /^No players yet/)).toBeVisible();
});

test('cue: a coach’s message opens the change that followed it', async ({ openPhone }) => {
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await startSharedSession(playerPhone);
  await watchPlayer(coachPhone);
  await playDrives(playerPhone, 7, 65);
  await coachPhone.waitForShot(7);
  await sendMessage(coachPhone, 'Swing harder');
  await playDrives(playerPhone, 7, 90);
  await coachPhone.waitForShot(14);

  await coachPhone.pressButton('You: Swing harder');
  await expect(coachPhone.getByText(/^Max bat speed went up/)).toBeVisible();

  await playerPhone.stopSession();
  await playerPhone.pressButton('Coaching chat, 1 message');
  await playerPhone.pressButton('Meera Nair: Swing harder');
  await expect(playerPhone.getByText(/^Max bat speed went up/)).toBeVisible();
});

test('a shot that reaches a goal is ticked on every screen that shows it', async ({
  openPhone,
}) => {
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  const getTick = (phone) => phone.getByLabel(/^Max bat speed.*on target/);
  await setSpeedGoal(coachPhone, 80);
  await startSharedSession(playerPhone);
  await watchPlayer(coachPhone);

  await playDrives(playerPhone, 1, 90);

  await expect(getTick(coachPhone)).toBeVisible();
  await coachPhone.pressButton('Open shot 1');
  await playerPhone.pressButton('Open the 3D swing of shot 1');
  for (const phone of [coachPhone, playerPhone]) {
    await expect(phone.getByRole('heading', 'Shot 1')).toBeVisible();
    await expect(getTick(phone)).toBeVisible();
  }
});

test('neither app closes the live screen without mentioning an unsent message', async ({
  openPhone,
}) => {
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await startSharedSession(playerPhone);
  await watchPlayer(coachPhone);
  await playerPhone.pressButton(/^Open chat/);
  for (const phone of [coachPhone, playerPhone]) await phone.setOnline(false);
  await coachPhone.pressButton('Send “Good shot”');
  await playerPhone.pressButton('Send “Got it”');
  await playerPhone.pressButton('Close');

  await coachPhone.pressButton('Back');
  await playerPhone.stopSession();

  await expect(coachPhone.getByText('What you wrote to Arjun hasn’t been sent.')).toBeVisible();
  await playerPhone.pressButton(/^Coaching chat.*1 message not sent$/);
  await expect(playerPhone.getByText('Got it')).toBeVisible();
});
