import { addLocalDays, toLocalDate } from '../../src/calendar/localDate';
import type { ScheduleFields, ScheduleItem } from '../../src/contracts/schedule';
import { applySeriesChange } from '../../src/schedule/applySeriesChange';
import { createRandom } from '../random';
import type { SimulatedSession } from '../simulateSession';
import { DEMO_COACH, DEMO_USERS } from './demoUsers';

const WEEK_COUNT = 6;

/** `dayOffset` is the first date of the series, in days from today. */
const SERIES: (Omit<ScheduleFields, 'date'> & { dayOffset: number })[] = [
  {
    drill: 'Cover drive nets',
    targetShots: 24,
    focusParameter: 'maxBatSpeed',
    notes: '',
    dayOffset: -14,
  },
  {
    drill: 'Pull and cut',
    targetShots: 18,
    focusParameter: 'impactLiftAngle',
    notes: 'Roll the wrists and keep it down.',
    dayOffset: -15,
  },
  {
    drill: 'Death overs',
    targetShots: 12,
    focusParameter: 'powerIndex',
    notes: '',
    dayOffset: -17,
  },
  {
    drill: 'High-finish drill',
    targetShots: 30,
    focusParameter: 'followThroughAngle',
    notes: 'Hold the finish for two seconds.',
    dayOffset: 0,
  },
  {
    drill: 'Straight bat',
    targetShots: 18,
    focusParameter: 'downswingAngle',
    notes: '',
    dayOffset: 1,
  },
];

/** True when the player had a long enough session on the item's date or within the next two days. */
function isPlayed(
  { playerId, date, targetShots }: ScheduleItem,
  sessions: SimulatedSession[],
): boolean {
  const lastDate = addLocalDays(date, 2);
  return sessions.some(
    ({ session }) =>
      session.playerId === playerId &&
      date <= session.localDate &&
      session.localDate <= lastDate &&
      session.summary.shotCount >= targetShots,
  );
}

export function createDemoSchedule(now: number, sessions: SimulatedSession[]): ScheduleItem[] {
  const { createUuid } = createRandom(8102);
  const players = DEMO_USERS.filter(({ role }) => role === 'player');
  const items = SERIES.flatMap(({ dayOffset, ...otherFields }) => {
    const seriesId = createUuid();
    const fields = { ...otherFields, date: addLocalDays(toLocalDate(now), dayOffset) };
    return players.flatMap(({ id: playerId }) => {
      const series = { seriesId, playerId, coachId: DEMO_COACH.id, items: [] };
      const change = { type: 'create', fields, weekCount: WEEK_COUNT } as const;
      return applySeriesChange(series, change, createUuid).upsertedItems;
    });
  });
  return items.map((item) => ({ ...item, done: isPlayed(item, sessions) }));
}
