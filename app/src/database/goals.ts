import type { Goal } from '@cricket/core/contracts/goal';
import type { Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { Table } from './Table';

export const goalsTable = new Table<Goal>('goals', {
  playerId: { type: 'string' },
  coachId: { type: 'string', isOptional: true },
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
