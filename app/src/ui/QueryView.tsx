import { hasErrorCode } from '@cricket/core/contracts/ApiError';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from './EmptyState';
import { getErrorMessage } from './getErrorMessage';
import { Spinner } from './Spinner';
import { SPACING } from './theme';

/** What `useDatabaseQuery` and react-query's `useQuery` both return. `data` is undefined until loaded. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}

/** The loading and error states of a query that has no data yet. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  if (!query.error) return <Spinner label="Loading" style={styles.spinner} />;

  const isOffline = hasErrorCode(query.error, 'unavailable');
  return (
    <EmptyState
      icon={isOffline ? WifiOff : TriangleAlert}
      iconColor="warningText"
      title={isOffline ? 'No connection' : 'Couldn’t load this'}
      message={getErrorMessage(query.error, 'Nothing has been lost.') ?? ''}
      action={{
        title: 'Try again',
        variant: 'secondary',
        onPress: query.refetch,
        style: styles.retry,
      }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl },
  retry: { alignSelf: 'center', minWidth: 200 },
});
