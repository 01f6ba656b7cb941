import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { getMonthStart, toLocalDate, type LocalDate } from '../calendar/localDate';
import type { Goal, GoalState, JudgedGoal, PeriodResult } from '../contracts/goal';
import { groupItems } from '../groupItems';
import { sumBy } from '../math/sumBy';
import type { SessionSum } from './sessionSum';

/** Absorbs floating-point error, so that an average exactly on target meets it. */
const TARGET_TOLERANCE = 1e-9;

type Target = Pick<Goal, 'comparison' | 'target'>;

/** Returns the amount by which `value` beats the target. Negative for a miss. */
export function getTargetMargin({ comparison, target }: Target, value: number): number {
  return comparison === 'atLeast' ? value - target : target - value;
}

export function meetsTarget(goal: Target, value: number): boolean {
  return getTargetMargin(goal, value) >= -TARGET_TOLERANCE;
}

function getPeriodKey({ period }: Goal, { sessionId, localDate }: SessionSum): string {
  if (period === 'session') return sessionId;
  return period === 'day' ? localDate : getMonthStart(localDate);
}

/** Weighs every shot equally. `sessions` must not be empty. */
export function averageSessions(sessions: SessionSum[]): { shotCount: number; average: number } {
  const shotCount = sumBy(sessions, (session) => session.shotCount);
  return { shotCount, average: sumBy(sessions, ({ sum }) => sum) / shotCount };
}

/** A month is cut to the goal's dates. */
function getPeriodDates(goal: Goal, date: LocalDate): Pick<PeriodResult, 'firstDate' | 'lastDate'> {
  if (goal.period !== 'month') return { firstDate: date, lastDate: date };
  const monthStart = getMonthStart(date);
  const monthEnd = toLocalDate(endOfMonth(parseISO(date)));
  return {
    firstDate: monthStart > goal.startDate ? monthStart : goal.startDate,
    lastDate: monthEnd < goal.endDate ? monthEnd : goal.endDate,
  };
}

/**
 * A verdict counts only ended sessions, because the coach may not see a live one. A session that
 * runs past the end of its period corrects the verdict when it ends, as a late sync does.
 */
function judgePeriod(goal: Goal, sessions: SessionSum[], today: LocalDate): PeriodResult {
  const { firstDate, lastDate } = getPeriodDates(goal, sessions[0].localDate);
  const endedSessions = sessions.filter(({ isLive }) => !isLive);
  const hasEnded = endedSessions.length > 0 && (goal.period === 'session' || lastDate < today);
  const { shotCount, average } = averageSessions(hasEnded ? endedSessions : sessions);
  const verdict = meetsTarget(goal, average) ? 'met' : 'missed';
  return {
    firstDate,
    lastDate,
    sessionId: goal.period === 'session' ? sessions[0].sessionId : null,
    shotCount,
    average,
    verdict: hasEnded ? verdict : null,
  };
}

function getGoalState(goal: Goal, periods: PeriodResult[], today: LocalDate): GoalState {
  if (goal.archivedDate !== null) return 'archived';
  const latestVerdict = periods.filter(({ verdict }) => verdict !== null).at(-1)?.verdict;
  return latestVerdict ?? (goal.endDate < today ? 'missed' : 'active');
}

/** True when shots played on `date` count towards `goal`. */
export function coversDate({ startDate, endDate, archivedDate }: Goal, date: LocalDate): boolean {
  return startDate <= date && date <= endDate && (archivedDate === null || date <= archivedDate);
}

function coversSession(goal: Goal, { localDate, startedAt }: SessionSum): boolean {
  return coversDate(goal, localDate) && (goal.archivedAt === null || startedAt <= goal.archivedAt);
}

/**
 * `sessions` are the player's sums of `goal.parameter` in the order played, and `today` is the date
 * in the player's time zone. An archived goal keeps the periods that had ended by `archivedDate`.
 */
export function judgeGoal(goal: Goal, sessions: SessionSum[], today: LocalDate): JudgedGoal {
  const coveredSessions = sessions.filter((session) => coversSession(goal, session));
  const periods = groupItems(coveredSessions, (session) => getPeriodKey(goal, session))
    .map((group) => judgePeriod(goal, group, goal.archivedDate ?? today))
    .filter(({ verdict }) => verdict !== null || goal.archivedDate === null);
  return { goal, state: getGoalState(goal, periods, today), periods };
}

export function keepLatestPeriod(judgedGoal: JudgedGoal): JudgedGoal {
  return { ...judgedGoal, periods: judgedGoal.periods.slice(-1) };
}
