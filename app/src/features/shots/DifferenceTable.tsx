import type { SpeedUnit } from '@cricket/core/contracts/user';
import {
  PARAMETER_NAMES,
  PARAMETERS,
  type ParameterName,
  type ShotParameters,
} from '@cricket/core/swing/parameters';
import {
  formatValue,
  getUnitLabel,
  toDisplayValue,
  toStoredValue,
} from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Numeral } from '../../ui/Numeral';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, useTheme, type ColorName } from '../../ui/theme';
import { useUser } from '../profile/useUser';

/** The colours of the first and the second shot. */
export const COMPARE_COLORS = ['accent', 'comparison'] as const;

const COLUMN_WIDTH = 62;
const MAX_COLUMN_FONT_SCALE = 1.2;

interface ShotColumn {
  title: string;
  params: ShotParameters;
}

type Shots = [first: ShotColumn, second: ShotColumn];

/** Subtracts the values as displayed, so that each row adds up. */
function getDifference(name: ParameterName, shots: Shots, speedUnit: SpeedUnit): number {
  const [first, second] = shots.map(({ params }) =>
    Math.round(toDisplayValue(name, params[name], speedUnit)),
  );
  return toStoredValue(name, first - second, speedUnit);
}

/** More speed or power takes the colour of the shot that has it. Other differences are neutral. */
function getDifferenceColor(name: ParameterName, difference: number): ColorName {
  const isMoreBetter = ['speed', 'index'].includes(PARAMETERS[name].quantity);
  if (!isMoreBetter || difference === 0) return 'textSecondary';
  return COMPARE_COLORS[difference > 0 ? 0 : 1];
}

export function DifferenceTable({ shots }: { shots: Shots }): ReactNode {
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  const { fontScale } = useWindowDimensions();
  const columnProps = {
    align: 'right',
    maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE,
    style: { width: COLUMN_WIDTH * Math.min(fontScale, MAX_COLUMN_FONT_SCALE), flexShrink: 0 },
  } as const;

  function renderRow(name: ParameterName): ReactNode {
    const { label } = PARAMETERS[name];
    const unit = getUnitLabel(name, speedUnit);
    const [first, second] = shots.map(({ params }) => formatValue(name, params[name], speedUnit));
    const difference = getDifference(name, shots, speedUnit);
    const differenceText = `${difference > 0 ? '+' : ''}${formatValue(name, difference, speedUnit)}`;
    return (
      <Row
        key={name}
        role="listitem"
        accessible
        aria-label={`${label}: ${first} against ${second}, difference ${differenceText} ${unit}`.trim()}
        style={[styles.row, { borderTopColor: colors.divider }]}
      >
        <Text maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} style={styles.label}>
          {label}{' '}
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
            {unit}
          </Text>
        </Text>
        <Numeral size="table" value={first} {...columnProps} />
        <Numeral size="table" value={second} color="comparison" {...columnProps} />
        <Numeral
          size="table"
          value={differenceText}
          color={getDifferenceColor(name, difference)}
          {...columnProps}
        />
      </Row>
    );
  }

  return (
    <View>
      <Row style={styles.header}>
        <Text
          variant="overline"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          style={styles.label}
        >
          Parameter
        </Text>
        {shots.map(({ title }, index) => (
          <Text key={index} variant="overline" color={COMPARE_COLORS[index]} {...columnProps}>
            {title}
          </Text>
        ))}
        <Text variant="overline" color="textSecondary" {...columnProps}>
          Diff
        </Text>
      </Row>
      <View role="list" aria-label="Differences">
        {PARAMETER_NAMES.map(renderRow)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: 6 },
  row: { minHeight: 29, borderTopWidth: 1 },
  label: { flex: 1 },
});
