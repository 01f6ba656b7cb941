import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { QueryView, type QueryState } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';

/** The loading, error and missing states of a goal's page. */
export function GoalFallbackScreen({ query }: { query: QueryState<unknown> }): ReactNode {
  return (
    <Screen header={<StackHeader title="Goal" />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={Target}
            title="This goal is no longer here"
            message="Go back to see the current goals."
          />
        )}
      </QueryView>
    </Screen>
  );
}
