import type { StrokeName } from '../simulator/strokes';

export interface ShotPlan {
  stroke: StrokeName;
  /** At a speed factor of 1. */
  speedKmh: number;
  faceAngleRangeDeg: [minimum: number, maximum: number];
  /** Defaults to the stroke's own. */
  impactArcDeg?: number;
}

export interface Drill {
  name: string;
  fieldSetupId: number;
  /** Every over repeats these, so that a session's averages do not depend on its length. */
  overShots: ShotPlan[];
}

// Each range lies within one scoring region, because a trend compares a region's averages over time.
const BLOCK: ShotPlan = { stroke: 'defence', speedKmh: 22, faceAngleRangeDeg: [-40, -6] };
const ON_DRIVE: ShotPlan = { stroke: 'onDrive', speedKmh: 67, faceAngleRangeDeg: [-40, -6] };
const OFF_DRIVE: ShotPlan = { stroke: 'straightDrive', speedKmh: 82, faceAngleRangeDeg: [5, 30] };
const LOFT: ShotPlan = {
  stroke: 'loftedDrive',
  speedKmh: 92,
  faceAngleRangeDeg: [9, 41],
  impactArcDeg: 33,
};
const COVER_DRIVE: ShotPlan = { stroke: 'coverDrive', speedKmh: 90, faceAngleRangeDeg: [49, 78] };
const CUT: ShotPlan = { stroke: 'cut', speedKmh: 68, faceAngleRangeDeg: [94, 122] };
const LATE_CUT: ShotPlan = { stroke: 'cut', speedKmh: 42, faceAngleRangeDeg: [139, 152] };
const PADDLE: ShotPlan = { stroke: 'sweep', speedKmh: 42, faceAngleRangeDeg: [-152, -139] };
const SWEEP: ShotPlan = { stroke: 'sweep', speedKmh: 70, faceAngleRangeDeg: [-125, -94] };
const PULL: ShotPlan = { stroke: 'pull', speedKmh: 91, faceAngleRangeDeg: [-85, -49] };

/** Each drill averages about 65 km/h at a speed factor of 1. */
export const DRILLS: Drill[] = [
  {
    name: 'Cover drive nets',
    fieldSetupId: 1,
    overShots: [COVER_DRIVE, BLOCK, ON_DRIVE, PADDLE, LOFT, CUT],
  },
  { name: 'Pull and cut', fieldSetupId: 5, overShots: [PULL, CUT, BLOCK, LATE_CUT, PULL, SWEEP] },
  { name: 'Death overs', fieldSetupId: 6, overShots: [LOFT, SWEEP, BLOCK, PULL, PADDLE, SWEEP] },
  {
    name: 'Straight bat',
    fieldSetupId: 3,
    overShots: [OFF_DRIVE, BLOCK, ON_DRIVE, OFF_DRIVE, LATE_CUT, COVER_DRIVE],
  },
  {
    name: 'Match practice',
    fieldSetupId: 1,
    overShots: [BLOCK, LATE_CUT, PULL, ON_DRIVE, COVER_DRIVE, SWEEP],
  },
];

/** Each over starts one shot later in `overShots`, so that the order varies. */
export function getShotPlan({ overShots }: Drill, shotIndex: number): ShotPlan {
  const overIndex = Math.floor(shotIndex / overShots.length);
  return overShots[(shotIndex + overIndex) % overShots.length];
}
