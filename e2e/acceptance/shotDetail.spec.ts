import { createHash } from 'node:crypto';
import { expect, test } from '../support/fixtures';

/** A drag turns the camera by 0.5° a point. */
const QUARTER_TURN_DISTANCE = 180;

async function openFirstShot(phone) {
  await phone.selectOption('1 shot');
  await phone.pressButton(/^Shot 1,/);
  await expect(phone.getByRole('img', /^3D swing/)).toBeVisible();
}

async function expectFieldResults(phone) {
  await expect(phone.getByLabel('Balanced: Two to deep cover · as played')).toBeVisible();
  await expect(phone.getByLabel('Attacking: Four past cover')).toBeVisible();
}

/** Returns a hash of the canvas once two consecutive screenshots agree. The tags over it are hidden. */
async function captureSwing({ page }) {
  const hashes = [];
  await expect(async () => {
    const image = await page
      .locator('canvas:visible')
      .screenshot({ style: '[role="img"] > :not(:has(canvas)) { visibility: hidden }' });
    hashes.unshift(createHash('sha256').update(image).digest('hex'));
    expect(hashes[0]).toBe(hashes[1]);
  }).toPass({ intervals: [100] });
  return hashes[0];
}

test('check 5: offline, a drag turns the 3D swing a full 360°', async ({ battingPhone: phone }) => {
  await phone.playStrokes('coverDrive');
  await phone.stopSession();
  await phone.setOnline(false);
  await openFirstShot(phone);
  const { mouse } = phone.page;

  await mouse.move(40, 250);
  await mouse.down();
  const views = [];
  for (const quarterCount of [0, 1, 2, 3, 4]) {
    await mouse.move(60 + quarterCount * QUARTER_TURN_DISTANCE, 250, { steps: 2 });
    views.push(await captureSwing(phone));
  }

  expect(new Set(views.slice(0, 4)).size).toBe(4);
  expect(views[4]).toBe(views[0]);
});

test('the scrubber moves the swing', async ({ battingPhone: phone }) => {
  await phone.playStrokes('pull');
  await phone.pressButton('Open the 3D swing of shot 1');
  const scrubber = phone.getByRole('slider', 'Swing position');
  await expect(scrubber).toBeVisible();
  const impactView = await captureSwing(phone);

  await scrubber.click({ position: { x: 10, y: 20 } });

  await expect.poll(() => captureSwing(phone)).not.toBe(impactView);
});

test('check 8: offline, a stored shot scores by the rules under each field, every time', async ({
  battingPhone: phone,
}) => {
  // 60 km/h carries 54 m: over 0.6 of the 75 m to deep cover, and past cover at 36 m.
  await phone.operateServices(({ bluetooth }) =>
    bluetooth.activeSensor.playStroke('coverDrive', {
      shape: { speedKmh: 60, faceAngleDeg: 60, impactArcDeg: 0 },
    }),
  );
  await phone.stopSession();
  await phone.setOnline(false);

  await openFirstShot(phone);
  await expectFieldResults(phone);

  await phone.relaunchApp();
  await phone.setOnline(false);
  await phone.pressButton(/^Cover drive nets,/);
  await openFirstShot(phone);
  await expectFieldResults(phone);
});
