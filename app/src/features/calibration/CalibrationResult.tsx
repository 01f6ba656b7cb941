import type { Calibration } from '@cricket/core/contracts/session';
import { findNearestBatSize } from '@cricket/core/swing/batSizes';
import { formatAngle } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { StumpsIllustration } from '../../ui/illustrations/StumpsIllustration';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Statistic } from '../../ui/Statistic';
import { SPACING } from '../../ui/theme';

interface CalibrationResultProps {
  calibration: Calibration;
  onDone: () => void;
}

export function CalibrationResult({ calibration, onDone }: CalibrationResultProps): ReactNode {
  const batSize = findNearestBatSize(calibration.sweetSpotDistanceM);
  const statistics = [
    { label: batSize.label, value: batSize.lengthCm, unit: 'cm' },
    { label: 'Sensor angle', value: formatAngle(calibration.mountAngleDeg) },
    { label: 'Stance angle', value: formatAngle(calibration.stanceAngleDeg) },
  ];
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
        <Row align="flex-start" gap={SPACING.md}>
          {statistics.map((statistic) => (
            <Column key={statistic.label} flex={1} align="center">
              <Statistic {...statistic} />
            </Column>
          ))}
        </Row>
      </EmptyState>
    </Screen>
  );
}
