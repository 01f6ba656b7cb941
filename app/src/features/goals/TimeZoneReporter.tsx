import { getDeviceTimeZone } from '@cricket/core/goals/timeZone';
import { useQuery } from '@tanstack/react-query';
import { useCurrentTime } from '../../ui/useCurrentTime';
import { usePlanApi } from './usePlanApi';

const RETRY_INTERVAL_MS = 60_000;

/** Reports this phone's time zone at launch and when it changes, so that the server ends a day when the phone does. */
export function TimeZoneReporter(): null {
  const api = usePlanApi();
  // No event announces a new time zone, so it is read again on each tick.
  useCurrentTime();
  const timeZone = getDeviceTimeZone();
  useQuery({
    queryKey: ['timeZone', timeZone],
    queryFn: () => api.setTimeZone({ body: { timeZone } }),
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
  return null;
}
