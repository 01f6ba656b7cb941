import type { ScheduleItem } from '@cricket/core/contracts/schedule';
import { observePairedSensor } from '../../database/sensors';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useStackNavigation } from '../../navigation/routes';

/** Returns a function that opens New session for an item, by way of pairing when no sensor is paired. */
export function useStartDrill(): (scheduleItem: ScheduleItem) => void {
  const navigation = useStackNavigation();
  const { data: sensor } = useDatabaseQuery(observePairedSensor);
  return (scheduleItem) => {
    if (sensor) navigation.navigate('NewSession', { scheduleItem });
    else navigation.navigate('PairSensor', { isFromProfile: false, scheduleItem });
  };
}
