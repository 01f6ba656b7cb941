import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useState, type ReactNode } from 'react';
import { observePairedSensor } from '../../database/sensors';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { useSensorLink } from '../recording/RecordingProvider';
import { formatBattery } from './battery';

export function SensorSettings(): ReactNode {
  const navigation = useStackNavigation();
  const link = useSensorLink();
  const { data: sensor } = useDatabaseQuery(observePairedSensor);
  const [isConfirming, setIsConfirming] = useState(false);
  const openPairing = (): void => navigation.navigate('PairSensor', { isFromProfile: true });
  return (
    <>
      {sensor && (
        <>
          <ListRow
            icon={Bluetooth}
            title={sensor.name}
            subtitle={`Battery ${formatBattery(sensor.lastBattery)} · Firmware ${sensor.firmware}`}
            trailing={
              <Button
                variant="link"
                title="Forget"
                onPress={() => setIsConfirming(true)}
                style={{ paddingHorizontal: 0 }}
              />
            }
          />
          <ListRow icon={ArrowLeftRight} title="Change sensor" onPress={openPairing} />
        </>
      )}
      {sensor === null && (
        <ListRow
          icon={Bluetooth}
          title="Pair a sensor"
          subtitle="No sensor is paired with this phone"
          onPress={openPairing}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Forget this sensor?"
          message="Your sessions stay. You’ll need to pair a sensor before you bat again."
          confirmTitle="Forget sensor"
          onConfirm={() => link.forgetSensor()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
