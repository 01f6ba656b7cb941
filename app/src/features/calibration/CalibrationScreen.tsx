import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function CalibrationScreen({ navigation, route }: ScreenProps<'Calibration'>): ReactNode {
  const leaveScreen = (): void =>
    route.params?.isAfterPairing ? navigation.replace('NewSession') : navigation.goBack();
  return (
    <Screen header={<StackHeader title="Calibrate" />}>
      <Button variant="quiet" title="Skip" onPress={leaveScreen} />
    </Screen>
  );
}
