import type { Calibration } from '../contracts/session';
import type { BattingHand } from '../contracts/user';
import { getAngleDifference, getCircularMean, toDegrees } from '../math/angles';
import { roundToDecimals } from '../math/scalar';
import { SAMPLE_INTERVAL_MS, type SensorSample } from '../sensor/sensorMessage';
import { analyzeSwing, type SwingAnalysis } from './analyzeSwing';
import { restoreClippedPeaks } from './clipping';
import { detectContact } from './contact';
import { toReadings } from './readings';

export const CALIBRATION_DRIVE_COUNT = 3;
const MAX_STRAIGHT_BAT_TILT_DEG = 35;
const MAX_DEVIATION_FROM_MEAN_DEG = 12;

export type CalibrationAngles = Pick<Calibration, 'mountAngleDeg' | 'stanceAngleDeg'>;

export interface CalibrationDrive extends CalibrationAngles {
  speedKmh: number;
}

export type DriveProblem = 'tooGentle' | 'crossBat' | 'unreadable';

export type DriveResult = { drive: CalibrationDrive } | { problem: DriveProblem };

/** Returns the angles under which `samples` is a drive straight at the bowler. */
export function measureDrive(
  samples: SensorSample[],
  battingHand: BattingHand,
  sweetSpotDistanceM: number,
): DriveResult {
  const analyzeWithMount = (mountAngleDeg: number): SwingAnalysis =>
    analyzeSwing(samples, {
      battingHand,
      calibration: { sweetSpotDistanceM, mountAngleDeg, stanceAngleDeg: 0 },
    });

  // Speed, timing and the swing plane's tilt depend on neither angle.
  const { rejectionReason, params, events } = analyzeWithMount(0);
  if (rejectionReason === 'practiceMovement') return { problem: 'tooGentle' };
  if (rejectionReason) return { problem: 'unreadable' };
  if (params.downswingAngle > MAX_STRAIGHT_BAT_TILT_DEG) return { problem: 'crossBat' };

  const mountAngleDeg = measureMountAngle(samples, events.impactMs);
  const stanceAngleDeg = -analyzeWithMount(mountAngleDeg).params.impactFaceAngle;
  return { drive: { mountAngleDeg, stanceAngleDeg, speedKmh: params.maxBatSpeed } };
}

/** At its peak speed, a straight drive turns about the bat's −y axis. */
function measureMountAngle(samples: SensorSample[], impactMs: number): number {
  const readings = toReadings(samples);
  const contact = detectContact(readings);
  const peakIndex = contact?.lastCleanIndex ?? Math.round(impactMs / SAMPLE_INTERVAL_MS);
  const { x, y } = restoreClippedPeaks(readings, contact).angularVelocities[peakIndex];
  return toDegrees(Math.atan2(-x, -y));
}

/** Returns the mean of each angle, or null when the drives disagree. */
export function averageDrives(drives: CalibrationAngles[]): CalibrationAngles | null {
  const mountAngleDeg = averageAngles(drives.map((drive) => drive.mountAngleDeg));
  const stanceAngleDeg = averageAngles(drives.map((drive) => drive.stanceAngleDeg));
  return mountAngleDeg === null || stanceAngleDeg === null
    ? null
    : { mountAngleDeg, stanceAngleDeg };
}

function averageAngles(anglesDeg: number[]): number | null {
  const meanDeg = getCircularMean(anglesDeg);
  const areConsistent = anglesDeg.every(
    (angleDeg) => Math.abs(getAngleDifference(meanDeg, angleDeg)) <= MAX_DEVIATION_FROM_MEAN_DEG,
  );
  return areConsistent ? roundToDecimals(meanDeg, 1) : null;
}
