import { addLocalDays, toLocalDate } from '../../src/calendar/localDate';
import type { Goal, GoalFields } from '../../src/contracts/goal';
import { createRandom } from '../random';
import { DEMO_COACH, DEMO_USERS } from './demoUsers';

interface DemoAssignment extends Omit<GoalFields, 'startDate' | 'endDate'> {
  /** The start and end dates, in days from today. */
  dayOffsets: [start: number, end: number];
  /** Defaults to every player. */
  firstNames?: string[];
}

const SPEED_GOAL = { parameter: 'maxBatSpeed', comparison: 'atLeast', period: 'session' } as const;

const ASSIGNMENTS: DemoAssignment[] = [
  { ...SPEED_GOAL, target: 75, dayOffsets: [-28, 56], firstNames: ['Arjun', 'Priya', 'Kagiso'] },
  { ...SPEED_GOAL, target: 66, dayOffsets: [-56, 56], firstNames: ['Tom', 'Zara'] },
  { ...SPEED_GOAL, target: 61, dayOffsets: [-56, 56], firstNames: ['Ellie'] },
  { ...SPEED_GOAL, target: 66, dayOffsets: [-84, -29], firstNames: ['Arjun', 'Priya'] },
  {
    parameter: 'backliftAngle',
    comparison: 'atLeast',
    target: 133,
    period: 'session',
    dayOffsets: [-42, 42],
  },
  {
    parameter: 'impactLiftAngle',
    comparison: 'atMost',
    target: 5,
    period: 'day',
    dayOffsets: [-42, 42],
  },
  {
    parameter: 'followThroughAngle',
    comparison: 'atLeast',
    target: 125,
    period: 'month',
    dayOffsets: [-84, 56],
    firstNames: ['Arjun', 'Priya', 'Kagiso'],
  },
];

/** Each target lies near the players' demo sessions, so that some periods are met and some missed. */
export function createDemoGoals(now: number): Goal[] {
  const random = createRandom(8101);
  const players = DEMO_USERS.filter(({ role }) => role === 'player');
  return ASSIGNMENTS.flatMap(({ dayOffsets, firstNames, ...fields }) => {
    const assignmentId = random.createUuid();
    const [startDate, endDate] = dayOffsets.map((offset) => addLocalDays(toLocalDate(now), offset));
    return players
      .filter(({ displayName }) => firstNames?.some((name) => displayName.startsWith(name)) ?? true)
      .map((player) => ({
        ...fields,
        id: random.createUuid(),
        playerId: player.id,
        coachId: DEMO_COACH.id,
        assignmentId,
        startDate,
        endDate,
        archivedAt: null,
        archivedDate: null,
      }));
  });
}
