import type { SpeedUnit } from '@cricket/core/contracts/user';
import { sumBy } from '@cricket/core/math/sumBy';
import { findPeriodGoal } from '@cricket/core/reports/goalHistory';
import { PARAMETERS } from '@cricket/core/swing/parameters';
import { getUnitLabel, toDisplayValue } from '@cricket/core/swing/units';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import { RADII, useTheme } from '../../ui/theme';
import { useToday } from '../../ui/useToday';
import { useUser } from '../profile/useUser';
import { PeriodText } from './chart/ChartLabels';
import type { ChartData, ChartLayout } from './chart/chartLayout';
import { LineChart } from './chart/LineChart';
import { SERIES_STYLES } from './chart/seriesStyles';
import { GoalLegend } from './GoalLegend';
import type { LoadedReport } from './reportQueries';
import { formatPeriod, formatPeriodAverage, formatPeriodStart } from './reportText';
import { ShotBars } from './ShotBars';

const DOT_SIZE = 14;
/** In periods narrower than `minPeriodWidth`, the text would cover the neighbouring points. */
const READ_OUT = { offset: 32, characterWidth: 12, minPeriodWidth: 20 };

function toChartData({ periods, goals, query }: LoadedReport, speedUnit: SpeedUnit): ChartData {
  const convertValue = (value: number | null): number | null =>
    value === null ? null : toDisplayValue(query.parameter, value, speedUnit);
  return {
    periodLabels: periods.map((period) => formatPeriodStart(period, query.interval)),
    series: [
      { values: periods.map(({ average }) => convertValue(average)), style: SERIES_STYLES[0] },
    ],
    goalValues: periods.map((period) =>
      convertValue(findPeriodGoal(goals, query.parameter, period)?.target ?? null),
    ),
  };
}

interface ReportChartProps {
  report: LoadedReport;
  selectedIndex: number;
  onSelect: (periodIndex: number) => void;
}

/** At least one period of `report` must have shots. */
export function ReportChart({ report, selectedIndex, onSelect }: ReportChartProps): ReactNode {
  const { speedUnit } = useUser();
  const today = useToday();
  const data = useMemo(() => toChartData(report, speedUnit), [report, speedUnit]);
  const { parameter, interval } = report.query;
  const period = report.periods[selectedIndex];
  const value = data.series[0].values[selectedIndex];
  const valueText = formatPeriodAverage(report, period, speedUnit);
  const valueWithUnit = `${valueText} ${getUnitLabel(parameter, speedUnit)}`.trim();
  const reading =
    value === null ? 'no shots' : `${valueWithUnit}, ${formatCount(period.shotCount, 'shot')}`;
  const shotCounts = report.periods.map(({ shotCount }) => shotCount);
  const totalShotCount = sumBy(report.periods, ({ shotCount }) => shotCount);
  const hasGoalLine = data.goalValues?.some((goalValue) => goalValue !== null);
  return (
    <>
      {hasGoalLine && <GoalLegend report={report} period={period} />}
      <LineChart
        data={data}
        label={`${PARAMETERS[parameter].label} by ${interval}, ${formatCount(totalShotCount, 'shot')}`}
        selectionText={`${formatPeriod(period, interval, today)}: ${reading}`}
        selectedIndex={selectedIndex}
        onSelect={onSelect}
        renderOverlay={(layout) =>
          value !== null && (
            <ReadOut layout={layout} periodIndex={selectedIndex} value={value} text={valueText} />
          )
        }
        renderFooter={(layout) => (
          <ShotBars layout={layout} shotCounts={shotCounts} selectedIndex={selectedIndex} />
        )}
      />
    </>
  );
}

interface ReadOutProps {
  layout: ChartLayout;
  periodIndex: number;
  /** In display units. */
  value: number;
  text: string;
}

function ReadOut({ layout, periodIndex, value, text }: ReadOutProps): ReactNode {
  const { colors } = useTheme();
  const y = layout.getY(value);
  return (
    <>
      <View
        style={[
          styles.dot,
          { left: layout.getX(periodIndex), top: y, backgroundColor: colors.accent },
        ]}
      />
      {layout.periodWidth >= READ_OUT.minPeriodWidth && (
        <PeriodText
          layout={layout}
          periodIndex={periodIndex}
          width={READ_OUT.characterWidth * text.length}
          variant="button"
          style={{ top: y - READ_OUT.offset }}
        >
          <Text
            variant="button"
            allowFontScaling={false}
            style={{ backgroundColor: colors.background }}
          >
            {text}
          </Text>
        </PeriodText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: RADII.full,
  },
});
