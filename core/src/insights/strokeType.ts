import type { ShotParameters } from '../swing/parameters';

const MAX_BLOCK_FOLLOW_THROUGH_DEG = 60;
const MIN_LOFTED_LIFT_DEG = 10;
const MIN_CROSS_BAT_DOWNSWING_DEG = 40;
const SECTOR_WIDTH_DEG = 30;

type StrokeAngles = Pick<
  ShotParameters,
  'downswingAngle' | 'impactFaceAngle' | 'impactLiftAngle' | 'followThroughAngle'
>;

export function isBlock({ followThroughAngle }: StrokeAngles): boolean {
  return followThroughAngle < MAX_BLOCK_FOLLOW_THROUGH_DEG;
}

/** Returns 0 for a straight shot, a positive index on the off side and a negative one on the leg side. */
export function getSectorIndex({ impactFaceAngle }: StrokeAngles): number {
  return Math.round(impactFaceAngle / SECTOR_WIDTH_DEG);
}

/** Returns a key that is equal for comparable shots. It does not depend on bat speed. */
export function getStrokeType(params: StrokeAngles): string {
  if (isBlock(params)) return 'block';
  const isCrossBat = params.downswingAngle > MIN_CROSS_BAT_DOWNSWING_DEG;
  const isLofted = params.impactLiftAngle > MIN_LOFTED_LIFT_DEG;
  // Short, because the server stores and reads three keys for each region of each session.
  return `${Number(isCrossBat)}/${Number(isLofted)}/${getSectorIndex(params)}`;
}
