import { openLinkedPhones } from '../support/coaching';
import { expect, test } from '../support/fixtures';

test('check 11: a session averaging 105 km/h meets a goal of at least 100 in both apps', async ({
  openPhone,
}) => {
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  const goalLabel = 'Max bat speed, At least 100 km/h · session';
  await coachPhone.openTab('Goals');
  await coachPhone.pressButton('Showing All players');
  await coachPhone.selectOption('Arjun Rao');
  await coachPhone.pressButton('New goal');
  await coachPhone.fillField('Target', '100');
  await coachPhone.pressButton('Save goal');
  await expect(coachPhone.getByRole('button', `${goalLabel}, No shots yet`)).toBeVisible();
  await playerPhone.openTab('Goals');
  await expect(playerPhone.getByRole('button', `${goalLabel}, No shots yet`)).toBeVisible();

  await playerPhone.openTab('Sessions');
  await playerPhone.pairSensor();
  await playerPhone.startSession();
  await playerPhone.operateServices(
    ({ bluetooth }, speeds) =>
      speeds.forEach((speedKmh) =>
        bluetooth.activeSensor.playStroke('coverDrive', { shape: { speedKmh } }),
      ),
    [104, 106],
  );
  await playerPhone.waitForShot(2);
  await expect(playerPhone.getByLabel(/^Max bat speed.*on target/)).toBeVisible();
  await playerPhone.stopSession();
  await playerPhone.pressButton('Back');
  await playerPhone.openTab('Goals');

  for (const phone of [playerPhone, coachPhone]) {
    await expect(phone.getByRole('button', `${goalLabel}, 105 km/h, Met`)).toBeVisible();
  }
});

test('a drill that is played offline is done in both apps', async ({ openPhone }) => {
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await coachPhone.openTab('Goals');
  await coachPhone.pressButton('Plan a drill');
  await coachPhone.fillField('Drill', 'High finish');
  await coachPhone.fillField('Target shots', '2');
  await coachPhone.pressButton('Focus on: Max bat speed');
  await coachPhone.selectOption('Follow-through');
  await coachPhone.pressButton('Save drill');
  await expect(coachPhone.getByRole('button', /^High finish.*To do$/)).toBeVisible();

  await playerPhone.openTab('Goals');
  await playerPhone.pressButton('Start High finish');
  await playerPhone.setOnline(false);
  await playerPhone.pressButton('Pair Bat Sensor 4F2A');
  await playerPhone.pressButton('Skip');
  await playerPhone.pressButton('Start session');
  await expect(playerPhone.getByText('0 of 2 shots')).toBeVisible();
  await playerPhone.playStrokes('coverDrive', 'loftedDrive');
  await expect(playerPhone.getByRole('heading', 'Shot 2 · Follow-through')).toBeVisible();
  await expect(playerPhone.getByText('Drill done')).toBeVisible();

  await playerPhone.setOnline(true);
  await expect(coachPhone.getByRole('button', /^High finish.*Done$/)).toBeVisible();
});
