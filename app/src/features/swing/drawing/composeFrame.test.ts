import { SHOT_STROKE_NAMES } from '@cricket/core/dev/simulator/strokes';
import { Skia } from '@shopify/react-native-skia';
import { simulateScene, TEST_VIEWPORT } from '../../../../test/simulateScene';
import { getToe } from '../model/batTrack';
import { createScene } from '../model/scene';
import { SAMPLE_DRIVE } from '../sampleDrive';
import { CAMERA_PRESETS, createCamera, projectPoint } from './camera';
import { composeBackground, composeForeground } from './composeFrame';
import { paintShapes } from './paintShapes';
import { getPalette, MATERIALS } from './palette';
import { composeStands } from './stands';

const ORBITS = Object.values(CAMERA_PRESETS);
const scenes = SHOT_STROKE_NAMES.map((stroke) => simulateScene(stroke));

function composeImpactFrame(scene, orbit = CAMERA_PRESETS.cover, comparison = undefined) {
  const content = { scene, comparison, palette: getPalette({ isDark: false }), hasStadium: true };
  const camera = createCamera(scene, orbit, TEST_VIEWPORT);
  return [...composeBackground(content, camera), ...composeForeground(content, camera, 0)];
}

function projectImpactToe(scene) {
  return projectPoint(
    createCamera(scene, CAMERA_PRESETS.cover, TEST_VIEWPORT),
    getToe(scene.impactBat),
  );
}

test('a frame with a comparison takes at most 300 draw calls', () => {
  const counts = scenes.flatMap((scene) =>
    ORBITS.map((orbit) => composeImpactFrame(scene, orbit, scenes[0]).length),
  );

  expect(Math.max(...counts)).toBeLessThanOrEqual(300);
});

test('every preset keeps the whole arc in view', () => {
  const points = scenes.flatMap((scene) =>
    ORBITS.map((orbit) => createCamera(scene, orbit, TEST_VIEWPORT)).flatMap((camera) =>
      scene.ribbon.map(({ toe }) => projectPoint(camera, toe)),
    ),
  );

  const { width, height } = TEST_VIEWPORT;
  expect(points.filter(({ x, y }) => !(x > 0 && x < width && y > 0 && y < height))).toEqual([]);
});

test('the stands span a zoomed-out view', () => {
  const camera = createCamera(
    scenes[0],
    { ...CAMERA_PRESETS.side, zoom: 0.7 },
    { ...TEST_VIEWPORT, height: 250 },
  );

  const [tiers] = composeStands(camera, getPalette({ isDark: true }));

  const xs = tiers.contours.flat().map(({ x }) => x);
  expect(Math.min(...xs)).toBeLessThan(0);
  expect(Math.max(...xs)).toBeGreaterThan(TEST_VIEWPORT.width);
});

test('no shadow reaches the bottom edge of a view without the stadium', () => {
  const viewport = { width: 240, height: 240, padding: { top: 6, bottom: 16, horizontal: 8 } };
  const scene = simulateScene('loftedDrive');
  const content = { scene, palette: getPalette({ isDark: false }), hasStadium: false };
  const camera = createCamera(scene, CAMERA_PRESETS.cover, viewport);
  const surface = Skia.Surface.Make(viewport.width, viewport.height);

  paintShapes(surface.getCanvas(), composeForeground(content, camera, 0));

  const bottomRow = surface
    .makeImageSnapshot()
    .readPixels()
    .slice(-4 * viewport.width);
  const alphas = bottomRow.filter((_, index) => index % 4 === 3);
  expect(Math.max(...alphas)).toBeLessThan(3);
});

test('a left-hander is the mirror image of a right-hander', () => {
  const right = projectImpactToe(simulateScene('cut'));
  const left = projectImpactToe(simulateScene('cut', { battingHand: 'left' }));

  expect(left).toMatchObject({
    x: expect.closeTo(TEST_VIEWPORT.width - right.x),
    y: expect.closeTo(right.y),
  });
});

test.each([true, false])('the ball is drawn only with contact (hasContact %s)', (hasContact) => {
  const shapes = composeImpactFrame(simulateScene('pull', { hasContact }));

  expect(shapes.some(({ fill }) => fill?.colors?.includes(MATERIALS.ball.base))).toBe(hasContact);
});

test('the shortest valid path gives finite coordinates', () => {
  const events = { startMs: 0, topMs: 0, downswingMs: 0, impactMs: 0, endMs: 0 };
  const scene = createScene({
    ...SAMPLE_DRIVE,
    motion: { path: [[0, 0, 0, 0, 1, 0, 0, 0]], events },
  });

  // JSON writes NaN and Infinity as null.
  expect(JSON.stringify(composeImpactFrame(scene))).not.toContain('null');
});

test('Skia paints the impact marker at the toe of the bat', () => {
  const scene = createScene(SAMPLE_DRIVE);
  const surface = Skia.Surface.Make(TEST_VIEWPORT.width, TEST_VIEWPORT.height);

  paintShapes(surface.getCanvas(), composeImpactFrame(scene));

  const { x, y } = projectImpactToe(scene);
  const offset = 4 * (Math.floor(y) * TEST_VIEWPORT.width + Math.floor(x));
  const pixel = surface
    .makeImageSnapshot()
    .readPixels()
    .slice(offset, offset + 4);
  expect([...pixel]).toEqual([0xc9, 0xf7, 0x3a, 0xff]);
});
