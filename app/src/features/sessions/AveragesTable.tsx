import type { Session } from '@cricket/core/contracts/session';
import type { SessionSummary } from '@cricket/core/contracts/summary';
import { getAverage } from '@cricket/core/sessions/statistics';
import { PARAMETER_NAMES, PARAMETERS, type ParameterName } from '@cricket/core/swing/parameters';
import { getUnitLabel } from '@cricket/core/swing/units';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ParameterSheet } from '../parameters/ParameterSheet';
import { useUser } from '../profile/useUser';
import { formatAverage, formatBest } from './sessionText';

/** Keeps every cell within its column, so that the columns stay aligned with large text. */
const CELL_PROPS = { maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

export function AveragesTable({
  summary,
  battingHand,
}: Pick<Session, 'summary' | 'battingHand'>): ReactNode {
  const [explainedName, setExplainedName] = useState<ParameterName | null>(null);
  const explainedAverage = explainedName && getAverage(summary, explainedName);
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
        <ParameterRow
          key={name}
          name={name}
          summary={summary}
          onPress={() => setExplainedName(name)}
        />
      ))}
      {explainedName && explainedAverage !== null && (
        <ParameterSheet
          name={explainedName}
          value={explainedAverage}
          valueLabel="Average"
          battingHand={battingHand}
          onClose={() => setExplainedName(null)}
        />
      )}
    </Column>
  );
}

function ParameterRow({
  name,
  summary,
  onPress,
}: {
  name: ParameterName;
  summary: SessionSummary;
  onPress: () => void;
}): ReactNode {
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  const { label, bestKind } = PARAMETERS[name];
  const unit = getUnitLabel(name, speedUnit);
  const average = formatAverage(summary, name, speedUnit);
  const best = formatBest(summary, name, speedUnit);
  return (
    <Touchable
      accessibilityHint="Explains this number"
      disabled={summary.shotCount === 0}
      onPress={onPress}
      label={`${label}: average ${average}, ${bestKind} ${best} ${unit}`.trim()}
      style={[styles.row, { borderTopColor: colors.divider }]}
    >
      <Text style={styles.nameColumn}>
        {label}{' '}
        <Text variant="label" color="textSecondary">
          {bestKind === 'highest' ? unit : `${unit}\nBest is ${bestKind}`}
        </Text>
      </Text>
      <Numeral size="parameter" value={average} {...CELL_PROPS} />
      <Numeral
        size="parameter"
        color="accent"
        align="right"
        value={best}
        style={styles.bestColumn}
        {...CELL_PROPS}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
  },
  nameColumn: { flex: 1 },
  bestColumn: { minWidth: 76 },
});
