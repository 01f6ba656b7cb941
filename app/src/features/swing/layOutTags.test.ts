import { SHOT_STROKE_NAMES } from '@cricket/core/dev/simulator/strokes';
import fc from 'fast-check';
import { simulateScene, TEST_VIEWPORT } from '../../../test/simulateScene';
import { createCamera } from './drawing/camera';
import { layOutTags, TAG_HEIGHT } from './layOutTags';

const tagLayouts = fc
  .record({
    scene: fc.constantFrom(...SHOT_STROKE_NAMES.map((stroke) => simulateScene(stroke))),
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    elevationDeg: fc.integer({ min: 2, max: 85 }),
  })
  .map(({ scene, ...angles }) =>
    layOutTags(createCamera(scene, { ...angles, zoom: 1 }, TEST_VIEWPORT), scene, [128, 116, 84], {
      minY: 0,
      maxY: TEST_VIEWPORT.height,
    }),
  );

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
