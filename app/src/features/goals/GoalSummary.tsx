import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { Goal } from '@cricket/core/contracts/goal';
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

/** The top of a goal's page. */
export function GoalSummary({
  goal,
  today,
  resultTitle,
  result,
  children,
}: GoalSummaryProps): ReactNode {
  const { speedUnit } = useUser();
  const authorship = useAuthorship(goal);
  return (
    <Column gap={SPACING.lg} style={{ paddingTop: SPACING.md }}>
      <Column accessible aria-label={`${resultTitle}: ${formatResultLabel(result)}`}>
        <Text variant="overline" color="textSecondary">
          {resultTitle}
        </Text>
        <Row
          isWrapping
          align="baseline"
          justify="space-between"
          style={{ paddingBottom: SPACING.xs }}
        >
          <Numeral
            size="lead"
            value={result.value}
            unit={result.unit}
            color={result.isOnTarget ? 'accent' : 'textPrimary'}
          />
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
