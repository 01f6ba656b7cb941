import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../ui/Banner';
import type { QueryState } from '../../ui/QueryView';
import { SPACING } from '../../ui/theme';

/** Shown above cached data whose refresh has failed. */
export function OutdatedBanner({ query }: { query: QueryState<unknown> }): ReactNode {
  if (!query.error) return null;
  return (
    <View style={{ paddingBottom: SPACING.sm }}>
      <Banner
        icon={CloudOff}
        title="Couldn’t refresh"
        message="These results may be out of date."
        action={{ title: 'Retry', onPress: query.refetch }}
      />
    </View>
  );
}
