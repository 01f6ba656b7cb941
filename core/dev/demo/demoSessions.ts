import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { ShotWithMotion } from '../../src/contracts/shot';
import type { User } from '../../src/contracts/user';
import { interpolateNumber } from '../../src/math/scalar';
import { getFieldSetup } from '../../src/scoring/fieldSetups';
import { scoreShot } from '../../src/scoring/scoreShot';
import { summarizeSession } from '../../src/sessions/summarizeSession';
import { createRandom, type Random } from '../random';
import { simulateSession, type SimulatedSession } from '../simulateSession';
import { DRILLS, getShotPlan, type Drill } from './demoDrills';
import { DEMO_PLAYERS } from './demoUsers';
import { SwingPool } from './SwingPool';

const SHOT_INTERVAL_MS = 40_000;
const HISTORY_DAY_COUNT = 91;
const SHOT_COUNTS = [24, 18, 12, 18, 12, 12, 18];
const MIN_SPEED_KMH = 23;
const SPEED_FACTOR_DEVIATION = 0.008;
const SHOT_SPEED_DEVIATION_KMH = 3.5;

interface TrainingHistory {
  player: User;
  /** Multiplies each stroke's typical speed. Evenly spaced from the start of the history to today. */
  speedFactors: number[];
  daysSinceLastSession: number;
  /** The days between sessions, repeated backwards from the last session. */
  dayIntervals: number[];
}

const [arjun, tom, zara, priya, kagiso, ellie] = DEMO_PLAYERS;

const HISTORIES: TrainingHistory[] = [
  {
    player: arjun,
    speedFactors: [0.99, 1.02, 1.13],
    daysSinceLastSession: 0,
    dayIntervals: [1, 2, 4, 3, 4],
  },
  { player: tom, speedFactors: [1.12, 1.15, 0.97], daysSinceLastSession: 1, dayIntervals: [3, 4] },
  {
    player: zara,
    speedFactors: [0.97, 0.99, 0.98],
    daysSinceLastSession: 9,
    dayIntervals: [5, 4, 5, 14],
  },
  {
    player: priya,
    speedFactors: [1.03, 1.05, 1.15],
    daysSinceLastSession: 1,
    dayIntervals: [3, 4],
  },
  {
    player: kagiso,
    speedFactors: [1.2, 1.21, 1.24],
    daysSinceLastSession: 2,
    dayIntervals: [5, 4, 5],
  },
  {
    player: ellie,
    speedFactors: [0.9, 0.92, 0.96],
    daysSinceLastSession: 3,
    dayIntervals: [4, 5, 5],
  },
];

/** Returns how many days ago each session was played, newest first. */
function getSessionAges({ daysSinceLastSession, dayIntervals }: TrainingHistory): number[] {
  const ages: number[] = [];
  for (let age = daysSinceLastSession; age < HISTORY_DAY_COUNT;) {
    const dayInterval = dayIntervals[ages.length % dayIntervals.length];
    ages.push(age);
    age += dayInterval;
  }
  return ages;
}

function getSpeedFactor({ speedFactors }: TrainingHistory, daysAgo: number): number {
  const position = (1 - daysAgo / HISTORY_DAY_COUNT) * (speedFactors.length - 1);
  return interpolateNumber(
    speedFactors[Math.floor(position)],
    speedFactors[Math.ceil(position)],
    position % 1,
  );
}

interface DrillPlan {
  player: User;
  drill: Drill;
  shotCount: number;
  speedFactor: number;
  startedAt: number;
}

/** Draws again when a swing repeats, so that no two shots of a session are identical. */
function drawSwings(plan: DrillPlan, pool: SwingPool, random: Random): ShotWithMotion[] {
  const { player, drill, shotCount, speedFactor } = plan;
  const swings = new Set<ShotWithMotion>();
  while (swings.size < shotCount) {
    const shotPlan = getShotPlan(drill, swings.size);
    const drawnKmh = random.getNormal(speedFactor * shotPlan.speedKmh, SHOT_SPEED_DEVIATION_KMH);
    const speedKmh = Math.max(MIN_SPEED_KMH, Math.round(drawnKmh));
    swings.add(pool.getSwing(player.battingHand, { ...shotPlan, speedKmh }));
  }
  return [...swings];
}

function playDrill(plan: DrillPlan, pool: SwingPool, random: Random): SimulatedSession {
  const { player, drill, shotCount, startedAt } = plan;
  const { session } = simulateSession({
    seed: 0,
    id: random.createUuid(),
    name: drill.name,
    fieldSetupId: drill.fieldSetupId,
    playerId: player.id,
    battingHand: player.battingHand,
    startedAt,
    endedAt: startedAt + (shotCount + 1) * SHOT_INTERVAL_MS,
    swings: [],
  });
  const shots = drawSwings(plan, pool, random).map(({ shot, motion }, seq) => {
    const timestamp = startedAt + (seq + 1) * SHOT_INTERVAL_MS;
    const score = scoreShot(shot.params, getFieldSetup(drill.fieldSetupId));
    return {
      shot: { ...shot, ...score, id: random.createUuid(), sessionId: session.id, seq, timestamp },
      motion,
    };
  });
  return {
    session: { ...session, summary: summarizeSession(shots.map(({ shot }) => shot)) },
    shots,
  };
}

/** Returns three months of sessions for each demo player, ending an hour before `now`. */
export function createDemoSessions(now: number): SimulatedSession[] {
  const pool = new SwingPool();
  const random = createRandom(6);
  return HISTORIES.flatMap((history) =>
    getSessionAges(history).map((daysAgo, index) => {
      const plan = {
        player: history.player,
        drill: DRILLS[index % DRILLS.length],
        shotCount: SHOT_COUNTS[index % SHOT_COUNTS.length],
        speedFactor: getSpeedFactor(history, daysAgo) * random.getNormal(1, SPEED_FACTOR_DEVIATION),
        startedAt: now - millisecondsInHour - daysAgo * millisecondsInDay,
      };
      return playDrill(plan, pool, random);
    }),
  );
}
