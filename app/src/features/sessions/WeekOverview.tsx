import { getWeekDates } from '@cricket/core/calendar/localDate';
import type { Session } from '@cricket/core/contracts/session';
import type { ShotStatistics } from '@cricket/core/contracts/summary';
import { EMPTY_STATISTICS, mergeStatistics } from '@cricket/core/sessions/statistics';
import { SPEED_UNIT_LABELS } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { observeFastestSession, observeSessionsBetween } from '../../database/sessionReads';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Statistic } from '../../ui/Statistic';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useToday } from '../../ui/useToday';
import { useUser } from '../profile/useUser';
import { formatAverage, formatBest } from './sessionText';
import { WeekBars } from './WeekBars';

function sumStatistics(sessions: Session[]): ShotStatistics {
  return sessions.reduce((total, { summary }) => mergeStatistics(total, summary), EMPTY_STATISTICS);
}

/** While `isRestoring`, an older and faster session may still arrive. */
export function WeekOverview({ isRestoring }: { isRestoring: boolean }): ReactNode {
  const { speedUnit } = useUser();
  const today = useToday();
  const weekDates = getWeekDates(today);
  const { data: sessions = [] } = useDatabaseQuery(
    observeSessionsBetween,
    weekDates[0],
    weekDates[6],
  );
  const { data: fastestSession } = useDatabaseQuery(observeFastestSession);

  const week = sumStatistics(sessions);
  const scoredSessions = sessions.filter(({ scoringOn }) => scoringOn);
  const shotCounts = weekDates.map(
    (date) => sumStatistics(sessions.filter(({ localDate }) => localDate === date)).shotCount,
  );
  const hasPersonalBest = !isRestoring && sessions.some(({ id }) => id === fastestSession?.id);
  const unit = SPEED_UNIT_LABELS[speedUnit];

  return (
    <Column gap={SPACING.sm}>
      <Row justify="space-between" align="flex-end" gap={SPACING.sm}>
        <Column>
          <Text variant="overline" color="textSecondary">
            This week
          </Text>
          <Numeral
            size="lead"
            fitLength={2.8}
            value={week.shotCount}
            unit={week.shotCount === 1 ? 'shot' : 'shots'}
          />
        </Column>
        <WeekBars shotCounts={shotCounts} todayIndex={weekDates.indexOf(today)} />
      </Row>
      <Row isWrapping justify="space-between" gap={SPACING.sm}>
        {scoredSessions.length > 0 ? (
          <Statistic label="Runs scored" value={sumStatistics(scoredSessions).totalRuns} />
        ) : (
          <Statistic
            label={sessions.length === 1 ? 'Session' : 'Sessions'}
            value={sessions.length}
          />
        )}
        <Statistic
          label="Average speed"
          value={formatAverage(week, 'maxBatSpeed', speedUnit)}
          unit={unit}
        />
        <Statistic
          label={hasPersonalBest ? 'New personal best' : 'Best speed'}
          color={hasPersonalBest ? 'accent' : 'textPrimary'}
          value={formatBest(week, 'maxBatSpeed', speedUnit)}
          unit={unit}
        />
      </Row>
    </Column>
  );
}
