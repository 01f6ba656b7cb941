import { addVectors, subtractVectors, type Vector } from '@cricket/core/math/vector';
import { translateFrame } from '../model/geometry';
import { getPose, type Scene } from '../model/scene';
import { composeGhostBats } from './bat';
import type { Camera } from './camera';
import { projectRibbonRow } from './ribbon';
import { strokeContours, type Shape } from './shapes';

const PROFILE = [
  { inset: 0, opacity: 0.42 },
  { inset: 0.16, opacity: 0 },
];
const EDGE = { width: 1.5, dashIntervals: [5, 5] };
const BAT_OPACITY = { still: 0.4, moving: 1 };
/** One outlined bat stands at every multiple of this ribbon index. */
const BAT_SPACING = 12;

/** The horizontal translation that brings the two handles together at impact. */
function getAlignment(scene: Scene, comparison: Scene): Vector {
  'worklet';
  const { x, y } = subtractVectors(scene.impactBat.origin, comparison.impactBat.origin);
  return { x, y, z: 0 };
}

/** Returns `scene` with the arc of `comparison` among the points that the camera keeps in view. */
export function includeComparisonBounds(scene: Scene, comparison: Scene): Scene {
  const alignment = getAlignment(scene, comparison);
  const toes = comparison.ribbon.map(({ toe }) => addVectors(toe, alignment));
  return { ...scene, boundingPoints: [...scene.boundingPoints, ...toes] };
}

export function composeComparisonArc(
  camera: Camera,
  scene: Scene,
  comparison: Scene,
  color: string,
): Shape[] {
  'worklet';
  const alignment = getAlignment(scene, comparison);
  const rows = comparison.ribbon.map((sample) =>
    projectRibbonRow(camera, { ...sample, toe: addVectors(sample.toe, alignment) }, PROFILE, color),
  );
  const bats = comparison.ribbon
    .filter((_, index) => index % BAT_SPACING === 0)
    .map(({ timeMs }) => translateFrame(getPose(comparison, timeMs).bat, alignment));
  return [
    { kind: 'mesh', rows },
    {
      ...strokeContours([rows.map((row) => row[0])], color, EDGE.width),
      dashIntervals: EDGE.dashIntervals,
    },
    ...composeGhostBats(camera, bats, color, BAT_OPACITY.still),
  ];
}

/** The other shot's bat at the same time from impact. */
export function composeComparisonBat(
  camera: Camera,
  scene: Scene,
  comparison: Scene,
  color: string,
  timeMs: number,
): Shape[] {
  'worklet';
  const bat = translateFrame(getPose(comparison, timeMs).bat, getAlignment(scene, comparison));
  return composeGhostBats(camera, [bat], color, BAT_OPACITY.moving);
}
