import { expect, test } from '../support/fixtures';
import {
  playFilmedStrokes,
  selectClips,
  startFilmedSession,
  stopAndOpenVideos,
} from '../support/video';

const FRAME_MS = 1000 / 60;
/** More than the header and the first second of the simulated camera's file. */
const PLAYABLE_BYTE_COUNT = 200_000;
const MAX_CLOCK_ERROR_MS = 35;
/** The default interval grows to 1 s, which can sample a 2 s loop at the same two points for ever. */
const POLL_OPTIONS = { intervals: [70] };

/** Returns the true time of each impact on the video's clock, which only the stand-ins know. */
async function recordSession(phone, ...strokes) {
  await phone.signUp();
  await phone.pairSensor();
  await startFilmedSession(phone);
  await phone.operateServices(({ bluetooth, video }) => {
    window.trueImpactsMs = [];
    bluetooth.swings.subscribe(({ impactAt }) =>
      window.trueImpactsMs.push(impactAt - video.camera.recording.firstFrameAt),
    );
  });
  await playFilmedStrokes(phone, ...strokes);
  await stopAndOpenVideos(phone);
  return phone.page.evaluate(() => window.trueImpactsMs);
}

function getSavedByteCount(phone) {
  return phone.operateServices(({ video: { camera, files } }) =>
    files.readFile(camera.recording.localPath).then(({ size }) => size),
  );
}

function readPlayers({ page }) {
  return page.locator('video').evaluateAll((videos) =>
    videos.map(({ currentTime, paused }) => ({
      positionMs: currentTime * 1000,
      isPaused: paused,
    })),
  );
}

test('check 6: 3 filmed shots give 3 clips of 4 s around impact', async ({ phone }) => {
  const impactsMs = await recordSession(phone, 'coverDrive', 'pull', 'straightDrive');
  await expect(phone.getByRole('button', /^Shots? \S+ clip/)).toHaveCount(3);

  for (const [index, impactMs] of impactsMs.entries()) {
    await phone.pressButton(new RegExp(`^Shot ${index + 1} clip.*, 4.0 seconds$`));
    // With reduced motion, a clip opens paused on its impact.
    await expect
      .poll(async () => Math.abs((await readPlayers(phone))[0]?.positionMs - impactMs))
      .toBeLessThanOrEqual(MAX_CLOCK_ERROR_MS + FRAME_MS);
    await expect(phone.getByText('−2.5 s')).toBeVisible();
    await phone.pressButton('Back');
  }
});

test('a shot filmed before the app was killed opens its clip from Shot detail', async ({
  phone,
}) => {
  await phone.signUp();
  await phone.pairSensor();
  await startFilmedSession(phone);
  await phone.playStrokes('coverDrive');
  await phone.waitForShot(1);
  await expect
    .poll(() => getSavedByteCount(phone), { timeout: 40_000 })
    .toBeGreaterThan(PLAYABLE_BYTE_COUNT);
  await phone.relaunchApp();
  await expect(phone.getByText('Rec')).toBeVisible();
  await phone.stopSession();

  await phone.selectOption('1 shot');
  await phone.pressButton(/^Shot 1,/);
  await phone.pressButton('Watch clip');
  await expect.poll(async () => (await readPlayers(phone))[0]?.positionMs).toBeGreaterThan(0);
});

test('check 7: two compared clips play in step above their differences', async ({ phone }) => {
  const impactsMs = await recordSession(phone, 'coverDrive', 'pull');
  await selectClips(phone, 1, 2);
  await phone.pressButton('Compare 2 clips');
  await expect(phone.getByRole('list', 'Differences').getByRole('listitem')).toHaveCount(11);

  async function readComparison() {
    const players = await readPlayers(phone);
    const [firstMs, secondMs] = players.map(
      ({ positionMs }, index) => positionMs - impactsMs[index],
    );
    return {
      pausedCount: players.filter(({ isPaused }) => isPaused).length,
      isInStep: Math.abs(firstMs - secondMs) <= 2 * FRAME_MS,
      isAtImpact: Math.abs(firstMs) < 100,
      isNearStart: firstMs < -800,
    };
  }
  const expectInStep = (state) =>
    expect.poll(readComparison, POLL_OPTIONS).toMatchObject({ isInStep: true, ...state });

  await expectInStep({ pausedCount: 2, isAtImpact: true });
  await phone.getByRole('slider', 'Video position').click({ position: { x: 40, y: 40 } });
  await expectInStep({ pausedCount: 2, isNearStart: true });
  await phone.pressButton('Play');
  await expectInStep({ pausedCount: 0, isNearStart: false });
  await phone.selectOption('0.5×');
  await phone.selectOption('0.25×');
  await expectInStep({ pausedCount: 0 });
  await phone.pressButton('Pause');
  await expectInStep({ pausedCount: 2 });
});
