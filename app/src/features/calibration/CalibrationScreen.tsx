import { useState, type ReactNode } from 'react';
import { observePairedSensor } from '../../database/sensors';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import type { ScreenProps } from '../../navigation/routes';
import { StackHeader } from '../../ui/Header';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { BatSizeStep } from './BatSizeStep';
import { ShadowDriveStep } from './ShadowDriveStep';

/** Requires a paired sensor. */
export function CalibrationScreen({ navigation, route }: ScreenProps<'Calibration'>): ReactNode {
  const sensorQuery = useDatabaseQuery(observePairedSensor);
  const [step, setStep] = useState<'batSize' | 'drives'>('batSize');
  const sensor = sensorQuery.data;
  const leaveScreen = (): void =>
    route.params?.isAfterPairing
      ? navigation.replace('NewSession', { scheduleItem: route.params.scheduleItem })
      : navigation.goBack();

  if (!sensor) {
    return (
      <Screen header={<StackHeader title="Calibrate" />}>
        <QueryFallback query={sensorQuery} />
      </Screen>
    );
  }
  if (step === 'batSize') {
    return <BatSizeStep sensor={sensor} onNext={() => setStep('drives')} onSkip={leaveScreen} />;
  }
  return (
    <ShadowDriveStep
      sensor={sensor}
      onChangeSize={() => setStep('batSize')}
      onLeave={leaveScreen}
    />
  );
}
