import type { Calibration } from '@cricket/core/contracts/session';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { CalibrationResult } from './CalibrationResult';
import { DriveBanner } from './DriveBanner';
import { DriveCounter } from './DriveCounter';
import { DriveIllustration } from './DriveIllustration';
import { StepScreen } from './StepScreen';
import { useCalibrationUpdate } from './useCalibrationUpdate';
import { useShadowDrives } from './useShadowDrives';

interface ShadowDriveStepProps {
  calibration: Calibration;
  onLeave: () => void;
}

/** Needs no touch between the drives, because the player stands away from the phone. */
export function ShadowDriveStep({ calibration, onLeave }: ShadowDriveStepProps): ReactNode {
  const update = useCalibrationUpdate(calibration);
  const { drives, problem } = useShadowDrives(calibration.sweetSpotDistanceM, update.mutate);

  if (update.isSuccess) {
    return (
      <CalibrationResult calibration={{ ...calibration, ...update.variables }} onDone={onLeave} />
    );
  }
  return (
    <StepScreen
      stepNumber={2}
      title="Play three straight drives"
      instruction="No ball needed. Take your usual stance, hold it for a second, then drive straight back at the bowler."
      onSkip={onLeave}
      footer={<DriveCounter drives={drives} />}
    >
      {update.isError ? (
        <Banner
          icon={TriangleAlert}
          title="Couldn’t save the calibration"
          message="Your three drives are kept."
          action={{ title: 'Retry', onPress: () => update.mutate(update.variables) }}
        />
      ) : (
        <DriveBanner problem={problem} />
      )}
      <DriveIllustration />
    </StepScreen>
  );
}
