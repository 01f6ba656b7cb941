import type { Shot } from '../src/contracts/shot';
import type { Random } from './random';
import { simulateSession } from './simulateSession';
import { STROKE_NAMES, type StrokeName } from './simulator/strokes';

const POOL_SIZE = 100;
const DRIVE_SPEED = { meanKmh: 90, relativeDeviation: 0.07 };

const poolsByStroke: Partial<Record<StrokeName, Shot[]>> = {};

function getPool(stroke: StrokeName): Shot[] {
  poolsByStroke[stroke] ??= simulateSession({
    seed: STROKE_NAMES.indexOf(stroke) + 1,
    playerId: 'player',
    startedAt: 0,
    swings: Array.from({ length: POOL_SIZE }, () => ({ stroke })),
  }).shots.map(({ shot }) => shot);
  return poolsByStroke[stroke];
}

/** Draws from cached simulated shots, so that thousands of sessions are cheap. Repeat a stroke to weight it. */
export function sampleShots(random: Random, shotCount: number, strokes: StrokeName[]): Shot[] {
  return Array.from({ length: shotCount }, () =>
    random.pickItem(getPool(random.pickItem(strokes))),
  );
}

export function scaleSpeed(shot: Shot, factor: number): Shot {
  const { params } = shot;
  return {
    ...shot,
    params: {
      ...params,
      maxBatSpeed: factor * params.maxBatSpeed,
      impactBatSpeed: factor * params.impactBatSpeed,
    },
  };
}

/** Draws cover, straight and on drives whose speeds have a standard deviation of 7%. */
export function sampleDrives(random: Random, shotCount: number, speedFactor = 1): Shot[] {
  return sampleShots(random, shotCount, ['coverDrive', 'straightDrive', 'onDrive']).map((shot) => {
    const speedKmh =
      speedFactor * DRIVE_SPEED.meanKmh * random.getNormal(1, DRIVE_SPEED.relativeDeviation);
    return scaleSpeed(shot, speedKmh / shot.params.maxBatSpeed);
  });
}
