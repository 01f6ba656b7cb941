import { clamp, interpolateNumber } from '@cricket/core/math/scalar';
import { projectPoint, type Camera } from './drawing/camera';
import type { Point } from './drawing/shapes';
import { getToe } from './model/batTrack';
import { smoothStep } from './model/geometry';
import type { Scene } from './model/scene';

export const TAG_HEIGHT = 26;
const IMPACT_INDEX = 1;
const SCREEN_MARGIN = 10;
const TAG_GAP = 4;
/** From a marker to the centre of its tag. */
const MARKER_DISTANCE = 28;
/** In metres from the pelvis. */
const BATTER_BOUNDS = { halfWidth: 0.36, top: 0.86 };

/** `x` and `y` are the centre of the tag. */
export interface TagLayout extends Point {
  width: number;
  marker: Point;
  isVisible: boolean;
}

/** `side` runs from -1, with the tag left of its marker, to 1, with the tag right of it. */
function getTagX(camera: Camera, marker: Point, width: number, side: number): number {
  'worklet';
  const minX = SCREEN_MARGIN + width / 2;
  return clamp(marker.x + side * (width / 2 - SCREEN_MARGIN), minX, camera.width - minX);
}

/** Puts the impact tag under its marker and the others above, each clear of the batter. */
function getPreferredCenter(
  camera: Camera,
  { center }: Scene,
  marker: Point,
  width: number,
  isBelow: boolean,
): Point {
  'worklet';
  const batterEnd = projectPoint(camera, {
    ...center,
    z: isBelow ? 0 : center.z + BATTER_BOUNDS.top,
  });
  const halfBatterWidth = BATTER_BOUNDS.halfWidth * camera.scale;
  const x = getTagX(
    camera,
    marker,
    width,
    clamp((marker.x - batterEnd.x) / halfBatterWidth, -1, 1),
  );
  const overlap = halfBatterWidth + width / 2 - Math.abs(x - batterEnd.x);
  const clearY = isBelow ? Math.max(marker.y, batterEnd.y) : Math.min(marker.y, batterEnd.y);
  const y = interpolateNumber(marker.y, clearY, smoothStep(0, MARKER_DISTANCE, overlap));
  return { x, y: y + (isBelow ? MARKER_DISTANCE : -MARKER_DISTANCE) };
}

function isOverlapping(a: TagLayout, b: TagLayout): boolean {
  'worklet';
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + TAG_GAP &&
    Math.abs(a.y - b.y) < TAG_HEIGHT + TAG_GAP / 2
  );
}

function isCovering(tag: TagLayout, { x, y }: Point): boolean {
  'worklet';
  return (
    Math.abs(tag.x - x) < tag.width / 2 + TAG_GAP && Math.abs(tag.y - y) < TAG_HEIGHT / 2 + TAG_GAP
  );
}

/** Lays out one tag of each of `widths`, in the order of `scene.markedBats`, from `minY` to `maxY`. */
export function layOutTags(
  camera: Camera,
  scene: Scene,
  widths: number[],
  { minY, maxY }: { minY: number; maxY: number },
): TagLayout[] {
  'worklet';
  const markers = scene.markedBats.map((bat) => projectPoint(camera, getToe(bat)));
  const tags: TagLayout[] = [];
  widths.forEach((width, index) => {
    const marker = markers[index];
    const preferred = getPreferredCenter(camera, scene, marker, width, index === IMPACT_INDEX);
    const isVisible = marker.x > 0 && marker.x < camera.width && marker.y > minY && marker.y < maxY;
    const stackedYs = tags.flatMap(({ y }) => [y - TAG_HEIGHT - TAG_GAP, y + TAG_HEIGHT + TAG_GAP]);
    const ys = [preferred.y, marker.y - MARKER_DISTANCE, marker.y + MARKER_DISTANCE, ...stackedYs]
      .sort((a, b) => Math.abs(a - preferred.y) - Math.abs(b - preferred.y))
      .map((y) => clamp(y, minY + TAG_HEIGHT / 2, maxY - TAG_HEIGHT / 2));
    const xs = [preferred.x, ...[-1, 1].map((side) => getTagX(camera, marker, width, side))];
    const candidates = ys.flatMap((y) => xs.map((x) => ({ x, y, width, marker, isVisible })));
    const freeCandidates = candidates.filter(
      (candidate) => !tags.some((tag) => isOverlapping(candidate, tag)),
    );
    const clearCandidate = freeCandidates.find(
      (candidate) => !markers.some((point) => isCovering(candidate, point)),
    );
    tags.push(clearCandidate ?? freeCandidates[0] ?? candidates[0]);
  });
  return tags;
}
