import { BAT_SIZES, findNearestBatSize, type BatSize } from '@cricket/core/swing/batSizes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCalibration, type PairedSensor } from '../../database/sensors';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { OptionTile } from '../../ui/OptionTile';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useCanShowIllustration } from '../../ui/useCanShowIllustration';
import { BatLineup } from './BatLineup';
import { StepScreen } from './StepScreen';
import { useCalibrationUpdate } from './useCalibrationUpdate';

interface BatSizeStepProps {
  sensor: PairedSensor;
  onNext: () => void;
  onSkip: () => void;
}

/** A size is saved as it is chosen, so it stays however the player leaves. */
export function BatSizeStep({ sensor, onNext, onSkip }: BatSizeStepProps): ReactNode {
  const update = useCalibrationUpdate(sensor);
  const canShowIllustration = useCanShowIllustration();
  const selectedSize = findNearestBatSize(getCalibration(sensor).sweetSpotDistanceM);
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
      {canShowIllustration && <BatLineup selectedSize={selectedSize} />}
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
  return (
    <OptionTile label={size.label} isSelected={isSelected} onPress={onPress} style={styles.tile}>
      <Text variant="bodyStrong" color={isSelected ? 'accent' : 'textPrimary'} align="center">
        {size.label}
      </Text>
      <Text variant="label" color="textSecondary" align="center">
        {size.lengthCm} cm
      </Text>
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '30%', flexGrow: 1, paddingVertical: SPACING.sm },
});
