import type { Session } from '@cricket/core/contracts/session';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { observeRecording } from '../../database/recordings';
import { observePairedSensor } from '../../database/sensors';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { Banner } from '../../ui/Banner';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { BluetoothBanner } from './BluetoothBanner';
import { CountdownRing } from './CountdownRing';
import { RECONNECT_TIMEOUT_MS } from './link/Reconnector';
import { useRecorder, useSensorLink } from './RecordingProvider';
import { describeLostShots, PROBLEM_TEXTS, STORAGE_FAILURE_TEXT } from './recordingText';

/** Says which shots an ended session lacks. Renders nothing if it is complete, or from another phone. */
export function RecordingNotices({ session }: { session: Session }): ReactNode {
  const { data: recording } = useDatabaseQuery(observeRecording, session.id);
  const { data: sensor } = useDatabaseQuery(observePairedSensor);
  const { status } = useStore(useSensorLink().store);
  const { isFailing } = useStore(useRecorder().storageStore);
  if (!recording) return null;

  const { isOpen, hasTimedOut, wasConnectedAtStop, hasSensorRebooted, lostShotCount } = recording;
  const canReconnect = status !== 'connected' && sensor?.id === session.sensorId;
  const isAwaitingSensor = isOpen && !wasConnectedAtStop && canReconnect;
  const isAwaitingStorage = isOpen && isFailing;
  if (!(isAwaitingStorage || isAwaitingSensor || hasSensorRebooted || lostShotCount > 0))
    return null;
  return (
    <Column gap={SPACING.sm} style={styles.notices}>
      {isAwaitingStorage && <Banner icon={TriangleAlert} {...STORAGE_FAILURE_TEXT} />}
      {isAwaitingSensor && (
        <BluetoothBanner fallback={<AwaitingSensorBanner hasTimedOut={hasTimedOut} />} />
      )}
      {hasSensorRebooted && (
        <Notice icon={TriangleAlert} isHighlighted={false} {...PROBLEM_TEXTS.sensorRebooted} />
      )}
      {lostShotCount > 0 && (
        <Notice icon={TriangleAlert} isHighlighted={false} {...describeLostShots(lostShotCount)} />
      )}
    </Column>
  );
}

function AwaitingSensorBanner({ hasTimedOut }: { hasTimedOut: boolean }): ReactNode {
  const link = useSensorLink();
  const linkState = useStore(link.store);
  const isReconnecting = linkState.status === 'reconnecting';
  return (
    <Banner
      icon={BluetoothOff}
      title={hasTimedOut ? 'Ended without the sensor' : 'Sensor not connected'}
      message="Any shots still on it are added when it reconnects."
      action={
        isReconnecting ? undefined : { title: 'Reconnect', onPress: () => link.reconnectSensor() }
      }
    >
      {isReconnecting && (
        <CountdownRing deadline={linkState.deadline} durationMs={RECONNECT_TIMEOUT_MS} />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({ notices: { paddingVertical: SPACING.sm } });
