import type { ReportPeriod } from '@cricket/core/contracts/report';
import type { SpeedUnit } from '@cricket/core/contracts/user';
import { meetsTarget } from '@cricket/core/goals/judgeGoal';
import { findPeriodGoal } from '@cricket/core/reports/goalHistory';
import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import { Row } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { describeShortfall, formatTarget } from '../goals/goalText';
import { useUser } from '../profile/useUser';
import { GOAL_LINE } from './chart/seriesStyles';
import type { LoadedReport } from './reportQueries';

const SWATCH = { width: 25, height: 2 };

interface GoalLegendProps {
  report: LoadedReport;
  period: ReportPeriod;
}

/** "Goal 100 km/h · 5 to go". A goal is judged on all shots, so one region has no shortfall. */
function describePeriodGoal({ report, period }: GoalLegendProps, speedUnit: SpeedUnit): string {
  const { parameter, interval, region } = report.query;
  const goal = findPeriodGoal(report.goals, parameter, period);
  if (!goal) return `No goal that ${interval}`;
  const title = `Goal ${goal.comparison === 'atMost' ? 'at most ' : ''}${formatTarget(goal, speedUnit)}`;
  const { average } = period;
  if (region !== 'all' || average === null || meetsTarget(goal, average)) return title;
  return `${title} · ${describeShortfall(goal, average, speedUnit)}`;
}

/** Names the goal line at `period`. It stands outside the plot, where no data can cover it. */
export function GoalLegend(props: GoalLegendProps): ReactNode {
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  return (
    <Row gap={SPACING.sm} style={{ paddingTop: SPACING.xs }}>
      <Svg {...SWATCH}>
        <Line
          x2={SWATCH.width}
          y1={SWATCH.height / 2}
          y2={SWATCH.height / 2}
          stroke={colors.secondary}
          strokeWidth={GOAL_LINE.strokeWidth}
          strokeDasharray={GOAL_LINE.dashIntervals}
        />
      </Svg>
      <Text
        variant="captionStrong"
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {describePeriodGoal(props, speedUnit)}
      </Text>
    </Row>
  );
}
