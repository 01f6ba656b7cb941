import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCalibration, type PairedSensor } from '../../database/sensors';
import { useKeepAwake } from '../../services/useKeepAwake';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme';
import { useCanShowIllustration } from '../../ui/useCanShowIllustration';
import { useUser } from '../profile/useUser';
import { SAMPLE_DRIVE } from '../swing/sampleDrive';
import { SmallSwing } from '../swing/SmallSwing';
import { CalibrationResult } from './CalibrationResult';
import { DriveBanner } from './DriveBanner';
import { DriveCounter } from './DriveCounter';
import { StepScreen } from './StepScreen';
import { useCalibrationUpdate } from './useCalibrationUpdate';
import { useShadowDrives } from './useShadowDrives';

interface ShadowDriveStepProps {
  sensor: PairedSensor;
  onChangeSize: () => void;
  onLeave: () => void;
}

/** Needs no touch between the drives, because the player stands away from the phone. */
export function ShadowDriveStep({
  sensor,
  onChangeSize,
  onLeave,
}: ShadowDriveStepProps): ReactNode {
  const { battingHand } = useUser();
  const canShowIllustration = useCanShowIllustration();
  const calibration = getCalibration(sensor);
  const update = useCalibrationUpdate(sensor);
  const { drives, problem } = useShadowDrives(calibration.sweetSpotDistanceM, update.mutate);
  useKeepAwake();

  if (update.isSuccess) {
    return (
      <CalibrationResult calibration={{ ...calibration, ...update.variables }} onDone={onLeave} />
    );
  }
  return (
    <StepScreen
      stepNumber={2}
      title="Three straight drives"
      instruction="No ball needed. Take your usual stance, hold it for a second, then drive straight back at the bowler."
      onSkip={onLeave}
      footer={
        <>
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
          <DriveCounter drives={drives} />
          <Button variant="quiet" title="Change bat size" onPress={onChangeSize} />
        </>
      }
    >
      {canShowIllustration && (
        <View style={styles.demonstration}>
          <SmallSwing {...SAMPLE_DRIVE} battingHand={battingHand} hasContact={false} />
        </View>
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  demonstration: { flexGrow: 1, minHeight: 140, marginTop: SPACING.sm },
});
