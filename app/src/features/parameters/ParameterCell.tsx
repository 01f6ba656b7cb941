import { PARAMETERS, type ParameterName } from '@cricket/core/swing/parameters';
import { formatValue, formatValueWithUnit, getUnitLabel } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Numeral } from '../../ui/Numeral';
import { Row } from '../../ui/Stack';
import { FONTS, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useUser } from '../profile/useUser';
import { describeVerdict, VerdictMark } from './VerdictMark';

/** In a narrower window, six full-size numerals in one band run into each other. */
const MIN_FULL_SIZE_WIDTH = 380;

interface ParameterCellProps {
  name: ParameterName;
  shortLabel: string;
  value: number;
  comparison?: { prefix: string; value: number };
  /** Undefined for a parameter without a target. */
  isOnTarget?: boolean;
  onPress: () => void;
}

export function ParameterCell({
  name,
  shortLabel,
  value,
  comparison,
  isOnTarget,
  onPress,
}: ParameterCellProps): ReactNode {
  const { speedUnit } = useUser();
  const isNarrow = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
  const hasTarget = isOnTarget !== undefined;
  const labelParts = [
    `${PARAMETERS[name].label}: ${formatValueWithUnit(name, value, speedUnit)}`,
    hasTarget && describeVerdict(isOnTarget),
    comparison && `${comparison.prefix} ${formatValueWithUnit(name, comparison.value, speedUnit)}`,
  ];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint="Explains this number"
      onPress={onPress}
      style={styles.cell}
    >
      <Numeral
        size={isNarrow ? 'table' : 'parameter'}
        fitLength={4}
        value={formatValue(name, value, speedUnit)}
        unit={getUnitLabel(name, speedUnit)}
      />
      <Row gap={3} style={styles.label}>
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {shortLabel}
        </Text>
        {hasTarget && <VerdictMark isOnTarget={isOnTarget} />}
      </Row>
      {comparison && (
        <Text color="comparison" numberOfLines={1} style={styles.comparison}>
          {comparison.prefix} {formatValue(name, comparison.value, speedUnit)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingRight: SPACING.sm },
  // The mark may enter the cell's padding, so that a goal rarely widens a band.
  label: { marginRight: -5 },
  comparison: { fontFamily: FONTS.condensedSemiBold, fontSize: 15, lineHeight: 18 },
});
