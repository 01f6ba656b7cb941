import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { StackHeader } from '../ui/Header';
import { QueryView, type QueryState } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { useStackNavigation } from './routes';

interface FallbackScreenProps {
  title: 'Goal' | 'Session' | 'Shot' | 'Video';
  query: QueryState<unknown>;
}

/** Stands in for a screen whose `query` is loading, has failed or has found no record. */
export function FallbackScreen({ title, query }: FallbackScreenProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="No longer here"
            message={`This ${title.toLowerCase()} has been deleted, or is no longer shared with you.`}
            action={{ variant: 'secondary', title: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
