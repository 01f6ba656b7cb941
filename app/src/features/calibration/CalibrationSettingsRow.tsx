import { findNearestBatSize } from '@cricket/core/swing/batSizes';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';
import { observePairedSensor } from '../../database/sensors';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';

/** Renders nothing without a paired sensor. */
export function CalibrationSettingsRow(): ReactNode {
  const navigation = useStackNavigation();
  const { data: sensor } = useDatabaseQuery(observePairedSensor);
  if (!sensor) return null;

  const subtitle = sensor.calibration
    ? `${findNearestBatSize(sensor.calibration.sweetSpotDistanceM).label} · Repeat if the sensor moves`
    : 'Not done yet · Takes 30 seconds';
  return (
    <ListRow
      icon={Crosshair}
      title="Calibrate"
      subtitle={subtitle}
      onPress={() => navigation.navigate('Calibration')}
    />
  );
}
