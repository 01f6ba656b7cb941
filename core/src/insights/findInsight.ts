import { binomial, mean } from 'jstat';
import type { Shot } from '../contracts/shot';
import { compareParameter, matchStrokes, MIN_CLAIMED_CHANGE } from './compareShots';
import { getRegionTotals, type RegionStatistics } from './regionTotals';
import { measureSessionForms } from './sessionForm';
import { estimateMean, estimateSlope, isSignificant } from './significance';
import { getSectorIndex, isBlock } from './strokeType';

export const MIN_INSIGHT_SHOT_COUNT = 12;
export const RECENT_SESSION_COUNT = 10;
const MIN_RECENT_SESSION_COUNT = 3;
/** The share of its top speed that a well-timed bat may have lost at impact. */
const TOLERATED_SPEED_LOSS = 0.08;
/** A side is neglected below this share of the shots that were not straight. */
const MIN_SIDE_SHARE = 0.2;
/** A session in fewer sectors is a drill of one stroke, which is one-sided on purpose. */
const VARIED_PLAY = { sectorCount: 3, minSectorShare: 0.15 };

export type Insight =
  | { kind: 'tiring' | 'slowStart' | 'earlyPeak' | 'gain'; differenceKmh: number }
  | { kind: 'neglectedSide'; side: 'off' | 'leg'; sideShotCount: number; shotCount: number }
  | { kind: 'tooFewShots' | 'nothingToClaim' };

interface InsightInput {
  /** In the order played. */
  shots: Pick<Shot, 'params' | 'hasContact'>[];
  regions: RegionStatistics;
  /** One entry for each of the player's sessions just before this one. */
  recentRegions: RegionStatistics[];
}

/** In order of priority. */
const CLAIM_FINDERS = [findSpeedChange, findGain, findEarlyPeak, findNeglectedSide];
const CLAIM_COUNT: number = CLAIM_FINDERS.length;

export function findInsight(input: InsightInput): Insight {
  if (input.shots.length < MIN_INSIGHT_SHOT_COUNT) return { kind: 'tooFewShots' };
  for (const findClaim of CLAIM_FINDERS) {
    const insight = findClaim(input);
    if (insight) return insight;
  }
  return { kind: 'nothingToClaim' };
}

function findSpeedChange({ shots }: InsightInput): Insight | null {
  const swings = shots.map(({ params }) => params);
  const middleIndex = Math.floor(swings.length / 2);
  const matches = matchStrokes({
    before: swings.slice(0, middleIndex),
    after: swings.slice(middleIndex),
  });
  if (!matches) return null;
  const { averageBefore, averageAfter, isReal } = compareParameter(
    matches,
    'maxBatSpeed',
    CLAIM_COUNT,
  );
  if (!isReal) return null;
  return {
    kind: averageAfter < averageBefore ? 'tiring' : 'slowStart',
    differenceKmh: Math.abs(averageAfter - averageBefore),
  };
}

function findGain({ regions, recentRegions }: InsightInput): Insight | null {
  const [form, ...recentForms] = measureSessionForms(
    [regions, ...recentRegions].map((session) => getRegionTotals(session, 'maxBatSpeed')),
  );
  const recentPoints = recentForms.filter((y) => y !== null).map((y) => ({ x: 0, y }));
  if (form === null || recentPoints.length < MIN_RECENT_SESSION_COUNT) return null;
  const { value, pValue } = estimateSlope([[...recentPoints, { x: 1, y: form }]]);
  const isReal = form >= MIN_CLAIMED_CHANGE && value > 0 && isSignificant(pValue, CLAIM_COUNT);
  return isReal ? { kind: 'gain', differenceKmh: form } : null;
}

function findEarlyPeak({ shots }: InsightInput): Insight | null {
  const hits = shots
    .filter(({ hasContact, params }) => hasContact && !isBlock(params))
    .map(({ params }) => params);
  if (hits.length < MIN_INSIGHT_SHOT_COUNT) return null;
  const { value: excessLoss, pValue } = estimateMean(
    hits.map((hit) => 1 - hit.impactBatSpeed / hit.maxBatSpeed - TOLERATED_SPEED_LOSS),
  );
  if (excessLoss <= 0 || !isSignificant(pValue, CLAIM_COUNT)) return null;
  return {
    kind: 'earlyPeak',
    differenceKmh: mean(hits.map((hit) => hit.maxBatSpeed - hit.impactBatSpeed)),
  };
}

function isVariedPlay(sectorIndexes: number[]): boolean {
  const minShotCount = VARIED_PLAY.minSectorShare * sectorIndexes.length;
  const frequentSectors = [...new Set(sectorIndexes)].filter(
    (sectorIndex) => sectorIndexes.filter((index) => index === sectorIndex).length >= minShotCount,
  );
  return frequentSectors.length >= VARIED_PLAY.sectorCount;
}

function findNeglectedSide({ shots }: InsightInput): Insight | null {
  const sectorIndexes = shots
    .filter(({ params }) => !isBlock(params))
    .map(({ params }) => getSectorIndex(params));
  if (!isVariedPlay(sectorIndexes)) return null;
  const offCount = sectorIndexes.filter((index) => index > 0).length;
  const legCount = sectorIndexes.filter((index) => index < 0).length;
  const sideShotCount = Math.min(offCount, legCount);
  const pValue = binomial.cdf(sideShotCount, offCount + legCount, MIN_SIDE_SHARE);
  if (!isSignificant(pValue, CLAIM_COUNT)) return null;
  const side = offCount < legCount ? 'off' : 'leg';
  return { kind: 'neglectedSide', side, sideShotCount, shotCount: sectorIndexes.length };
}
