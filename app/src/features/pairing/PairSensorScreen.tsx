import { useMutation } from '@tanstack/react-query';
import { useReducer, type ReactNode } from 'react';
import { isCalibrated, type PairedSensor } from '../../database/sensors';
import type { ScreenProps } from '../../navigation/routes';
import type { Advertisement } from '../../services/Bluetooth';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useSensorLink } from '../recording/RecordingProvider';
import { PairingHelp } from './PairingHelp';
import { SensorScanner } from './SensorScanner';

export function PairSensorScreen({ navigation, route }: ScreenProps<'PairSensor'>): ReactNode {
  const link = useSensorLink();
  const [scanCount, restartScan] = useReducer((count: number) => count + 1, 0);
  const pairing = useMutation({ mutationFn: (sensor: Advertisement) => link.pairSensor(sensor) });
  const { isFromProfile, scheduleItem } = route.params ?? {};

  function openNextScreen(sensor: PairedSensor): void {
    if (!isCalibrated(sensor))
      navigation.replace('Calibration', { isAfterPairing: !isFromProfile, scheduleItem });
    else if (isFromProfile) navigation.goBack();
    else navigation.replace('NewSession', { scheduleItem });
  }

  return (
    <Screen header={<StackHeader title="Pair sensor" />} footer={<PairingHelp />}>
      <SensorScanner
        key={scanCount}
        pairingDeviceId={pairing.isPending ? pairing.variables.deviceId : null}
        failedDeviceId={pairing.isError ? pairing.variables.deviceId : null}
        onPair={(sensor) => pairing.mutate(sensor, { onSuccess: openNextScreen })}
        onRetry={restartScan}
      />
    </Screen>
  );
}
