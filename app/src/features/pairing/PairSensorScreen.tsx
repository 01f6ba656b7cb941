import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import type { Advertisement } from '../../services/Bluetooth';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { useSensorLink } from '../recording/RecordingProvider';
import { PairingHelp } from './PairingHelp';
import { ScanIllustration } from './ScanIllustration';
import { ScanProblemView } from './ScanProblemView';
import { SensorRow } from './SensorRow';
import { useSensorScan } from './useSensorScan';

export function PairSensorScreen({ navigation }: ScreenProps<'PairSensor'>): ReactNode {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <Screen header={<StackHeader title="Pair sensor" />} footer={<PairingHelp />}>
      <SensorScanner
        key={attemptCount}
        onRetry={() => setAttemptCount(attemptCount + 1)}
        onPaired={() => navigation.replace('Calibration', { isAfterPairing: true })}
      />
    </Screen>
  );
}

function SensorScanner({
  onRetry,
  onPaired,
}: {
  onRetry: () => void;
  onPaired: () => void;
}): ReactNode {
  const { colors } = useTheme();
  const link = useSensorLink();
  const { sensors, problem } = useSensorScan();
  const pairing = useMutation({ mutationFn: (sensor: Advertisement) => link.pairSensor(sensor) });

  if (problem) return <ScanProblemView problem={problem} onRetry={onRetry} />;
  return (
    <>
      <ScanIllustration />
      <Column gap={SPACING.xs}>
        <Text variant="title" role="heading">
          Choose your sensor
        </Text>
        <Text color="textSecondary">
          {'Hold the bat next to your phone.\nThe closest sensor is listed first.'}
        </Text>
        <ErrorText
          message={getErrorMessage(
            pairing.error,
            'Couldn’t connect. Bring the bat closer and try again.',
          )}
        />
      </Column>
      <SectionHeader title={`Nearby · ${sensors.length}`}>
        <Row gap={6}>
          <ActivityIndicator color={colors.accent} />
          <Text variant="caption" color="textSecondary">
            Scanning
          </Text>
        </Row>
      </SectionHeader>
      {sensors.map((sensor, index) => (
        <SensorRow
          key={sensor.deviceId}
          sensor={sensor}
          isClosest={index === 0}
          isPairing={pairing.isPending && pairing.variables.deviceId === sensor.deviceId}
          isDisabled={pairing.isPending}
          onPair={() => pairing.mutate(sensor, { onSuccess: onPaired })}
        />
      ))}
    </>
  );
}
