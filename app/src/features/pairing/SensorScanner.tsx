import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { observePairedSensor } from '../../database/sensors';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useIsInBackground } from '../../lifecycle/useIsInBackground';
import type { Advertisement } from '../../services/Bluetooth';
import { BatIcon } from '../../ui/illustrations/BatIcon';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { useCanShowIllustration } from '../../ui/useCanShowIllustration';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { findClosestSensor } from './nearbySensors';
import { ScanIllustration } from './ScanIllustration';
import { ScanProblemView } from './ScanProblemView';
import { SensorRow } from './SensorRow';
import { useBluetoothState, useSensorScan } from './useSensorScan';

interface SensorScannerProps {
  /** The sensor that is being paired. */
  pairingDeviceId: string | null;
  /** The sensor whose pairing failed last. */
  failedDeviceId: string | null;
  onPair: (sensor: Advertisement) => void;
  /** Must remount this component. */
  onRetry: () => void;
}

export function SensorScanner(props: SensorScannerProps): ReactNode {
  const state = useBluetoothState();
  const isInBackground = useIsInBackground();
  if (state !== 'on' && state !== 'unknown') {
    return <ScanProblemView problem={state} onRetry={props.onRetry} />;
  }
  // A scan keeps the radio busy: it would drain the battery in the background, and slow a connection.
  const isScanEnabled = state === 'on' && !isInBackground && props.pairingDeviceId === null;
  return <ScanResults {...props} isScanEnabled={isScanEnabled} />;
}

function ScanResults({
  isScanEnabled,
  pairingDeviceId,
  failedDeviceId,
  onPair,
  onRetry,
}: SensorScannerProps & { isScanEnabled: boolean }): ReactNode {
  const { colors } = useTheme();
  const canShowIllustration = useCanShowIllustration();
  const { sensors, problem } = useSensorScan(isScanEnabled);
  if (problem) return <ScanProblemView problem={problem} onRetry={onRetry} />;

  const closestSensor = findClosestSensor(sensors);
  return (
    <>
      {canShowIllustration && <ScanIllustration />}
      <Instructions />
      <SectionHeader title={sensors.length > 0 ? `Nearby · ${sensors.length}` : 'Nearby'}>
        <Row gap={6}>
          <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
          <Text variant="caption" color="textSecondary">
            {pairingDeviceId === null ? 'Scanning' : 'Pairing'}
          </Text>
        </Row>
      </SectionHeader>
      {sensors.length === 0 && (
        <ListRow
          icon={BatIcon}
          title="Looking for your sensor"
          subtitle="Tap the bat on the ground to wake it."
        />
      )}
      {sensors.map((sensor, index) => (
        <SensorRow
          key={sensor.deviceId}
          sensor={sensor}
          isClosest={sensor === closestSensor}
          hasDivider={index > 0 && sensor !== closestSensor && sensors[index - 1] !== closestSensor}
          isPairing={sensor.deviceId === pairingDeviceId}
          hasFailed={sensor.deviceId === failedDeviceId}
          isDisabled={pairingDeviceId !== null}
          onPair={() => onPair(sensor)}
        />
      ))}
    </>
  );
}

function Instructions(): ReactNode {
  const { data: pairedSensor } = useDatabaseQuery(observePairedSensor);
  const separator = useHasLargeText() ? ' ' : '\n';
  const hint = pairedSensor
    ? `The one you choose replaces ${pairedSensor.name}.`
    : 'The closest sensor is highlighted.';
  return (
    <Column gap={SPACING.xs}>
      <Text variant="title" role="heading">
        Choose your sensor
      </Text>
      <Text color="textSecondary">{`Hold the bat next to your phone.${separator}${hint}`}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ spinner: { transform: [{ scale: 0.75 }] } });
