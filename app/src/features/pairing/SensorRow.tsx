import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { formatBattery, getBatteryIcon, isBatteryLow } from './battery';
import type { NearbySensor } from './nearbySensors';

const SIGNAL_LEVELS = [
  { label: 'Weak', minRssiDbm: -Infinity, barHeight: 5 },
  { label: 'Fair', minRssiDbm: -80, barHeight: 9 },
  { label: 'Strong', minRssiDbm: -62, barHeight: 13 },
];

interface SensorRowProps {
  sensor: NearbySensor;
  isClosest: boolean;
  hasDivider: boolean;
  isPairing: boolean;
  hasFailed: boolean;
  isDisabled: boolean;
  onPair: () => void;
}

export function SensorRow({
  sensor,
  isClosest,
  hasDivider,
  isPairing,
  hasFailed,
  isDisabled,
  onPair,
}: SensorRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      gap={SPACING.md}
      style={[
        styles.row,
        { borderTopColor: hasDivider ? colors.divider : colors.transparent },
        isClosest && { backgroundColor: colors.surface, borderRadius: RADII.card },
      ]}
    >
      <Column flex={1} gap={SPACING.xs}>
        <Text variant="rowTitle" color={sensor.isInRange ? 'textPrimary' : 'textSecondary'}>
          {sensor.name}
        </Text>
        {hasFailed ? (
          <ErrorText message="Couldn’t pair. Move closer." />
        ) : (
          <Row isWrapping>
            <SignalStrength rssiDbm={sensor.isInRange ? sensor.rssiDbm : null} />
            <BatteryLevel batteryPercent={sensor.batteryPercent} />
          </Row>
        )}
      </Column>
      <Button
        title="Pair"
        label={`Pair ${sensor.name}`}
        variant={isClosest ? 'primary' : 'secondary'}
        isCompact
        isBusy={isPairing}
        isDisabled={isDisabled}
        onPress={onPair}
        style={styles.button}
      />
    </Row>
  );
}

function BatteryLevel({ batteryPercent }: { batteryPercent: number | null }): ReactNode {
  const color = isBatteryLow(batteryPercent) ? 'warningText' : 'textSecondary';
  return (
    <Row gap={6} accessible aria-label={`Battery ${formatBattery(batteryPercent)}`}>
      <Icon source={getBatteryIcon(batteryPercent)} size={18} color={color} />
      <Text variant="caption" color={color}>
        {formatBattery(batteryPercent)}
      </Text>
    </Row>
  );
}

function SignalStrength({ rssiDbm }: { rssiDbm: number | null }): ReactNode {
  const { colors } = useTheme();
  const reachedLevels = SIGNAL_LEVELS.filter(
    ({ minRssiDbm }) => rssiDbm !== null && rssiDbm >= minRssiDbm,
  );
  const label = reachedLevels[reachedLevels.length - 1]?.label ?? 'Lost';
  return (
    <Row gap={SPACING.sm} accessible aria-label={`${label} signal`} style={styles.signal}>
      <Row gap={2} align="flex-end">
        {SIGNAL_LEVELS.map((level) => (
          <View
            key={level.label}
            style={[
              styles.bar,
              {
                height: level.barHeight,
                backgroundColor: reachedLevels.includes(level)
                  ? colors.textPrimary
                  : colors.divider,
              },
            ]}
          />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: 14, paddingTop: 13, borderTopWidth: 1 },
  button: { minWidth: 80 },
  signal: { minWidth: 82, paddingRight: SPACING.sm },
  bar: { width: 3.5, borderRadius: 1 },
});
