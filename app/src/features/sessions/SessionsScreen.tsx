import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { observePairedSensor } from '../../database/sensors';
import { observeNewestSessions } from '../../database/sessionReads';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useStackNavigation } from '../../navigation/routes';
import { Button, type ButtonProps } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { StumpsIllustration } from '../../ui/illustrations/StumpsIllustration';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { SensorStatusPill } from '../pairing/SensorStatusPill';
import { SessionList } from './SessionList';
import { WeekOverview } from './WeekOverview';

const PAGE_ROW_COUNT = 30;

export function SessionsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const sessionsQuery = useDatabaseQuery(observeNewestSessions, rowCount);
  const { data: sensor } = useDatabaseQuery(observePairedSensor);
  const sessions = sessionsQuery.data;

  const header = (
    <TabHeader title="Sessions">
      <SensorStatusPill />
    </TabHeader>
  );
  const mainAction: ButtonProps = sensor
    ? { title: 'New session', icon: Plus, onPress: () => navigation.navigate('NewSession') }
    : { title: 'Pair your bat', icon: Bluetooth, onPress: () => navigation.navigate('PairSensor') };

  if (!sessions)
    return (
      <Screen header={header}>
        <QueryFallback query={sessionsQuery} />
      </Screen>
    );

  if (sessions.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<StumpsIllustration />}
          title={
            sensor
              ? 'No sessions yet – your bat is ready'
              : 'No sessions yet – pair your bat to start'
          }
          message="See your bat speed, a 3D replay and the runs you would have scored, for every shot."
          action={mainAction}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <SessionList
        sessions={sessions}
        header={
          <Column gap={SPACING.lg}>
            <WeekOverview />
            <Button {...mainAction} />
          </Column>
        }
        hasNextPage={sessions.length === rowCount}
        onLoadNextPage={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        onOpenSession={({ id }) => navigation.navigate('SessionSummary', { sessionId: id })}
      />
    </Screen>
  );
}
