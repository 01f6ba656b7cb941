import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services/Services';
import { Banner } from '../../ui/Banner';
import type { QueryState } from '../../ui/QueryView';
import { SPACING } from '../../ui/theme';
import { OFFLINE_TITLE } from './coachingText';

const MESSAGE = 'This may be out of date.';

/** Shows while the cached data of `query`, a request to the server, cannot be refreshed. */
export function StaleDataBanner({ query }: { query: QueryState<unknown> }): ReactNode {
  const { isOnline } = useStore(useServices().network);
  if (query.data === undefined || (isOnline && !query.error)) return null;
  return (
    <View style={{ paddingTop: SPACING.xs, paddingBottom: SPACING.sm }}>
      {isOnline ? (
        <Banner
          icon={CloudOff}
          title="Couldn’t refresh"
          message={MESSAGE}
          action={{ title: 'Retry', onPress: query.refetch }}
        />
      ) : (
        <Banner icon={WifiOff} title={OFFLINE_TITLE} message={MESSAGE} />
      )}
    </View>
  );
}
