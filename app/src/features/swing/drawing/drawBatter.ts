import type { SkCanvas } from '@shopify/react-native-skia';
import { getPose, type Scene } from '../model/scene';
import { composeBatter } from './batter';
import type { Camera } from './camera';
import { paintShapes } from './paintShapes';
import { getPalette } from './palette';
import { composeShadows } from './shadows';
import { sortByDepth } from './shapes';

/** Draws only the batter, bat, ball and daylight shadows, at `timeMs` from impact. */
export function drawBatter(canvas: SkCanvas, scene: Scene, camera: Camera, timeMs: number): void {
  const pose = getPose(scene, timeMs);
  const shadows = composeShadows(camera, pose, getPalette({ isDark: false }));
  const parts = sortByDepth(composeBatter(camera, scene, pose, timeMs));
  paintShapes(canvas, [...shadows, ...parts.flatMap(({ shapes }) => shapes)]);
}
