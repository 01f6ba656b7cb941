import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { Goal } from '@cricket/core/contracts/goal';
import { formatDecimal, toDisplayTarget } from '@cricket/core/goals/targets';
import { getUnitLabel } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import { describeGoalDates, describeTarget, formatResultLabel, type ResultText } from './goalText';
import { ResultStatus } from './ResultValue';
import { useAuthorship } from './useAuthorship';

interface GoalSummaryProps {
  goal: Goal;
  today: LocalDate;
  /** Names what `result` measures. */
  resultTitle: string;
  result: ResultText;
  /** The bar under the result. */
  children: ReactNode;
}

/** The top of a goal's page. It leads with the target until there is a result. */
export function GoalSummary({
  goal,
  today,
  resultTitle,
  result,
  children,
}: GoalSummaryProps): ReactNode {
  const { speedUnit } = useUser();
  const authorship = useAuthorship(goal);
  const hasResult = result.isOnTarget !== null;
  return (
    <Column gap={SPACING.lg} style={{ paddingTop: SPACING.md }}>
      <Column accessible aria-label={`${resultTitle}: ${formatResultLabel(result)}`}>
        <Text variant="overline" color="textSecondary">
          {hasResult ? resultTitle : 'Target'}
        </Text>
        <Row
          isWrapping
          align="baseline"
          justify="space-between"
          style={{ paddingBottom: SPACING.xs }}
        >
          {hasResult ? (
            <Numeral
              size="lead"
              value={result.value}
              unit={result.unit}
              color={result.isOnTarget ? 'accent' : 'textPrimary'}
            />
          ) : (
            <Numeral
              size="lead"
              color="secondary"
              value={formatDecimal(goal.parameter, toDisplayTarget(goal, speedUnit))}
              unit={getUnitLabel(goal.parameter, speedUnit)}
            />
          )}
          <ResultStatus result={result} isLarge />
        </Row>
        {children}
      </Column>
      <Column>
        <Text variant="rowTitle">{`${describeTarget(goal, speedUnit)} on average each ${goal.period}`}</Text>
        <Text variant="caption" color="textSecondary">
          {`${describeGoalDates(goal, today)} · ${authorship.description}`}
        </Text>
      </Column>
    </Column>
  );
}
