import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { observePairedSensor } from '../../database/sensors';
import { observeNewestSessions } from '../../database/sessionReads';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useStackNavigation } from '../../navigation/routes';
import { RestoreNotice } from '../../sync/RestoreNotice';
import { SyncFailureBanner } from '../../sync/SyncFailureBanner';
import { useSyncRefreshControl } from '../../sync/useSyncRefreshControl';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { Button, type ButtonProps } from '../../ui/Button';
import { TabHeader } from '../../ui/Header';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { SensorStatusPill } from '../pairing/SensorStatusPill';
import { OwnReportButton } from '../reports/ReportLinks';
import { NoSessionsView } from './NoSessionsView';
import { SessionList } from './SessionList';
import { WeekOverview } from './WeekOverview';

const PAGE_ROW_COUNT = 30;

export function SessionsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const sessionsQuery = useDatabaseQuery(observeNewestSessions, rowCount);
  const sensorQuery = useDatabaseQuery(observePairedSensor);
  const syncStatus = useSyncStatus();
  const refreshControl = useSyncRefreshControl();
  const sessions = sessionsQuery.data;
  const sensor = sensorQuery.data;
  const { isOnline, isRestoring, failureMessage } = syncStatus;

  const header = (
    <TabHeader title="Sessions">
      <SensorStatusPill />
    </TabHeader>
  );
  const mainAction: ButtonProps = sensor
    ? { title: 'New session', icon: Plus, onPress: () => navigation.navigate('NewSession') }
    : { title: 'Pair your bat', icon: Bluetooth, onPress: () => navigation.navigate('PairSensor') };

  if (!sessions || sensor === undefined || isRestoring === null)
    return (
      <Screen header={header}>
        <QueryFallback query={sessions ? sensorQuery : sessionsQuery} />
      </Screen>
    );

  if (sessions.length === 0) {
    return (
      <Screen header={header} isScrollable={false}>
        <NoSessionsView syncStatus={syncStatus} hasSensor={sensor !== null} action={mainAction} />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <SessionList
        sessions={sessions}
        header={
          <Column gap={SPACING.lg}>
            {failureMessage ? <SyncFailureBanner message={failureMessage} /> : null}
            {isRestoring && !failureMessage && <RestoreNotice isOnline={isOnline} />}
            <WeekOverview isRestoring={isRestoring} />
            <Row isWrapping gap={SPACING.sm}>
              <Button {...mainAction} style={{ flexGrow: 10 }} />
              <OwnReportButton />
            </Row>
          </Column>
        }
        getSyncState={syncStatus.getSessionSyncState}
        refreshControl={refreshControl}
        hasNextPage={sessions.length === rowCount}
        onLoadNextPage={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        onOpenSession={({ id }) => navigation.navigate('SessionSummary', { sessionId: id })}
      />
    </Screen>
  );
}
