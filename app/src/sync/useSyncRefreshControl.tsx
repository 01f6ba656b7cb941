import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../ui/theme';
import { useSyncEngine } from './SyncProvider';

/** Returns the `refreshControl` of a scroll view that syncs when it is pulled down. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const engine = useSyncEngine();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    // RefreshControl hides its indicator unless `refreshing` is set within `onRefresh`.
    setIsRefreshing(true);
    await engine.requestSync();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
