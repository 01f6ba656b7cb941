import { getPose, type Scene } from '../model/scene';
import { composeGhostBats } from './bat';
import { composeBatter } from './batter';
import type { Camera } from './camera';
import { composeComparisonArc, composeComparisonBat } from './comparison';
import {
  composeEdgeFades,
  composePitchPatch,
  composeStadium,
  composeStumps,
  getPatchEllipse,
} from './ground';
import type { Palette } from './palette';
import { composeGlow, composeMarkers, composeRibbon } from './ribbon';
import { composeShadows } from './shadows';
import { createFadingEllipse, sortByDepth, type Fill, type Shape } from './shapes';

const GHOST_BAT_OPACITY = 0.4;
const SOLID_SHADOW_SHARE = 0.5;
const EDGE_WIDTH = { metres: 0.006, maxPoints: 1 };

/** Everything that a frame shows, apart from the camera and the time. */
export interface SceneContent {
  scene: Scene;
  palette: Palette;
  /** False draws only a patch of pitch, on a transparent background. */
  hasStadium: boolean;
  comparison?: Scene;
}

/** Returns wider strokes of the silhouette shapes, to be painted under them. */
function composeEdge(camera: Camera, shapes: Shape[], color: string): Shape[] {
  'worklet';
  const edgeWidth = Math.min(EDGE_WIDTH.maxPoints, EDGE_WIDTH.metres * camera.scale);
  return shapes.flatMap((shape) =>
    shape.kind !== 'mesh' && shape.isSilhouette
      ? [{ ...shape, fill: color, strokeWidth: (shape.strokeWidth ?? 0) + 2 * edgeWidth }]
      : [],
  );
}

/** Fades with the patch of pitch, so that the edge of the canvas never cuts a shadow. */
function createPatchShadowFill(camera: Camera, scene: Scene, palette: Palette): Fill {
  'worklet';
  const { center, radii } = getPatchEllipse(camera, scene);
  return createFadingEllipse(center, radii, palette.shadow, SOLID_SHADOW_SHARE);
}

/** The shapes that do not change while the camera is still. */
export function composeBackground(
  { scene, palette, hasStadium, comparison }: SceneContent,
  camera: Camera,
): Shape[] {
  'worklet';
  const glow = composeGlow(camera, scene.ribbon, palette);
  if (!hasStadium) return composePitchPatch(camera, scene, palette).concat(glow);
  const [topBat, , finishBat] = scene.markedBats;
  const overlay = comparison
    ? composeComparisonArc(camera, scene, comparison, palette.comparison)
    : composeGhostBats(camera, [topBat, finishBat], palette.ghostBat, GHOST_BAT_OPACITY);
  return composeStadium(camera, scene, palette).concat(glow, overlay);
}

/** The shapes at `timeMs` from impact, from the farthest to the nearest. */
export function composeForeground(
  { scene, palette, hasStadium, comparison }: SceneContent,
  camera: Camera,
  timeMs: number,
): Shape[] {
  'worklet';
  const pose = getPose(scene, timeMs);
  const parts = sortByDepth([
    ...composeBatter(camera, scene, pose, timeMs),
    ...composeRibbon(camera, scene.ribbon, palette),
    ...composeMarkers(camera, scene, palette),
    ...(hasStadium ? [composeStumps(camera, scene)] : []),
  ]);
  const shadowFill = hasStadium ? palette.shadow : createPatchShadowFill(camera, scene, palette);
  return composeShadows(camera, pose, palette, shadowFill).concat(
    parts.flatMap(({ shapes, hasEdge }) =>
      hasEdge && palette.edge ? composeEdge(camera, shapes, palette.edge).concat(shapes) : shapes,
    ),
    comparison ? composeComparisonBat(camera, scene, comparison, palette.comparison, timeMs) : [],
    hasStadium ? composeEdgeFades(camera, palette) : [],
  );
}
