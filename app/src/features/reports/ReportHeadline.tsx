import type { Progress } from '@cricket/core/reports/progress';
import { REGION_FILTER_LABELS } from '@cricket/core/reports/regionFilters';
import { getUnitLabel } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useToday } from '../../ui/useToday';
import { useUser } from '../profile/useUser';
import type { LoadedReport } from './reportQueries';
import {
  formatChange,
  formatPeriod,
  formatPeriodAverage,
  formatPeriodStart,
  getRoundedChange,
} from './reportText';
import { getTrendColor, TREND_ICONS, TREND_LABELS } from './trendStyle';

interface TrendSummaryProps {
  report: LoadedReport;
  progress: Progress;
}

export function ReportHeadline({
  report,
  progress,
  selectedIndex,
}: TrendSummaryProps & { selectedIndex: number }): ReactNode {
  const { speedUnit } = useUser();
  const today = useToday();
  const { parameter, interval, region } = report.query;
  const period = report.periods[selectedIndex];
  const title = region === 'all' ? 'Average' : `${REGION_FILTER_LABELS[region]} average`;
  return (
    <Column>
      <Text
        variant="overline"
        color="textSecondary"
      >{`${title} · ${formatPeriod(period, interval, today)}`}</Text>
      <Row align="flex-end" gap={SPACING.sm}>
        <Numeral
          size="lead"
          fitLength={3}
          value={formatPeriodAverage(report, period, speedUnit)}
          unit={period.average === null ? 'no shots' : getUnitLabel(parameter, speedUnit)}
        />
        <TrendSummary report={report} progress={progress} />
      </Row>
    </Column>
  );
}

function TrendSummary({
  report: { periods, trend, query },
  progress,
}: TrendSummaryProps): ReactNode {
  const { speedUnit } = useUser();
  const { parameter, interval } = query;
  const change = getRoundedChange(parameter, progress, speedUnit);
  const amount =
    `${formatChange(parameter, change, speedUnit)} ${getUnitLabel(parameter, speedUnit)}`.trim();
  const color = getTrendColor(parameter, trend);
  const icon = TREND_ICONS[trend];
  return (
    <Column accessible flex={1} align="flex-end" style={{ paddingBottom: SPACING.sm }}>
      {change !== null && (
        <Text
          variant="bodyStrong"
          color={color}
          align="right"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {`${change === 0 ? 'Level' : amount} since ${formatPeriodStart(periods[progress.firstIndex], interval)}`}
        </Text>
      )}
      <Row gap={SPACING.xs}>
        {icon && <Icon source={icon} size={16} color={color} />}
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {TREND_LABELS[trend]}
        </Text>
      </Row>
    </Column>
  );
}
