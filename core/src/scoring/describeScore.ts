import { findZone, type FieldSetup } from './fieldSetups';
import type { Runs, ShotScore } from './scoreShot';

const RUN_LABELS: Record<Runs, string> = { 0: 'No run', 1: 'One', 2: 'Two', 4: 'Four', 6: 'Six' };
const RUN_PREPOSITIONS: Record<Runs, string> = { 0: 'to', 1: 'to', 2: 'to', 4: 'past', 6: 'over' };

export function getOutcomeLabel({ runs, isOut }: Pick<ShotScore, 'runs' | 'isOut'>): string {
  return isOut ? 'Out' : RUN_LABELS[runs];
}

/** For example "Four past mid-off". */
export function describeScore({ direction, runs, isOut }: ShotScore, setup: FieldSetup): string {
  const fielder = findZone(setup, direction)
    .fielderName.toLowerCase()
    .replace(/^(bowler|keeper)$/, 'the $1');
  return isOut
    ? `Caught by ${fielder}`
    : `${RUN_LABELS[runs]} ${RUN_PREPOSITIONS[runs]} ${fielder}`;
}
