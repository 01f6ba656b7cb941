import type { Calibration } from '@cricket/core/contracts/session';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updatePairedSensor } from '../../database/sensors';
import { useDatabase } from '../../database/useDatabaseQuery';

/** Saves changes to `calibration` on the paired sensor. */
export function useCalibrationUpdate(
  calibration: Calibration,
): UseMutationResult<void, Error, Partial<Calibration>> {
  const database = useDatabase();
  return useMutation({
    mutationFn: (changes) =>
      updatePairedSensor(database, { calibration: { ...calibration, ...changes } }),
  });
}
