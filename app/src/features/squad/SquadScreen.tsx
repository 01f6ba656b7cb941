import type { SquadQuery } from '@cricket/core/contracts/report';
import { ATTENTION_QUERY } from '@cricket/core/reports/attention';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { GUTTER, SPACING } from '../../ui/theme';
import { usePlayers } from '../coaching/playerQueries';
import { StaleDataBanner } from '../coaching/StaleDataBanner';
import { RegionPill } from '../reports/FilterPill';
import { LoadingOverlay } from '../reports/LoadingOverlay';
import { ReportControls } from '../reports/ReportControls';
import { useSquadReport } from '../reports/reportQueries';
import { formatRange } from '../reports/reportText';
import { SquadTable } from './SquadTable';
import { useSquadTable } from './useSquadTable';

export function SquadScreen(): ReactNode {
  const navigation = useStackNavigation();
  const [query, setQuery] = useState(ATTENTION_QUERY);
  const playersQuery = usePlayers();
  const result = useSquadReport(query);
  const [players, report] = [playersQuery.data, result.data];
  const table = useSquadTable(players, report);
  const changeQuery = (changes: Partial<SquadQuery>): void => setQuery({ ...query, ...changes });
  const regionControl = (
    <RegionPill value={query.region} onChange={(region) => changeQuery({ region })} />
  );
  const header = (
    <>
      <StackHeader
        title="Squad"
        subtitle={report?.rows.length ? formatRange(report.periods) : undefined}
      />
      <Column style={styles.controls}>
        <StaleDataBanner query={result} />
        <ReportControls query={query} onChange={changeQuery} />
      </Column>
    </>
  );

  if (!players || !report)
    return (
      <Screen header={header}>
        <Column align="flex-end">{regionControl}</Column>
        <QueryFallback query={players ? result : playersQuery} />
      </Screen>
    );

  if (report.rows.length === 0)
    return (
      <Screen header={<StackHeader title="Squad" />}>
        <EmptyState
          icon={Users}
          title="No players to compare"
          message="Players who link to you are ranked and charted here, on any parameter."
          action={{
            title: 'Invite a player',
            icon: UserPlus,
            onPress: () => navigation.navigate('Invites'),
          }}
        />
      </Screen>
    );

  return (
    <Screen header={header} isScrollable={false}>
      <LoadingOverlay isLoading={result.isPlaceholderData}>
        <SquadTable table={table} report={report} regionControl={regionControl} />
      </LoadingOverlay>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
