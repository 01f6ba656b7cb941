import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { Goal, JudgedGoal } from '@cricket/core/contracts/goal';
import { judgeGoal } from '@cricket/core/goals/judgeGoal';
import { toOwnGoal } from '@cricket/core/goals/mergePushedGoal';
import { toSessionSums } from '@cricket/core/goals/sessionSum';
import type { Database } from '@nozbe/watermelondb';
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
  endDate: { type: 'string' },
  archivedDate: { type: 'string', isOptional: true },
});

export function observeGoals(database: Database): Observable<Goal[]> {
  return goalsTable.observeRows(database);
}

/** Emits again when a goal, or a session within the dates of the goals, changes. */
export function observeJudgedGoals(database: Database, today: LocalDate): Observable<JudgedGoal[]> {
  return observeGoals(database).pipe(
    switchMap((goals) => {
      if (goals.length === 0) return of([]);
      const dates = goals.flatMap(({ startDate, endDate }) => [startDate, endDate]).sort();
      return observeSessionsBetween(database, dates[0], dates[dates.length - 1]).pipe(
        map((sessions) =>
          goals.map((goal) => judgeGoal(goal, toSessionSums(sessions, goal.parameter), today)),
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
