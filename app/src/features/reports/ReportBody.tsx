import { measureProgress, type Progress } from '@cricket/core/reports/progress';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { SPACING } from '../../ui/theme';
import { GoalsMetCard } from './GoalsMetCard';
import { ReportChart } from './ReportChart';
import { ReportHeadline } from './ReportHeadline';
import type { LoadedReport } from './reportQueries';
import { usePeriodSelection } from './usePeriodSelection';

export function ReportBody({ report }: { report: LoadedReport }): ReactNode {
  const progress = measureProgress(report.periods.map(({ average }) => average));
  const isFiltered = report.query.region !== 'all';
  if (!progress)
    return (
      <EmptyState
        icon={ChartLine}
        title={isFiltered ? 'No shots to this\u00A0region' : 'No shots in these\u00A0dates'}
        message={`Try other dates${isFiltered ? ' or another region' : ''}. The report fills in as new sessions are recorded.`}
      />
    );
  return (
    <>
      <PeriodAverages report={report} progress={progress} />
      <GoalsMetCard goals={report.goals} />
    </>
  );
}

/** Holds the selection, so that a drag on the chart does not render the goal dots again. */
function PeriodAverages({
  report,
  progress,
}: {
  report: LoadedReport;
  progress: Progress;
}): ReactNode {
  const [selectedIndex, selectPeriod] = usePeriodSelection(report.periods, progress.latestIndex);
  return (
    <View style={{ paddingTop: SPACING.sm, paddingBottom: SPACING.lg }}>
      <ReportHeadline report={report} progress={progress} selectedIndex={selectedIndex} />
      <ReportChart report={report} selectedIndex={selectedIndex} onSelect={selectPeriod} />
    </View>
  );
}
