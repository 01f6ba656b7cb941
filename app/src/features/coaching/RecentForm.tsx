import type { Session } from '@cricket/core/contracts/session';
import { EMPTY_STATISTICS, mergeStatistics } from '@cricket/core/sessions/statistics';
import { SPEED_UNIT_LABELS } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Statistic } from '../../ui/Statistic';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import { formatAverage, formatBest } from '../sessions/sessionText';

const RECENT_SESSION_COUNT = 5;

/** `sessions` must be newest first. Renders nothing without shots. */
export function RecentForm({ sessions }: { sessions: Session[] }): ReactNode {
  const { speedUnit } = useUser();
  const summaries = sessions.slice(0, RECENT_SESSION_COUNT).map(({ summary }) => summary);
  const statistics = summaries.reduce(mergeStatistics, EMPTY_STATISTICS);
  if (statistics.shotCount === 0) return null;
  const period = summaries.length === 1 ? 'last session' : `last ${summaries.length} sessions`;
  const unit = SPEED_UNIT_LABELS[speedUnit];
  return (
    <Column style={{ paddingTop: SPACING.md, paddingBottom: SPACING.sm }}>
      <Text variant="overline" color="textSecondary">{`Average bat speed · ${period}`}</Text>
      <Row isWrapping justify="space-between">
        <Numeral
          size="lead"
          value={formatAverage(statistics, 'maxBatSpeed', speedUnit)}
          unit={unit}
        />
        <Row gap={SPACING.xl} style={{ paddingTop: SPACING.lg }}>
          <Statistic
            label="Fastest"
            value={formatBest(statistics, 'maxBatSpeed', speedUnit)}
            unit={unit}
            color="accent"
          />
          <Statistic label="Shots" value={statistics.shotCount} />
        </Row>
      </Row>
    </Column>
  );
}
