import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/Services';
import { Banner } from '../../ui/Banner';
import type { QueryState } from '../../ui/QueryView';

/** Shows while a coach looks at cached figures that cannot be refreshed. */
export function StaleReportBanner({ result }: { result: QueryState<unknown> }): ReactNode {
  const { isOnline } = useStore(useServices().network);
  if (result.data === undefined || (isOnline && !result.error)) return null;
  return (
    <Banner
      icon={WifiOff}
      title="Coach view unavailable offline"
      message="These figures may be out of date."
      action={{ title: 'Retry', onPress: result.refetch }}
    />
  );
}
