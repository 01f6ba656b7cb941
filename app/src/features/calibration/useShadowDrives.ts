import { decodeSensorMessage } from '@cricket/core/sensor/sensorMessage';
import {
  averageDrives,
  CALIBRATION_DRIVE_COUNT,
  measureDrive,
  type CalibrationAngles,
  type CalibrationDrive,
  type DriveProblem,
  type DriveResult,
} from '@cricket/core/swing/calibration';
import { useEffect, useState } from 'react';
import { filter, map, scan, takeWhile } from 'rxjs';
import { useUser } from '../profile/useUser';
import { useSensorLink } from '../recording/RecordingProvider';

export type CalibrationProblem = DriveProblem | 'disagreement';

interface DriveProgress {
  drives: CalibrationDrive[];
  /** What was wrong with the latest swing. */
  problem?: CalibrationProblem;
  /** Set once enough drives agree. */
  angles?: CalibrationAngles;
}

const NO_PROGRESS: DriveProgress = { drives: [] };

function addDriveResult(progress: DriveProgress, result: DriveResult): DriveProgress {
  if ('problem' in result) return { drives: progress.drives, problem: result.problem };
  const drives = [...progress.drives, result.drive];
  if (drives.length < CALIBRATION_DRIVE_COUNT) return { drives };
  const angles = averageDrives(drives);
  return angles ? { drives, angles } : { drives: [], problem: 'disagreement' };
}

/** Collects drives while mounted. A change of `onMeasured` starts the count again. */
export function useShadowDrives(
  sweetSpotDistanceM: number,
  onMeasured: (angles: CalibrationAngles) => void,
): DriveProgress {
  const link = useSensorLink();
  const { battingHand } = useUser();
  const [progress, setProgress] = useState(NO_PROGRESS);

  useEffect(() => {
    const subscription = link.messages
      .pipe(
        filter(({ isFresh }) => isFresh),
        map(({ bytes }) => decodeSensorMessage(bytes)),
        map(({ samples }) => measureDrive(samples, battingHand, sweetSpotDistanceM)),
        scan(addDriveResult, NO_PROGRESS),
        takeWhile(({ angles }) => !angles, true),
      )
      .subscribe((nextProgress) => {
        setProgress(nextProgress);
        if (nextProgress.angles) onMeasured(nextProgress.angles);
      });
    return () => subscription.unsubscribe();
  }, [link, battingHand, sweetSpotDistanceM, onMeasured]);

  return progress;
}
