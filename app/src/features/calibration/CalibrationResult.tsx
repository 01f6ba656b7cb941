import type { Calibration } from '@cricket/core/contracts/session';
import { findNearestBatSize } from '@cricket/core/swing/batSizes';
import { formatAngle } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { StumpsIllustration } from '../../ui/illustrations/StumpsIllustration';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Statistic } from '../../ui/Statistic';
import { SPACING } from '../../ui/theme';

interface CalibrationResultProps {
  calibration: Calibration;
  onDone: () => void;
}

export function CalibrationResult({ calibration, onDone }: CalibrationResultProps): ReactNode {
  const batSize = findNearestBatSize(calibration.sweetSpotDistanceM);
  return (
    <Screen
      header={<StackHeader title="Calibrate" />}
      footer={<Button title="Done" onPress={onDone} />}
    >
      <EmptyState
        illustration={<StumpsIllustration />}
        title="Your bat is ready"
        message="If you move the sensor or change your stance, calibrate again from Profile."
      >
        <Row isWrapping justify="space-evenly" gap={SPACING.md}>
          <Statistic label={batSize.label} value={batSize.lengthCm} unit="cm" />
          <Statistic label="Sensor angle" value={formatAngle(calibration.mountAngleDeg)} />
          <Statistic label="Stance angle" value={formatAngle(calibration.stanceAngleDeg)} />
        </Row>
      </EmptyState>
    </Screen>
  );
}
