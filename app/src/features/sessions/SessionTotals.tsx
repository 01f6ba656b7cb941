import type { Session } from '@cricket/core/contracts/session';
import { getStrikeRate } from '@cricket/core/sessions/summarizeSession';
import { SPEED_UNIT_LABELS } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Statistic } from '../../ui/Statistic';
import { Text } from '../../ui/Text';
import { GUTTER, SPACING } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import { describeTotal, formatAverage, formatBest, formatScore } from './sessionText';

const SCORE_CHARACTER_WIDTH = 35;
/** Of the four statistics and the gap before them, at the regular text size. */
const STATISTICS_WIDTH = 208;

/** Leads with the score, or with bat speed when the score game is off. */
export function SessionTotals({
  session: { summary, scoringOn },
}: {
  session: Session;
}): ReactNode {
  const { speedUnit } = useUser();
  const scoreWidth = useWindowDimensions().width - 2 * GUTTER - STATISTICS_WIDTH;
  const shotsLabel = summary.shotCount === 1 ? 'Shot' : 'Shots';
  if (!scoringOn) {
    return (
      <Row
        isWrapping
        justify="space-between"
        align="flex-end"
        gap={SPACING.md}
        style={{ paddingTop: SPACING.sm }}
      >
        <Column>
          <Text variant="overline" color="textSecondary">
            Average bat speed
          </Text>
          <Numeral
            size="lead"
            value={formatAverage(summary, 'maxBatSpeed', speedUnit)}
            unit={SPEED_UNIT_LABELS[speedUnit]}
          />
        </Column>
        <Row gap={SPACING.xl}>
          <Statistic label={shotsLabel} value={summary.shotCount} />
          <Statistic
            label="Fastest"
            color="accent"
            value={formatBest(summary, 'maxBatSpeed', speedUnit)}
            unit={SPEED_UNIT_LABELS[speedUnit]}
          />
        </Row>
      </Row>
    );
  }
  return (
    <Row isWrapping style={{ columnGap: SPACING.lg }}>
      <Numeral
        size="summary"
        fitLength={scoreWidth / SCORE_CHARACTER_WIDTH}
        value={formatScore(summary)}
        aria-label={describeTotal(summary)}
      />
      <Row isWrapping justify="space-between" gap={SPACING.md} style={{ flexGrow: 1 }}>
        <Statistic label={shotsLabel} value={summary.shotCount} />
        <Statistic label={summary.fours === 1 ? 'Four' : 'Fours'} value={summary.fours} />
        <Statistic label={summary.sixes === 1 ? 'Six' : 'Sixes'} value={summary.sixes} />
        <Statistic label="Strike rate" value={Math.round(getStrikeRate(summary))} />
      </Row>
    </Row>
  );
}
