import type { SpeedUnit } from '@cricket/core/contracts/user';
import { PARAMETERS } from '@cricket/core/swing/parameters';
import { toDisplayValue } from '@cricket/core/swing/units';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { useToday } from '../../ui/useToday';
import { useUser } from '../profile/useUser';
import { CHART_HEIGHT, type ChartData } from '../reports/chart/chartLayout';
import { LineChart } from '../reports/chart/LineChart';
import type { SeriesStyle } from '../reports/chart/seriesStyles';
import type { LoadedSquadReport } from '../reports/reportQueries';
import { formatOptionalValue, formatPeriod, formatPeriodStart } from '../reports/reportText';
import { usePeriodSelection } from '../reports/usePeriodSelection';
import { SeriesSwatch } from './SeriesSwatch';
import { MAX_COLUMN_FONT_SCALE } from './SquadTableHeader';
import type { ChartedPlayer } from './useChartedPlayers';

interface SquadChartProps {
  report: LoadedSquadReport;
  players: ChartedPlayer[];
  /** Shown beside the title. */
  children: ReactNode;
}

function toChartData(
  { periods, query }: LoadedSquadReport,
  players: ChartedPlayer[],
  speedUnit: SpeedUnit,
): ChartData {
  return {
    periodLabels: periods.map((period) => formatPeriodStart(period, query.interval)),
    series: players.map(({ entry, style }) => ({
      style,
      values: entry.averages.map((average) =>
        average === null ? null : toDisplayValue(query.parameter, average, speedUnit),
      ),
    })),
  };
}

function describeEmptyChart({ rows, query }: LoadedSquadReport, chartedCount: number): string {
  if (chartedCount === 0) return 'Tick up to five players to compare them here.';
  if (rows.some(({ shotCount }) => shotCount > 0))
    return 'No shots to show for the ticked players. Tick others below.';
  return query.region === 'all'
    ? 'No shots in these dates. The chart fills in as your players bat.'
    : 'Nobody played a shot to this region in these dates. Try another region.';
}

export function SquadChart({ report, players, children }: SquadChartProps): ReactNode {
  const { speedUnit } = useUser();
  const today = useToday();
  const {
    periods,
    query: { parameter, interval },
  } = report;
  const [selectedIndex, selectPeriod] = usePeriodSelection(periods, periods.length - 1);
  const data = useMemo(() => toChartData(report, players, speedUnit), [report, players, speedUnit]);
  const periodTitle = formatPeriod(periods[selectedIndex], interval, today);
  const readings = players.map(({ entry, style }) => ({
    name: entry.name,
    value: formatOptionalValue(parameter, entry.averages[selectedIndex], speedUnit),
    style,
  }));
  return (
    <View>
      <Row justify="space-between" gap={SPACING.sm}>
        <Text variant="overline" color="textSecondary">
          {periodTitle}
        </Text>
        {children}
      </Row>
      {players.some(({ entry }) => entry.shotCount > 0) ? (
        <>
          <Legend readings={readings} />
          <LineChart
            data={data}
            label={`${PARAMETERS[parameter].label} by ${interval}`}
            selectionText={`${periodTitle}: ${readings.map(({ name, value }) => `${name} ${value}`).join(', ')}`}
            selectedIndex={selectedIndex}
            onSelect={selectPeriod}
          />
        </>
      ) : (
        <EmptyChart message={describeEmptyChart(report, players.length)} />
      )}
    </View>
  );
}

function Legend({
  readings,
}: {
  readings: { name: string; value: string; style: SeriesStyle }[];
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const width = fontScale > MAX_COLUMN_FONT_SCALE ? '100%' : '47%';
  return (
    <Row isWrapping aria-hidden justify="space-between">
      {readings.map(({ name, value, style }) => (
        <Row key={style.color} gap={6} style={[styles.legendItem, { width }]}>
          <SeriesSwatch style={style} hasLine />
          <Text variant="caption" numberOfLines={1} style={styles.legendName}>
            {name}
          </Text>
          <Numeral size="table" value={value} color={style.color} />
        </Row>
      ))}
    </Row>
  );
}

function EmptyChart({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      gap={SPACING.md}
      style={[styles.empty, { backgroundColor: colors.surface }]}
    >
      <Icon source={ChartLine} size={32} color="accent" />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  legendItem: { minHeight: 24 },
  legendName: { flex: 1 },
  empty: { minHeight: CHART_HEIGHT, padding: SPACING.xl, borderRadius: RADII.card },
});
