import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { Goal, PeriodResult } from '@cricket/core/contracts/goal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStackNavigation } from '../../navigation/routes';
import { formatCount } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { useUser } from '../profile/useUser';
import { describePeriodResult, formatPeriod, formatResultLabel } from './goalText';
import { ResultValue } from './ResultValue';

interface PeriodRowProps {
  goal: Goal;
  period: PeriodResult;
  today: LocalDate;
}

/** The row of a session opens its summary. */
export function PeriodRow({ goal, period, today }: PeriodRowProps): ReactNode {
  const navigation = useStackNavigation();
  const user = useUser();
  const { sessionId, shotCount, verdict } = period;
  const result = describePeriodResult(goal, period, user.speedUnit);
  const title = formatPeriod(goal, period, today);
  const subtitle = `${formatCount(shotCount, 'shot')}${verdict === null ? ' so far' : ''}`;
  const label = `${title}, ${subtitle}, ${formatResultLabel(result)}`;
  const rowProps = { title, subtitle, trailing: <ResultValue result={result} size="parameter" /> };

  if (sessionId === null)
    return (
      <View accessible aria-label={label}>
        <ListRow {...rowProps} />
      </View>
    );

  const playerId = goal.playerId === user.id ? undefined : goal.playerId;
  return (
    <ListRow
      {...rowProps}
      label={label}
      onPress={() => navigation.navigate('SessionSummary', { sessionId, playerId })}
    />
  );
}
