import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Advertisement } from '../../services/Bluetooth';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { formatBattery, isBatteryLow } from './battery';

const SIGNAL_LEVELS = [
  { label: 'Weak', minRssiDbm: -Infinity, barHeight: 5 },
  { label: 'Fair', minRssiDbm: -80, barHeight: 9 },
  { label: 'Strong', minRssiDbm: -62, barHeight: 13 },
];

interface SensorRowProps {
  sensor: Advertisement;
  isClosest: boolean;
  isPairing: boolean;
  isDisabled: boolean;
  onPair: () => void;
}

export function SensorRow({
  sensor,
  isClosest,
  isPairing,
  isDisabled,
  onPair,
}: SensorRowProps): ReactNode {
  const { colors } = useTheme();
  const isLow = isBatteryLow(sensor.batteryPercent);
  const batteryColor = isLow ? 'warningText' : 'textSecondary';
  return (
    <Row gap={SPACING.md} style={[styles.row, isClosest && { backgroundColor: colors.surface }]}>
      <Column flex={1} gap={SPACING.xs}>
        <Text variant="rowTitle">{sensor.name}</Text>
        <Row isWrapping>
          <SignalStrength rssiDbm={sensor.rssiDbm} />
          <Row gap={6} accessible aria-label={`Battery ${formatBattery(sensor.batteryPercent)}`}>
            <Icon source={isLow ? BatteryLow : BatteryFull} size={18} color={batteryColor} />
            <Text variant="caption" color={batteryColor}>
              {formatBattery(sensor.batteryPercent)}
            </Text>
          </Row>
        </Row>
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

function SignalStrength({ rssiDbm }: { rssiDbm: number }): ReactNode {
  const { colors } = useTheme();
  const reachedLevels = SIGNAL_LEVELS.filter(({ minRssiDbm }) => rssiDbm >= minRssiDbm);
  const { label } = reachedLevels[reachedLevels.length - 1];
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
  row: { padding: 14, borderRadius: RADII.card },
  button: { minWidth: 80 },
  signal: { minWidth: 82, paddingRight: SPACING.sm },
  bar: { width: 3.5, borderRadius: 1 },
});
