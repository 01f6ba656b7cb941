import { SQUAD_PERIOD_COUNT } from '@cricket/core/reports/buildSquadRow';
import { getUnitLabel } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import type { LoadedSquadReport } from '../reports/reportQueries';
import { SquadChart } from './SquadChart';
import { SquadTableHeader } from './SquadTableHeader';
import { SquadTableRow } from './SquadTableRow';
import type { SquadTableState } from './useSquadTable';

interface SquadTableProps {
  table: SquadTableState;
  report: LoadedSquadReport;
  regionControl: ReactNode;
}

/** The sortable table of all players, under a chart of the ticked ones. */
export function SquadTable({ table, report, regionControl }: SquadTableProps): ReactNode {
  const navigation = useStackNavigation();
  const { speedUnit } = useUser();
  const { entries, sort, setSort, chartedPlayers, isFull, togglePlayer, clearChart } = table;
  const { parameter, interval } = report.query;
  const unit = getUnitLabel(parameter, speedUnit);
  return (
    <List
      data={entries}
      keyExtractor={({ playerId }) => playerId}
      ListHeaderComponent={
        <Column gap={SPACING.xs}>
          <SquadChart report={report} players={chartedPlayers}>
            {regionControl}
          </SquadChart>
          {isFull && entries.length > chartedPlayers.length && (
            <Row gap={SPACING.sm}>
              <Column flex={1}>
                <Text variant="caption" color="textSecondary" aria-live="polite">
                  The chart holds five players. Untick one to add another.
                </Text>
              </Column>
              <Button isCompact variant="quiet" title="Untick all" onPress={clearChart} />
            </Row>
          )}
          <SquadTableHeader sort={sort} onSort={setSort} />
        </Column>
      }
      ListFooterComponent={
        <Text variant="caption" color="textSecondary" style={{ paddingTop: SPACING.md }}>
          {`Avg is each player’s latest ${interval} with shots${unit && `, in ${unit}`}. Trend is the change over ${SQUAD_PERIOD_COUNT} ${interval}s: an arrow marks a real one, beyond the player’s normal variation.`}
        </Text>
      }
      renderItem={({ item }) => (
        <SquadTableRow
          entry={item}
          parameter={parameter}
          seriesStyle={chartedPlayers.find(({ entry }) => entry === item)?.style}
          isChartFull={isFull}
          onToggle={() => togglePlayer(item.playerId)}
          onOpen={() => navigation.navigate('Report', { ...report.query, playerId: item.playerId })}
        />
      )}
    />
  );
}
