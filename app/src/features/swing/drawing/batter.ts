import { getToe } from '../model/batTrack';
import { getAxisPoint } from '../model/geometry';
import type { Scene } from '../model/scene';
import type { Pose } from '../model/skeleton';
import { composeArm, composeGlove } from './arms';
import { composeBall } from './ball';
import { composeBat } from './bat';
import { getDepth, getFacing, type Camera } from './camera';
import { composeHead } from './head';
import { composeLeg } from './legs';
import { sortByDepth, type Part } from './shapes';
import { composeTorso } from './torso';

/** The points by which parts are sorted, as distances along the spine and the bat. */
const SORT_POINTS = { chest: 0.42, handle: -0.15 };
const DEPTH_BIAS = { bat: -0.1, head: 0.08, tieBreak: 0.001 };
/** Above this facing, the blade points at the camera and covers the gloves. */
const NEAR_TOE_FACING = 0.8;

function composeBatAndGloves(camera: Camera, { bat, arms }: Pose): Part {
  'worklet';
  const blade = composeBat(camera, bat);
  const gloves = arms.flatMap((arm, index) => composeGlove(camera, bat, arm, index === 1));
  const isToeNear = getFacing(camera, bat.origin, getToe(bat)) > NEAR_TOE_FACING;
  return {
    depth: getDepth(camera, getAxisPoint(bat, SORT_POINTS.handle)) + DEPTH_BIAS.bat,
    shapes: isToeNear ? gloves.concat(blade) : blade.concat(gloves),
    hasEdge: true,
  };
}

/** The camera is never below the waist, so the legs are always under the torso, and the head over it. */
function composeBody(camera: Camera, pose: Pose): Part[] {
  'worklet';
  const torsoDepth = getDepth(camera, getAxisPoint(pose.chest, SORT_POINTS.chest));
  const headDepth = getDepth(camera, pose.head.origin) + DEPTH_BIAS.head;
  const legs = sortByDepth(
    pose.legs.map((leg) => ({
      depth: getDepth(camera, leg.hip) + getDepth(camera, leg.knee),
      shapes: composeLeg(camera, leg),
    })),
  ).flatMap(({ shapes }) => shapes);
  return [
    { depth: torsoDepth, shapes: legs.concat(composeTorso(camera, pose)), hasEdge: true },
    {
      depth: Math.min(torsoDepth - DEPTH_BIAS.tieBreak, headDepth),
      shapes: composeHead(camera, pose),
    },
    ...pose.arms.flatMap((arm) => composeArm(camera, arm)),
  ];
}

/** The body, the bat and the ball. `pose` is the scene's pose at `timeMs`. */
export function composeBatter(camera: Camera, scene: Scene, pose: Pose, timeMs: number): Part[] {
  'worklet';
  const bat = composeBatAndGloves(camera, pose);
  return [bat, ...composeBody(camera, pose), ...composeBall(camera, scene, timeMs, bat.depth)];
}
