import type { GoalHistory } from '@cricket/core/contracts/report';
import { getMetPercentage, tallyGoals, tallyResults } from '@cricket/core/reports/goalHistory';
import { PARAMETERS } from '@cricket/core/swing/parameters';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../ui/CheckMark';
import { formatCount } from '../../ui/format';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { describeGoalRule } from '../goals/goalText';
import { useUser } from '../profile/useUser';

const DOT_SIZES = { ticked: 18, plain: 10 };
/** A longer history has small dots, filled or hollow, in place of ticks. */
const MAX_TICKED_DOT_COUNT = 42;

export function GoalsMetCard({ goals }: { goals: GoalHistory[] }): ReactNode {
  const { colors } = useTheme();
  const tally = tallyGoals(goals);
  const percentage = getMetPercentage(tally);
  const emptyText =
    goals.length === 0
      ? 'No goals in these dates. Set one in the Goals tab.'
      : 'Nothing judged yet. A result appears when a goal’s session, day or month ends.';
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Row accessible gap={SPACING.sm} style={styles.heading}>
        <Column flex={1}>
          <Text variant="heading" role="heading">
            Goals met
          </Text>
          <Text variant="caption" color="textSecondary">
            {percentage === null
              ? emptyText
              : `${tally.metCount} of ${formatCount(tally.judgedCount, 'result')}`}
          </Text>
        </Column>
        {percentage !== null && <Numeral size="card" value={`${percentage}%`} />}
      </Row>
      {goals
        .filter(({ results }) => results.length > 0)
        .map((history) => (
          <GoalResultsRow key={history.goal.id} {...history} />
        ))}
    </View>
  );
}

function GoalResultsRow({ goal, results }: GoalHistory): ReactNode {
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  const { metCount, judgedCount } = tallyResults(results);
  const title = PARAMETERS[goal.parameter].label;
  const rule = describeGoalRule(goal, speedUnit);
  return (
    <Column
      accessible
      aria-label={`${title}, ${rule}: ${metCount} of ${judgedCount} met`}
      gap={SPACING.sm}
      style={[styles.row, { borderTopColor: colors.divider }]}
    >
      <Row gap={SPACING.sm}>
        <Row isWrapping flex={1} align="baseline" style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {rule}
          </Text>
        </Row>
        <Numeral size="table" value={`${metCount}/${judgedCount}`} />
      </Row>
      <Row isWrapping gap={SPACING.xs}>
        {results.map(({ isMet }, index) => (
          <ResultDot key={index} isMet={isMet} isTicked={judgedCount <= MAX_TICKED_DOT_COUNT} />
        ))}
      </Row>
    </Column>
  );
}

function ResultDot({ isMet, isTicked }: { isMet: boolean; isTicked: boolean }): ReactNode {
  const { colors } = useTheme();
  const size = isTicked ? DOT_SIZES.ticked : DOT_SIZES.plain;
  if (isMet && isTicked) return <CheckMark size={size} />;
  const paint = isMet
    ? { backgroundColor: colors.accent }
    : { borderColor: colors.border, borderWidth: 1.5 };
  return <View style={[paint, { width: size, height: size, borderRadius: RADII.full }]} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderRadius: RADII.card },
  heading: { paddingVertical: SPACING.md },
  row: { paddingVertical: SPACING.md, borderTopWidth: 1 },
  titles: { columnGap: SPACING.sm },
});
