import { SHOT_STROKE_NAMES } from '@cricket/core/dev/simulator/strokes';
import fc from 'fast-check';
import { simulateScene, TEST_VIEWPORT } from '../../../test/simulateScene';
import { CAMERA_PRESETS, createCamera } from './drawing/camera';
import { layOutTags, TAG_HEIGHT } from './layOutTags';

const scenes = SHOT_STROKE_NAMES.map((stroke) => simulateScene(stroke));

function layOutScene(scene, orbit) {
  const camera = createCamera(scene, orbit, TEST_VIEWPORT);
  return layOutTags(camera, scene, [128, 116, 84], { minY: 0, maxY: TEST_VIEWPORT.height });
}

const tagLayouts = fc
  .record({
    scene: fc.constantFrom(...scenes),
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    elevationDeg: fc.integer({ min: 2, max: 85 }),
  })
  .map(({ scene, ...angles }) => layOutScene(scene, { ...angles, zoom: 1 }));

test('tags stay inside the viewport from any angle', () => {
  const { width, height } = TEST_VIEWPORT;
  const isInside = (tag) =>
    Math.abs(tag.x - width / 2) <= (width - tag.width) / 2 &&
    Math.abs(tag.y - height / 2) <= (height - TAG_HEIGHT) / 2;

  fc.assert(fc.property(tagLayouts, (tags) => tags.every(isInside)));
});

test('tags do not cover each other from any angle', () => {
  const isApart = (a, b) =>
    Math.abs(a.x - b.x) >= (a.width + b.width) / 2 || Math.abs(a.y - b.y) >= TAG_HEIGHT;

  fc.assert(
    fc.property(
      tagLayouts,
      ([top, impact, finish]) =>
        isApart(top, impact) && isApart(top, finish) && isApart(impact, finish),
    ),
    { numRuns: 500 },
  );
});

test.each(Object.keys(CAMERA_PRESETS))('no tag covers a marker from %s', (preset) => {
  const isCovering = (tag, { x, y }) =>
    Math.abs(tag.x - x) < tag.width / 2 && Math.abs(tag.y - y) < TAG_HEIGHT / 2;

  const coveringTags = scenes
    .map((scene) => layOutScene(scene, CAMERA_PRESETS[preset]))
    .flatMap((tags) => tags.filter((tag) => tags.some(({ marker }) => isCovering(tag, marker))));

  expect(coveringTags).toEqual([]);
});
