import { toRadians, wrapDegrees } from '../math/angles';
import type { ShotParameters } from '../swing/parameters';
import { findZone, type FieldSetup, type Zone } from './fieldSetups';

const CARRY_METRES_PER_KMH = 0.9;
const CATCH = { minLiftDeg: 25, reachM: 5, minRisk: 0.5 };
const SIX = { minLiftDeg: 10, clearanceM: 15 };
const TWO_RUN_DISTANCE_SHARE = 0.6;
const ONE_RUN_DISTANCE_SHARE = 0.3;

export const RUN_VALUES = [0, 1, 2, 4, 6] as const;
export type Runs = (typeof RUN_VALUES)[number];

export interface ShotScore {
  /** Whole degrees from 0 to 359, batter-relative. */
  direction: number;
  runs: Runs;
  isOut: boolean;
}

type ImpactParameters = Pick<
  ShotParameters,
  'impactBatSpeed' | 'impactFaceAngle' | 'impactLiftAngle'
>;

export function scoreShot(params: ImpactParameters, setup: FieldSetup): ShotScore {
  const direction = wrapDegrees(Math.round(params.impactFaceAngle));
  const zone = findZone(setup, direction);
  const liftDeg = params.impactLiftAngle;
  const carryM = params.impactBatSpeed * CARRY_METRES_PER_KMH * Math.cos(toRadians(liftDeg));
  if (isCaught(carryM, liftDeg, zone)) return { direction, runs: 0, isOut: true };
  return { direction, runs: getRuns(carryM, liftDeg, zone), isOut: false };
}

function isCaught(carryM: number, liftDeg: number, { fielderDistanceM, catchRisk }: Zone): boolean {
  return (
    liftDeg > CATCH.minLiftDeg &&
    Math.abs(carryM - fielderDistanceM) <= CATCH.reachM &&
    catchRisk >= CATCH.minRisk
  );
}

function getRuns(carryM: number, liftDeg: number, { fielderDistanceM }: Zone): Runs {
  if (carryM > fielderDistanceM + SIX.clearanceM && liftDeg > SIX.minLiftDeg) return 6;
  if (carryM > fielderDistanceM) return 4;
  if (carryM > TWO_RUN_DISTANCE_SHARE * fielderDistanceM) return 2;
  if (carryM > ONE_RUN_DISTANCE_SHARE * fielderDistanceM) return 1;
  return 0;
}
