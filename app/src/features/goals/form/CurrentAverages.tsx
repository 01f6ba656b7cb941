import type { SpeedUnit } from '@cricket/core/contracts/user';
import { CURRENT_AVERAGE_WEEK_COUNT } from '@cricket/core/goals/currentAverage';
import type { ParameterName } from '@cricket/core/swing/parameters';
import { formatValue, formatValueWithUnit, getUnitLabel } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FieldLabel } from '../../../ui/FieldLabel';
import { Numeral } from '../../../ui/Numeral';
import type { QueryState } from '../../../ui/QueryView';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { GUTTER, RADII, SPACING, useTheme } from '../../../ui/theme';
import { usePlayerNames } from '../../coaching/usePlayerNames';
import { useUser } from '../../profile/useUser';
import { formatOptionalValue } from '../../reports/reportText';
import type { Averages } from './useCurrentAverages';

const AVERAGE_LABEL = `${CURRENT_AVERAGE_WEEK_COUNT}-week average`;
const NO_SHOTS_TEXT = 'No recent shots';

export function describeAverage(
  parameter: ParameterName,
  average: number | null,
  speedUnit: SpeedUnit,
): string {
  if (average === null) return NO_SHOTS_TEXT;
  return `${AVERAGE_LABEL} ${formatValueWithUnit(parameter, average, speedUnit)}`;
}

interface AveragesProps {
  parameter: ParameterName;
  playerIds: string[];
  query: QueryState<Averages>;
}

/** One player's average, or the lowest and highest of several. */
export function AverageRange({ parameter, playerIds, query }: AveragesProps): ReactNode {
  const { speedUnit } = useUser();
  const averages = playerIds.flatMap((id) => query.data?.[id] ?? []);
  const extremes = averages.length > 0 ? [Math.min(...averages), Math.max(...averages)] : [];
  const range = [
    ...new Set(extremes.map((value) => formatValue(parameter, value, speedUnit))),
  ].join(' to ');
  const pendingText = query.error ? 'Couldn’t be loaded' : 'Loading…';
  return (
    <Column accessible gap={SPACING.xs}>
      <FieldLabel>{AVERAGE_LABEL}</FieldLabel>
      <Column justify="center" style={styles.range}>
        {range ? (
          <Numeral
            size="statistic"
            color="secondary"
            fitLength={10}
            value={range}
            unit={getUnitLabel(parameter, speedUnit)}
          />
        ) : (
          <Text color="textSecondary">{query.data ? NO_SHOTS_TEXT : pendingText}</Text>
        )}
      </Column>
    </Column>
  );
}

/** Each chosen player's average, highest first. Renders nothing for a single player. */
export function AverageStrip({ parameter, playerIds, query: { data } }: AveragesProps): ReactNode {
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  const playerNames = usePlayerNames();
  if (!data || playerIds.length < 2) return null;
  const players = playerIds
    .map((id) => ({ id, average: data[id] ?? null }))
    .sort((a, b) => (b.average ?? -Number.MAX_VALUE) - (a.average ?? -Number.MAX_VALUE));
  return (
    <FlatList
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
      data={players}
      renderItem={({ item: { id, average } }) => (
        <Column
          accessible
          aria-label={`${playerNames.get(id)}: ${describeAverage(parameter, average, speedUnit)}`}
          style={[styles.tile, { backgroundColor: colors.surface }]}
        >
          <Numeral size="table" value={formatOptionalValue(parameter, average, speedUnit)} />
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {playerNames.get(id)}
          </Text>
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  range: { minHeight: 52 },
  strip: { marginHorizontal: -GUTTER },
  stripContent: { paddingHorizontal: GUTTER, gap: 6 },
  tile: { maxWidth: 160, paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADII.thumbnail },
});
