import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { Goal, JudgedGoal } from '@cricket/core/contracts/goal';
import { coversDate, judgeGoal } from '@cricket/core/goals/judgeGoal';
import { toOwnGoal } from '@cricket/core/goals/mergePushedGoal';
import { toSessionSums } from '@cricket/core/goals/sessionSum';
import { Q, type Database } from '@nozbe/watermelondb';
import { map, of, switchMap, type Observable } from 'rxjs';
import { prepareSyncedUpsert } from './outbox';
import { observeSessionsBetween } from './sessionReads';
import { commitChanges, Table } from './Table';

export const goalsTable = new Table<Goal>('goals', {
  playerId: { type: 'string' },
  coachId: { type: 'string', isOptional: true },
  assignmentId: { type: 'string', isOptional: true },
  parameter: { type: 'string' },
  comparison: { type: 'string' },
  target: { type: 'number' },
  period: { type: 'string' },
  startDate: { type: 'string' },
  endDate: { type: 'string', isIndexed: true },
  archivedAt: { type: 'number', isOptional: true },
  archivedDate: { type: 'string', isOptional: true },
});

/** An omitted field matches every goal. */
export interface GoalFilter {
  id?: string;
  minEndDate?: LocalDate;
}

export function observeGoals(
  database: Database,
  { id, minEndDate }: GoalFilter = {},
): Observable<Goal[]> {
  const clauses: Q.Clause[] = [];
  if (id) clauses.push(Q.where('id', id));
  if (minEndDate) clauses.push(Q.where('endDate', Q.gte(minEndDate)));
  return goalsTable.observeRows(database, ...clauses);
}

/** Reads every session within the dates of the goals, and emits again when one of them or a goal changes. */
export function observeJudgedGoals(
  database: Database,
  today: LocalDate,
  filter?: GoalFilter,
): Observable<JudgedGoal[]> {
  return observeGoals(database, filter).pipe(
    switchMap((goals) => {
      if (goals.length === 0) return of([]);
      const dates = goals.flatMap(({ startDate, endDate }) => [startDate, endDate]).sort();
      return observeSessionsBetween(database, dates[0], dates[dates.length - 1]).pipe(
        map((sessions) =>
          goals.map((goal) => {
            const goalSessions = sessions.filter(({ localDate }) => coversDate(goal, localDate));
            return judgeGoal(goal, toSessionSums(goalSessions, goal.parameter), today);
          }),
        ),
      );
    }),
  );
}

export function saveOwnGoal(database: Database, goal: Goal): Promise<void> {
  return database.write(() =>
    commitChanges(database, prepareSyncedUpsert(database, goalsTable, [toOwnGoal(goal)])),
  );
}
