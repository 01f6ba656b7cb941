import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { QueryView, type QueryState } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';

/** Stands in for a screen whose session or shot is loading, failed to load or has been deleted. */
export function SessionFallbackScreen({
  title,
  query,
}: {
  title: string;
  query: QueryState<unknown>;
}): ReactNode {
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={Trash}
            title="No longer here"
            message={`This ${title.toLowerCase()} has been deleted, or is no longer shared with you.`}
          />
        )}
      </QueryView>
    </Screen>
  );
}
