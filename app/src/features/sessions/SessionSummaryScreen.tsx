import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { Session } from '@cricket/core/contracts/session';
import { getFieldSetup } from '@cricket/core/scoring/fieldSetups';
import { useState, type ReactNode } from 'react';
import { FallbackScreen } from '../../navigation/FallbackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount, formatDay, formatMinutes } from '../../ui/format';
import { StackHeader } from '../../ui/Header';
import { BatIcon } from '../../ui/illustrations/BatIcon';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { useToday } from '../../ui/useToday';
import { ChaseResult } from '../chase/ChaseResult';
import { ExportSessionButton } from '../export/ExportSessionButton';
import { WagonWheel } from '../field/WagonWheel';
import { InsightCard } from '../insights/InsightCard';
import { ConversationRow } from '../liveCoaching/chat/ConversationRow';
import { RecordingNotices } from '../recording/RecordingNotices';
import { SharedVideosRow } from '../sharing/viewing/SharedVideosRow';
import { ShotRow } from '../shots/ShotRow';
import { AveragesTable } from './AveragesTable';
import { DeleteSessionButton } from './DeleteSessionButton';
import { getSessionTitle } from './sessionText';
import { SessionTotals } from './SessionTotals';
import { useSessionWithShots } from './useSessionWithShots';

function formatSubtitle(
  { localDate, state, startedAt, endedAt, scoringOn, fieldSetupId }: Session,
  today: LocalDate,
): string {
  const stateText = state === 'live' ? 'In progress' : 'Not finished';
  const duration = endedAt === null ? stateText : formatMinutes(endedAt - startedAt);
  const field = scoringOn && `${getFieldSetup(fieldSetupId).name} field`;
  return [formatDay(localDate, today), duration, field].filter(Boolean).join(' · ');
}

export function SessionSummaryScreen({
  navigation,
  route,
}: ScreenProps<'SessionSummary'>): ReactNode {
  const today = useToday();
  const query = useSessionWithShots(route.params);
  const [section, setSection] = useState<'averages' | 'shots'>('averages');
  if (!query.data) return <FallbackScreen title="Session" query={query} />;

  const { session, shots } = query.data;
  const header = (
    <StackHeader title={getSessionTitle(session)} subtitle={formatSubtitle(session, today)}>
      <ExportSessionButton session={session} shots={shots} />
      {!route.params.playerId && <DeleteSessionButton session={session} />}
    </StackHeader>
  );
  const videosRow = route.params.playerId && session.videoOn && (
    <SharedVideosRow playerId={session.playerId} sessionId={session.id} />
  );

  if (session.summary.shotCount === 0) {
    return (
      <Screen header={header}>
        <RecordingNotices session={session} />
        <EmptyState
          icon={BatIcon}
          title="No shots recorded"
          message="Slow practice movements don’t count. Next time, check that the sensor is connected and play a full stroke."
        />
        {videosRow}
        {session.sharedLive && <ConversationRow session={session} shots={shots} />}
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <List
        data={section === 'shots' ? shots : []}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Column gap={SPACING.sm} style={{ paddingBottom: SPACING.md }}>
            <RecordingNotices session={session} />
            <SessionTotals session={session} />
            <ChaseResult session={session} shots={shots} />
            {session.scoringOn && <WagonWheel session={session} scores={shots} />}
            <InsightCard session={session} shots={shots} />
            {videosRow}
            {session.sharedLive && <ConversationRow session={session} shots={shots} />}
            <SegmentedControl
              label="Details"
              options={[
                { value: 'averages', title: 'Averages and bests' },
                { value: 'shots', title: formatCount(shots.length, 'shot') },
              ]}
              value={section}
              onChange={setSection}
            />
          </Column>
        }
        ListFooterComponent={section === 'averages' ? <AveragesTable {...session} /> : null}
        renderItem={({ item, index }) => (
          <ShotRow
            session={session}
            shot={item}
            shotNumber={index + 1}
            onPress={() => navigation.navigate('ShotDetail', { ...route.params, shotId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
