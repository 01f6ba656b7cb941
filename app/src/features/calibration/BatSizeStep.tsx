import type { Calibration } from '@cricket/core/contracts/session';
import { BAT_SIZES, findNearestBatSize, type BatSize } from '@cricket/core/swing/batSizes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { CheckMark } from '../../ui/CheckMark';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { BatLineup } from './BatLineup';
import { StepScreen } from './StepScreen';
import { useCalibrationUpdate } from './useCalibrationUpdate';

interface BatSizeStepProps {
  calibration: Calibration;
  onNext: () => void;
  onSkip: () => void;
}

/** A size is saved as it is chosen, so it stays however the player leaves. */
export function BatSizeStep({ calibration, onNext, onSkip }: BatSizeStepProps): ReactNode {
  const update = useCalibrationUpdate(calibration);
  const selectedSize = findNearestBatSize(calibration.sweetSpotDistanceM);
  return (
    <StepScreen
      stepNumber={1}
      title="What size is your bat?"
      instruction="Speed is measured at the sweet spot, so length matters. Most adults use a short handle."
      onSkip={onSkip}
      footer={
        <>
          <ErrorText
            message={getErrorMessage(update.error, 'Couldn’t save that size. Choose it again.')}
          />
          <Button title="Next" onPress={onNext} />
        </>
      }
    >
      <BatLineup selectedSize={selectedSize} />
      <Row role="radiogroup" aria-label="Bat size" isWrapping align="stretch" gap={SPACING.sm}>
        {BAT_SIZES.map((size) => (
          <BatSizeTile
            key={size.label}
            size={size}
            isSelected={size === selectedSize}
            onPress={() => update.mutate({ sweetSpotDistanceM: size.sweetSpotDistanceM })}
          />
        ))}
      </Row>
    </StepScreen>
  );
}

interface BatSizeTileProps {
  size: BatSize;
  isSelected: boolean;
  onPress: () => void;
}

function BatSizeTile({ size, isSelected, onPress }: BatSizeTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={size.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        {
          backgroundColor: isSelected ? colors.accentMuted : colors.surface,
          borderColor: isSelected ? colors.accent : colors.surface,
        },
      ]}
    >
      <Text variant="bodyStrong" color={isSelected ? 'accent' : 'textPrimary'} align="center">
        {size.label}
      </Text>
      <Text variant="label" color="textSecondary" align="center">
        {size.lengthCm} cm
      </Text>
      {isSelected && (
        <View style={styles.checkMark}>
          <CheckMark />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.control,
  },
  checkMark: { position: 'absolute', top: -7, right: -5 },
});
