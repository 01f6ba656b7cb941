import { findNearestBatSize } from '@cricket/core/swing/batSizes';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';
import {
  getCalibration,
  isCalibrated,
  observePairedSensor,
  type PairedSensor,
} from '../../database/sensors';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';

/** Renders nothing without a paired sensor. */
export function CalibrationSettingsRow(): ReactNode {
  const navigation = useStackNavigation();
  const { data: sensor } = useDatabaseQuery(observePairedSensor);
  if (!sensor) return null;
  return (
    <ListRow
      icon={Crosshair}
      title="Calibrate"
      subtitle={describeCalibration(sensor)}
      onPress={() => navigation.navigate('Calibration')}
    />
  );
}

function describeCalibration(sensor: PairedSensor): string {
  if (!sensor.calibration) return 'Not done yet · Takes 30 seconds';
  const { label } = findNearestBatSize(getCalibration(sensor).sweetSpotDistanceM);
  return `${label} · ${isCalibrated(sensor) ? 'Repeat if the sensor moves' : 'Three drives still to play'}`;
}
