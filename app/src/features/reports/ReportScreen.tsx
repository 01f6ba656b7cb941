import { createReportTable } from '@cricket/core/reports/createReportTable';
import Users from 'lucide-react-native/icons/users';
import { useReducer, useState, type ReactNode } from 'react';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import type { ScreenProps } from '../../navigation/routes';
import { StackHeader } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { OptionSheet } from '../../ui/OptionSheet';
import { QueryView, type QueryState } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { useToday } from '../../ui/useToday';
import { usePlayers } from '../coaching/playerQueries';
import { UnlinkedPlayerScreen } from '../coaching/UnlinkedPlayerScreen';
import { ExportButton } from '../export/ExportButton';
import { useUser } from '../profile/useUser';
import { RangeControls, type QueryControlProps } from './RangeControls';
import { ReportBody } from './ReportBody';
import { ReportControls } from './ReportControls';
import { observeOwnReport, usePlayerReport, type LoadedReport } from './reportQueries';
import { DEFAULT_REPORT_QUERY, updateReportQuery } from './reportRanges';
import { formatRange } from './reportText';
import { StaleReportBanner } from './StaleReportBanner';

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
  const [isChoosing, setIsChoosing] = useState(false);
  const players = playersQuery.data ?? [];
  const player = players.find(({ id }) => id === playerId);
  if (!player) return <UnlinkedPlayerScreen playersQuery={playersQuery} />;
  return (
    <>
      <ReportView
        {...props}
        title={player.displayName}
        playerName={player.displayName}
        result={result}
        action={
          <IconButton icon={Users} label="Choose player" onPress={() => setIsChoosing(true)} />
        }
        banner={<StaleReportBanner result={result} />}
      />
      {isChoosing && (
        <OptionSheet
          label="Player"
          options={players.map(({ id, displayName }) => ({ value: id, title: displayName }))}
          value={playerId}
          onChange={onChangePlayer}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

interface ReportViewProps extends QueryControlProps {
  title: string;
  playerName: string;
  result: QueryState<LoadedReport>;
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
        <QueryView query={result}>{(loaded) => <ReportBody report={loaded} />}</QueryView>
      </Column>
    </Screen>
  );
}
