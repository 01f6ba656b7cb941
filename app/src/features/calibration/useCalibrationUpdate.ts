import type { Calibration } from '@cricket/core/contracts/session';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updatePairedSensor, type PairedSensor } from '../../database/sensors';
import { useDatabase } from '../../database/useDatabaseQuery';

/** Saves changes to the calibration of `sensor`. */
export function useCalibrationUpdate(
  sensor: PairedSensor,
): UseMutationResult<void, Error, Partial<Calibration>> {
  const database = useDatabase();
  return useMutation({
    mutationFn: (changes) =>
      updatePairedSensor(database, { calibration: { ...sensor.calibration, ...changes } }),
  });
}
