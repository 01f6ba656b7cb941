import { DEFAULT_CALIBRATION } from '@cricket/core/swing/batFrame';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useState, type ReactNode } from 'react';
import { observePairedSensor } from '../../database/sensors';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { BatSizeStep } from './BatSizeStep';
import { ShadowDriveStep } from './ShadowDriveStep';

export function CalibrationScreen({ navigation, route }: ScreenProps<'Calibration'>): ReactNode {
  const sensorQuery = useDatabaseQuery(observePairedSensor);
  const [step, setStep] = useState<'batSize' | 'drives'>('batSize');
  const leaveScreen = (): void =>
    route.params?.isAfterPairing
      ? navigation.replace('NewSession', { scheduleItem: route.params.scheduleItem })
      : navigation.goBack();

  if (!sensorQuery.data) {
    return (
      <Screen header={<StackHeader title="Calibrate" />}>
        {sensorQuery.data === null ? (
          <EmptyState
            icon={Bluetooth}
            title="Pair a sensor first"
            message="Calibrating sets up the sensor on your bat."
            action={{ title: 'Pair a sensor', onPress: () => navigation.replace('PairSensor') }}
          />
        ) : (
          <QueryFallback query={sensorQuery} />
        )}
      </Screen>
    );
  }

  const calibration = sensorQuery.data.calibration ?? DEFAULT_CALIBRATION;
  if (step === 'drives') {
    return (
      <ShadowDriveStep
        calibration={calibration}
        onChangeSize={() => setStep('batSize')}
        onLeave={leaveScreen}
      />
    );
  }
  return (
    <BatSizeStep calibration={calibration} onNext={() => setStep('drives')} onSkip={leaveScreen} />
  );
}
