import { readFile } from 'node:fs/promises';
import { DEMO_COACH } from '@cricket/core/dev/demo/demoUsers';
import { openLinkedPhones } from '../support/coaching';
import { expect, test } from '../support/fixtures';

const getChart = (phone) => phone.getByRole('slider', /^Max bat speed by week/);
const getSessionRow = (phone) => phone.getByRole('button', /^Cover drive nets, /);

async function openPlayerReport(coachPhone) {
  await coachPhone.openTab('Players');
  await coachPhone.pressButton(/^Arjun Rao, /);
  await coachPhone.pressButton('Report');
}

async function recordSession(phone, name, strokes) {
  await phone.startSession(name);
  await phone.playStrokes(...strokes);
  await phone.waitForShot(strokes.length);
  await phone.stopSession();
  await phone.pressButton('Back');
}

/** Starts and ends on a list of sessions. */
async function expectShotCount(phone, shotCountText) {
  await phone.pressButton('Report');
  await expect(getChart(phone)).toHaveAccessibleName(`Max bat speed by week, ${shotCountText}`);
  await phone.pressButton('Back');
}

test('check 12: a deleted session leaves the lists and reports of both apps', async ({
  openPhone,
}) => {
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await playerPhone.pairSensor();
  await recordSession(playerPhone, 'Warm-up', ['straightDrive']);
  await playerPhone.pressButton('New session');
  await recordSession(playerPhone, 'Cover drive nets', ['coverDrive', 'pull']);
  await coachPhone.openTab('Players');
  await coachPhone.pressButton(/^Arjun Rao, /);
  for (const phone of [playerPhone, coachPhone]) {
    await expect(getSessionRow(phone)).toBeVisible();
    await expectShotCount(phone, '3 shots');
  }

  await getSessionRow(playerPhone).click();
  await playerPhone.pressButton('Delete session');
  await playerPhone.pressButton('Delete');

  for (const phone of [playerPhone, coachPhone]) {
    await expectShotCount(phone, '1 shot');
    await expect(phone.getByRole('button', /^Warm-up, /)).toBeVisible();
    await expect(getSessionRow(phone)).toBeHidden();
  }
});

test.describe('the demo coach', () => {
  test.beforeEach(({ phone }) => phone.signIn(DEMO_COACH.email));

  test('reads an earlier week by dragging along the chart', async ({ phone }) => {
    await openPlayerReport(phone);
    await getChart(phone).hover();
    const { x, y } = await getChart(phone).boundingBox();
    const latestReading = await getChart(phone).getAttribute('aria-valuetext');

    await phone.page.mouse.down();
    await phone.page.mouse.move(x + 40, y + 120, { steps: 10 });
    await phone.page.mouse.up();

    await expect(getChart(phone)).not.toHaveAttribute('aria-valuetext', latestReading);
  });

  test('sees why players need attention', async ({ phone }) => {
    await phone.openTab('Players');

    await expect(phone.getByRole('button', /^Tom Whitaker, Bat speed is falling/)).toBeVisible();
    await expect(phone.getByRole('button', /^Zara Khan, No session for \d+ days/)).toBeVisible();
  });

  test('export: a report has one row for each week under its header', async ({ phone }) => {
    await openPlayerReport(phone);
    const downloadEvent = phone.page.waitForEvent('download');

    await phone.pressButton('Export report');

    const lines = (await readFile(await (await downloadEvent).path(), 'utf8')).trim().split('\n');
    expect(lines[0]).toContain('Max bat speed (km/h)');
    expect(lines).toHaveLength(9);
  });
});
