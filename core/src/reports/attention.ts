import type { SquadQuery, SquadRow } from '../contracts/report';
import type { ParameterName } from '../swing/parameters';

/** A player who trains once a week is not absent. */
const MAX_DAYS_BETWEEN_SESSIONS = 7;

export const ATTENTION_QUERY: SquadQuery = {
  parameter: 'maxBatSpeed',
  interval: 'week',
  region: 'all',
};

export type AttentionReason =
  | { kind: 'absent'; dayCount: number | null }
  | { kind: 'speedFalling' }
  | { kind: 'goalStalled'; parameter: ParameterName };

/** Returns the most urgent reason, or null for a player who is on track. `row` must answer `ATTENTION_QUERY`. */
export function findAttentionReason(row: SquadRow): AttentionReason | null {
  const { daysSinceLastSession: dayCount, trend, stalledParameter } = row;
  if (dayCount === null || dayCount > MAX_DAYS_BETWEEN_SESSIONS)
    return { kind: 'absent', dayCount };
  if (trend === 'falling') return { kind: 'speedFalling' };
  return stalledParameter && { kind: 'goalStalled', parameter: stalledParameter };
}
