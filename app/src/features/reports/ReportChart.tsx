import type { Goal } from '@cricket/core/contracts/goal';
import type { SpeedUnit } from '@cricket/core/contracts/user';
import { meetsTarget } from '@cricket/core/goals/judgeGoal';
import { toDisplayProgress } from '@cricket/core/goals/goalProgress';
import { formatDecimal, formatDecimalWithUnit, toDisplayTarget } from '@cricket/core/goals/targets';
import { sumBy } from '@cricket/core/math/sumBy';
import { findChartGoal } from '@cricket/core/reports/goalHistory';
import { PARAMETERS, type ParameterName } from '@cricket/core/swing/parameters';
import { formatValue, formatValueWithUnit, toDisplayValue } from '@cricket/core/swing/units';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import { RADII, useTheme } from '../../ui/theme';
import { useToday } from '../../ui/useToday';
import { useUser } from '../profile/useUser';
import { PeriodText } from './chart/ChartLabels';
import { AXIS_WIDTH, type ChartData, type ChartLayout } from './chart/chartLayout';
import { LineChart } from './chart/LineChart';
import { SERIES_STYLES } from './chart/seriesStyles';
import type { LoadedReport } from './reportQueries';
import { formatPeriod, formatPeriodStart } from './reportText';
import { ShotBars } from './ShotBars';

const DOT_SIZE = 14;
const READ_OUT_OFFSET = 32;
const GOAL_LABEL_OFFSET = 20;

function toChartData({ periods, goals, query }: LoadedReport, speedUnit: SpeedUnit): ChartData {
  const convertValue = (value: number): number => toDisplayValue(query.parameter, value, speedUnit);
  const goal = findChartGoal(goals, query.parameter);
  const values = periods.map(({ average }) => (average === null ? null : convertValue(average)));
  return {
    periodLabels: periods.map((period) => formatPeriodStart(period, query.interval)),
    series: [{ values, style: SERIES_STYLES[0] }],
    goalValue: goal && convertValue(goal.target),
  };
}

/** "Goal 100 km/h · 5 to go". */
function describeGoalLine(goal: Goal, average: number | null, speedUnit: SpeedUnit): string {
  const target = formatDecimalWithUnit(goal.parameter, toDisplayTarget(goal, speedUnit), speedUnit);
  const title = goal.comparison === 'atMost' ? `Goal at most ${target}` : `Goal ${target}`;
  if (average === null || meetsTarget(goal, average)) return title;
  const { distance } = toDisplayProgress(goal, average, speedUnit);
  return `${title} · ${formatDecimal(goal.parameter, distance)} to go`;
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
  const { parameter, interval, region } = report.query;
  const period = report.periods[selectedIndex];
  const { average, shotCount } = period;
  const goal = findChartGoal(report.goals, parameter);
  const reading =
    average === null
      ? 'no shots'
      : `${formatValueWithUnit(parameter, average, speedUnit)}, ${formatCount(shotCount, 'shot')}`;
  const shotCounts = report.periods.map((reportPeriod) => reportPeriod.shotCount);
  const totalShotCount = sumBy(report.periods, (reportPeriod) => reportPeriod.shotCount);
  return (
    <LineChart
      data={data}
      label={`${PARAMETERS[parameter].label} by ${interval}, ${formatCount(totalShotCount, 'shot')}`}
      selectionText={`${formatPeriod(period, interval, today)}: ${reading}`}
      selectedIndex={selectedIndex}
      onSelect={onSelect}
      renderOverlay={(layout) => (
        <>
          {goal && (
            <GoalLabel
              layout={layout}
              selectedIndex={selectedIndex}
              goal={goal}
              average={region === 'all' ? average : null}
            />
          )}
          {average !== null && (
            <ReadOut
              layout={layout}
              selectedIndex={selectedIndex}
              parameter={parameter}
              average={average}
            />
          )}
        </>
      )}
      renderFooter={(layout) => (
        <ShotBars layout={layout} shotCounts={shotCounts} selectedIndex={selectedIndex} />
      )}
    />
  );
}

interface OverlayProps {
  layout: ChartLayout;
  selectedIndex: number;
}

/** Sits at the end of the goal line that is further from the read-out. */
function GoalLabel({
  layout,
  selectedIndex,
  goal,
  average,
}: OverlayProps & { goal: Goal; average: number | null }): ReactNode {
  const { speedUnit } = useUser();
  const y = layout.getY(toDisplayValue(goal.parameter, goal.target, speedUnit));
  const isSelectionOnRight = layout.getX(selectedIndex) > (AXIS_WIDTH + layout.width) / 2;
  return (
    <Text
      variant="captionStrong"
      color="secondary"
      align={isSelectionOnRight ? 'left' : 'right'}
      allowFontScaling={false}
      style={[styles.goalLabel, { top: y - GOAL_LABEL_OFFSET }]}
    >
      {describeGoalLine(goal, average, speedUnit)}
    </Text>
  );
}

function ReadOut({
  layout,
  selectedIndex,
  parameter,
  average,
}: OverlayProps & { parameter: ParameterName; average: number }): ReactNode {
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  const y = layout.getY(toDisplayValue(parameter, average, speedUnit));
  return (
    <>
      <View
        style={[
          styles.dot,
          { left: layout.getX(selectedIndex), top: y, backgroundColor: colors.accent },
        ]}
      />
      <PeriodText
        layout={layout}
        periodIndex={selectedIndex}
        variant="button"
        style={{ top: y - READ_OUT_OFFSET }}
      >
        <Text
          variant="button"
          allowFontScaling={false}
          style={{ backgroundColor: colors.background }}
        >
          {formatValue(parameter, average, speedUnit)}
        </Text>
      </PeriodText>
    </>
  );
}

const styles = StyleSheet.create({
  goalLabel: { position: 'absolute', left: AXIS_WIDTH, right: 0 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: RADII.full,
  },
});
