import type { Chase } from '../contracts/session';
import type { Shot } from '../contracts/shot';

export const BALLS_PER_OVER = 6;

interface ChaseState {
  outcome: 'inProgress' | 'won' | 'tied' | 'lost';
  runs: number;
  outs: number;
  ballCount: number;
  runsNeeded: number;
  ballsLeft: number;
  wicketsLeft: number;
}

function getOutcome(runsNeeded: number, isInningsOver: boolean): ChaseState['outcome'] {
  if (runsNeeded === 0) return 'won';
  if (!isInningsOver) return 'inProgress';
  // A target is one more than the opposition's score.
  return runsNeeded === 1 ? 'tied' : 'lost';
}

function createState(chase: Chase, runs: number, outs: number, ballCount: number): ChaseState {
  const runsNeeded = Math.max(0, chase.targetRuns - runs);
  const ballsLeft = chase.overs * BALLS_PER_OVER - ballCount;
  const wicketsLeft = chase.wickets - outs;
  const outcome = getOutcome(runsNeeded, ballsLeft === 0 || wicketsLeft === 0);
  return { outcome, runs, outs, ballCount, runsNeeded, ballsLeft, wicketsLeft };
}

/** Each shot is one ball. `shots` must be in the order played; those after the deciding one are ignored. */
export function getChaseState(chase: Chase, shots: Pick<Shot, 'runs' | 'isOut'>[]): ChaseState {
  let state = createState(chase, 0, 0, 0);
  for (const { runs, isOut } of shots) {
    if (state.outcome !== 'inProgress') break;
    state = createState(chase, state.runs + runs, state.outs + Number(isOut), state.ballCount + 1);
  }
  return state;
}

/** "18 needed from 9", "Won by 2 wickets", "Lost by 1 run" or "Match tied". */
export function describeChase({ outcome, runsNeeded, ballsLeft, wicketsLeft }: ChaseState): string {
  const losingMargin = runsNeeded - 1;
  switch (outcome) {
    case 'inProgress':
      return `${runsNeeded} needed from ${ballsLeft}`;
    case 'won':
      return `Won by ${wicketsLeft} ${wicketsLeft === 1 ? 'wicket' : 'wickets'}`;
    case 'lost':
      return `Lost by ${losingMargin} ${losingMargin === 1 ? 'run' : 'runs'}`;
    case 'tied':
      return 'Match tied';
  }
}
