import type { SessionSummary } from '@cricket/core/contracts/summary';
import { PARAMETER_NAMES, PARAMETERS, type ParameterName } from '@cricket/core/swing/parameters';
import { getUnitLabel } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING, useTheme } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import { formatAverage, formatBest } from './sessionText';

export function AveragesTable({ summary }: { summary: SessionSummary }): ReactNode {
  return (
    <Column>
      <Row aria-hidden style={styles.heading}>
        <Text variant="overline" color="textSecondary" style={styles.nameColumn}>
          Parameter
        </Text>
        <Text variant="overline" color="textSecondary">
          Average
        </Text>
        <Text variant="overline" color="textSecondary" align="right" style={styles.bestColumn}>
          Best
        </Text>
      </Row>
      {PARAMETER_NAMES.map((name) => (
        <ParameterRow key={name} name={name} summary={summary} />
      ))}
    </Column>
  );
}

function ParameterRow({
  name,
  summary,
}: {
  name: ParameterName;
  summary: SessionSummary;
}): ReactNode {
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  const { label, bestKind } = PARAMETERS[name];
  const unit = getUnitLabel(name, speedUnit);
  const average = formatAverage(summary, name, speedUnit);
  const best = formatBest(summary, name, speedUnit);
  return (
    <Row
      accessible
      aria-label={`${label}: average ${average}, ${bestKind} ${best} ${unit}`.trim()}
      style={[styles.row, { borderTopColor: colors.divider }]}
    >
      <Text style={styles.nameColumn}>
        {label}{' '}
        <Text variant="label" color="textSecondary">
          {unit}
        </Text>
      </Text>
      <Numeral size="parameter" value={average} />
      <Column align="flex-end" style={styles.bestColumn}>
        <Numeral size="parameter" color="accent" value={best} />
        {bestKind !== 'highest' && (
          <Text variant="label" color="textSecondary">
            {bestKind}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.sm },
  row: { minHeight: MIN_TARGET_SIZE, borderTopWidth: 1 },
  nameColumn: { flex: 1 },
  bestColumn: { minWidth: 76 },
});
