import type { SkCanvas } from '@shopify/react-native-skia';
import { getPose, type Scene } from '../../../src/features/swing/model/scene';
import { composeBatter } from '../../../src/features/swing/drawing/batter';
import type { Camera } from '../../../src/features/swing/drawing/camera';
import { paintShapes } from '../../../src/features/swing/drawing/paintShapes';
import { getPalette } from '../../../src/features/swing/drawing/palette';
import { composeShadows } from '../../../src/features/swing/drawing/shadows';
import { sortByDepth } from '../../../src/features/swing/drawing/shapes';

/** Draws only the batter, bat, ball and daylight shadows, at `timeMs` from impact. */
export function drawBatter(canvas: SkCanvas, scene: Scene, camera: Camera, timeMs: number): void {
  const pose = getPose(scene, timeMs);
  const shadows = composeShadows(camera, pose, getPalette({ isDark: false }));
  const parts = sortByDepth(composeBatter(camera, scene, pose, timeMs));
  paintShapes(canvas, [...shadows, ...parts.flatMap(({ shapes }) => shapes)]);
}
