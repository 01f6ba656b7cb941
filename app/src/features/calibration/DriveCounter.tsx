import { CALIBRATION_DRIVE_COUNT, type CalibrationDrive } from '@cricket/core/swing/calibration';
import { formatValueWithUnit } from '@cricket/core/swing/units';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { CheckMark } from '../../ui/CheckMark';
import { Disc } from '../../ui/Disc';
import { Numeral } from '../../ui/Numeral';
import { SpringIn } from '../../ui/SpringIn';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { useUser } from '../profile/useUser';

const DISC_SIZE = 84;

export function DriveCounter({ drives }: { drives: CalibrationDrive[] }): ReactNode {
  const summary = `${drives.length} of ${CALIBRATION_DRIVE_COUNT} drives played`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(summary);
  }, [summary]);

  return (
    <Row role="img" accessible aria-label={summary} align="flex-start" style={styles.counter}>
      {Array.from({ length: CALIBRATION_DRIVE_COUNT }, (_, index) => (
        <Column key={index} flex={1} align="center" gap={SPACING.sm}>
          {index < drives.length ? (
            <PlayedDrive speedKmh={drives[index].speedKmh} />
          ) : (
            <PendingDrive driveNumber={index + 1} isNext={index === drives.length} />
          )}
        </Column>
      ))}
    </Row>
  );
}

function PlayedDrive({ speedKmh }: { speedKmh: number }): ReactNode {
  const { speedUnit } = useUser();
  return (
    <>
      <SpringIn>
        <CheckMark size={DISC_SIZE} />
      </SpringIn>
      <Text variant="bodyStrong" align="center">
        {formatValueWithUnit('maxBatSpeed', speedKmh, speedUnit)}
      </Text>
    </>
  );
}

function PendingDrive({
  driveNumber,
  isNext,
}: {
  driveNumber: number;
  isNext: boolean;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Disc
        size={DISC_SIZE}
        color="surface"
        style={{ borderWidth: 3, borderColor: isNext ? colors.accent : colors.divider }}
      >
        <Numeral size="smallCard" color={isNext ? 'accent' : 'textSecondary'} value={driveNumber} />
      </Disc>
      {isNext && (
        <Text variant="bodyStrong" color="accent" align="center">
          Up next
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counter: { paddingVertical: SPACING.sm },
});
