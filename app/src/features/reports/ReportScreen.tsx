import { createReportTable } from '@cricket/core/reports/createReportTable';
import { useReducer, type ReactNode } from 'react';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import type { ScreenProps } from '../../navigation/routes';
import { StackHeader } from '../../ui/Header';
import { QueryView, type QueryState } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { useToday } from '../../ui/useToday';
import { usePlayers } from '../coaching/playerQueries';
import { StaleDataBanner } from '../coaching/StaleDataBanner';
import { UnlinkedPlayerScreen } from '../coaching/UnlinkedPlayerScreen';
import { ExportButton } from '../export/ExportButton';
import { useUser } from '../profile/useUser';
import { ChoosePlayerButton } from './ChoosePlayerButton';
import { LoadingOverlay } from './LoadingOverlay';
import { RangeControls, type QueryControlProps } from './RangeControls';
import { ReportBody } from './ReportBody';
import { ReportControls } from './ReportControls';
import { observeOwnReport, usePlayerReport, type LoadedReport } from './reportQueries';
import { DEFAULT_REPORT_QUERY, updateReportQuery } from './reportRanges';
import { formatRange } from './reportText';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactNode {
  const { playerId, ...initialFields } = route.params ?? {};
  const [query, changeQuery] = useReducer(
    updateReportQuery,
    updateReportQuery(DEFAULT_REPORT_QUERY, initialFields),
  );
  if (!playerId) return <OwnReport query={query} onChange={changeQuery} />;
  return (
    // The key keeps one player's figures from standing in while another's load.
    <PlayerReport
      key={playerId}
      playerId={playerId}
      query={query}
      onChange={changeQuery}
      onChangePlayer={(id) => navigation.setParams({ playerId: id })}
    />
  );
}

function OwnReport(props: QueryControlProps): ReactNode {
  const { displayName } = useUser();
  const result = useDatabaseQuery(observeOwnReport, props.query, useToday());
  return <ReportView {...props} title="Your report" playerName={displayName} result={result} />;
}

interface PlayerReportProps extends QueryControlProps {
  playerId: string;
  onChangePlayer: (playerId: string) => void;
}

function PlayerReport({ playerId, onChangePlayer, ...props }: PlayerReportProps): ReactNode {
  const playersQuery = usePlayers();
  const result = usePlayerReport(playerId, props.query);
  const player = playersQuery.data?.find(({ id }) => id === playerId);
  if (!player) return <UnlinkedPlayerScreen playersQuery={playersQuery} />;
  return (
    <ReportView
      {...props}
      title={player.displayName}
      playerName={player.displayName}
      result={result}
      action={<ChoosePlayerButton playerId={playerId} onChange={onChangePlayer} />}
      banner={<StaleDataBanner query={result} />}
    />
  );
}

interface ReportViewProps extends QueryControlProps {
  title: string;
  playerName: string;
  result: QueryState<LoadedReport> & { isPlaceholderData?: boolean };
  action?: ReactNode;
  banner?: ReactNode;
}

function ReportView({
  title,
  playerName,
  result,
  action,
  banner,
  ...controlProps
}: ReportViewProps): ReactNode {
  const { speedUnit } = useUser();
  const report = result.data;
  const header = (
    <StackHeader title={title} subtitle={report && formatRange(report.periods)}>
      {report?.periods.some(({ shotCount }) => shotCount > 0) && (
        <ExportButton
          label="Export report"
          createTable={() => createReportTable(report, { ...report.query, playerName, speedUnit })}
        />
      )}
      {action}
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <Column gap={SPACING.xs} style={{ flexGrow: 1, paddingTop: SPACING.xs }}>
        {banner}
        <ReportControls {...controlProps} />
        <RangeControls {...controlProps} />
        <QueryView query={result}>
          {(loaded) => (
            <LoadingOverlay isLoading={Boolean(result.isPlaceholderData)}>
              <ReportBody report={loaded} />
            </LoadingOverlay>
          )}
        </QueryView>
      </Column>
    </Screen>
  );
}
