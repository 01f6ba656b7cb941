import type { LocalDate } from '../calendar/localDate';
import type { Session } from '../contracts/session';
import type { ParameterName } from '../swing/parameters';

/** The sum of one parameter over the shots of one session. */
export interface SessionSum {
  sessionId: string;
  startedAt: number;
  localDate: LocalDate;
  isLive: boolean;
  shotCount: number;
  sum: number;
}

/** Returns the sums of the sessions that have shots, in the order played. */
export function toSessionSums(sessions: Session[], parameter: ParameterName): SessionSum[] {
  return sessions
    .filter(({ summary }) => summary.shotCount > 0)
    .sort((a, b) => a.startedAt - b.startedAt)
    .map(({ id, startedAt, localDate, state, summary }) => ({
      sessionId: id,
      startedAt,
      localDate,
      isLive: state === 'live',
      shotCount: summary.shotCount,
      sum: summary.parameters[parameter].sum,
    }));
}
