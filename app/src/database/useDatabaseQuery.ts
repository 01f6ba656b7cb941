import type { Database } from '@nozbe/watermelondb';
import { useEffect, useState } from 'react';
import { timeout, type Observable } from 'rxjs';
import { createRequiredContext } from '../ui/createRequiredContext';
import type { QueryState } from '../ui/QueryView';

/** WatermelonDB only logs the failure of an observed query, which then never emits. */
export const FIRST_RESULT_TIMEOUT_MS = 30_000;

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');

/**
 * Subscribes to `observeData(database, ...args)`. `observeData` must be a module-level function and
 * `args` JSON values. When `args` change, the previous data stays until the new data arrives.
 */
export function useDatabaseQuery<Args extends unknown[], Data>(
  observeData: (database: Database, ...args: Args) => Observable<Data>,
  ...args: Args
): QueryState<Data> {
  const database = useDatabase();
  const [result, setResult] = useState<Omit<QueryState<Data>, 'refetch'>>({
    data: undefined,
    error: null,
  });
  const [attemptCount, setAttemptCount] = useState(0);
  const serializedArgs = JSON.stringify(args);

  useEffect(() => {
    const subscription = observeData(database, ...(JSON.parse(serializedArgs) as Args))
      .pipe(timeout({ first: FIRST_RESULT_TIMEOUT_MS }))
      .subscribe({
        next: (data) => setResult({ data, error: null }),
        error: (error: Error) => setResult({ data: undefined, error }),
      });
    return () => subscription.unsubscribe();
  }, [database, observeData, serializedArgs, attemptCount]);

  return { ...result, refetch: () => setAttemptCount(attemptCount + 1) };
}
