import { toDayNumber } from '@cricket/core/calendar/dayNumber';
import type { GoalHistory } from '@cricket/core/contracts/report';
import { getMetPercentage, tallyGoals, tallyResults } from '@cricket/core/reports/goalHistory';
import { PARAMETERS } from '@cricket/core/swing/parameters';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckCircle } from '../../ui/CheckCircle';
import { formatCount } from '../../ui/format';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { describeGoalRule } from '../goals/goalText';
import { useUser } from '../profile/useUser';

/** One line on the narrowest display. */
const MAX_DOT_COUNT = 10;
const MAX_ROW_COUNT = 12;

/** Returns the goals with the most recent results, in their given order. Each must have a result. */
function selectRecentGoals(goals: GoalHistory[]): GoalHistory[] {
  const getLastDay = ({ results }: GoalHistory): number =>
    toDayNumber(results[results.length - 1].lastDate);
  const recentGoals = [...goals]
    .sort((a, b) => getLastDay(b) - getLastDay(a))
    .slice(0, MAX_ROW_COUNT);
  return goals.filter((history) => recentGoals.includes(history));
}

export function GoalsMetCard({ goals }: { goals: GoalHistory[] }): ReactNode {
  const { colors } = useTheme();
  const tally = tallyGoals(goals);
  const percentage = getMetPercentage(tally);
  const judgedGoals = goals.filter(({ results }) => results.length > 0);
  const omittedCount = judgedGoals.length - MAX_ROW_COUNT;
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
      {selectRecentGoals(judgedGoals).map((history) => (
        <GoalResultsRow key={history.goal.id} {...history} />
      ))}
      {omittedCount > 0 && (
        <View style={[styles.row, { borderTopColor: colors.divider }]}>
          <Text variant="caption" color="textSecondary">
            {`The percentage also counts ${formatCount(omittedCount, 'more goal')}. Each is in the Goals tab.`}
          </Text>
        </View>
      )}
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
        {results.slice(-MAX_DOT_COUNT).map(({ isMet }, index) => (
          <CheckCircle key={index} isChecked={isMet} size={18} />
        ))}
        {judgedCount > MAX_DOT_COUNT && (
          <Text variant="label" color="textSecondary" style={styles.dotCaption}>
            {`Last ${MAX_DOT_COUNT}`}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderRadius: RADII.card },
  heading: { paddingVertical: SPACING.md },
  row: { paddingVertical: SPACING.md, borderTopWidth: 1 },
  titles: { columnGap: SPACING.sm },
  dotCaption: { paddingLeft: SPACING.xs },
});
