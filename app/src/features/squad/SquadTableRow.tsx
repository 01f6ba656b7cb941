import type { SpeedUnit } from '@cricket/core/contracts/user';
import type { ParameterName } from '@cricket/core/swing/parameters';
import { formatValueWithUnit } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, NO_VALUE } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useUser } from '../profile/useUser';
import type { SeriesStyle } from '../reports/chart/seriesStyles';
import { formatChange, formatOptionalValue } from '../reports/reportText';
import { getTrendColor, TREND_ICONS, TREND_LABELS } from '../reports/trendStyle';
import { SeriesSwatch } from './SeriesSwatch';
import type { SquadEntry } from './squadEntries';
import { columnStyles, MAX_COLUMN_FONT_SCALE } from './SquadTableHeader';

const CELL_PROPS = { size: 'table', maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE } as const;

function describeEntry(entry: SquadEntry, parameter: ParameterName, speedUnit: SpeedUnit): string {
  const { name, average, change, trend, metPercentage } = entry;
  return [
    name,
    average === null ? 'no shots' : `average ${formatValueWithUnit(parameter, average, speedUnit)}`,
    change !== null && `change ${formatChange(parameter, change, speedUnit)}`,
    change !== null && TREND_LABELS[trend].toLowerCase(),
    metPercentage !== null && `${metPercentage}% of goals met`,
  ]
    .filter(Boolean)
    .join(', ');
}

interface SquadTableRowProps {
  entry: SquadEntry;
  parameter: ParameterName;
  /** Undefined while the player is not on the chart. */
  seriesStyle: SeriesStyle | undefined;
  isChartFull: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

export function SquadTableRow(props: SquadTableRowProps): ReactNode {
  const { entry, parameter, onOpen } = props;
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  const trendColor = getTrendColor(parameter, entry.trend);
  const trendIcon = TREND_ICONS[entry.trend];
  return (
    <Row style={[styles.row, { borderTopColor: colors.divider }]}>
      <ChartCheckbox {...props} />
      <Touchable
        label={describeEntry(entry, parameter, speedUnit)}
        onPress={onOpen}
        style={styles.cells}
      >
        <View style={columnStyles.name}>
          <Text
            variant="bodyStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          >
            {entry.name}
          </Text>
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
            {formatCount(entry.shotCount, 'shot')}
          </Text>
        </View>
        <View style={columnStyles.average}>
          <Numeral
            {...CELL_PROPS}
            value={formatOptionalValue(parameter, entry.average, speedUnit)}
          />
        </View>
        <View style={columnStyles.change}>
          <Row gap={SPACING.xs}>
            {trendIcon && <Icon source={trendIcon} size={16} color={trendColor} />}
            <Numeral
              {...CELL_PROPS}
              color={trendColor}
              value={formatChange(parameter, entry.change, speedUnit)}
            />
          </Row>
        </View>
        <View style={columnStyles.metPercentage}>
          <Numeral
            {...CELL_PROPS}
            value={entry.metPercentage === null ? NO_VALUE : `${entry.metPercentage}%`}
          />
        </View>
      </Touchable>
    </Row>
  );
}

function ChartCheckbox({
  entry,
  seriesStyle,
  isChartFull,
  onToggle,
}: SquadTableRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      label={`Chart ${entry.name}`}
      aria-checked={Boolean(seriesStyle)}
      disabled={isChartFull && !seriesStyle}
      onPress={onToggle}
      style={styles.checkbox}
    >
      <Column
        align="center"
        justify="center"
        style={[styles.box, { borderColor: colors[seriesStyle?.color ?? 'border'] }]}
      >
        {seriesStyle && <SeriesSwatch style={seriesStyle} />}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  checkbox: { alignItems: 'center', marginLeft: -10 },
  box: { width: 26, height: 26, borderWidth: 1.5, borderRadius: RADII.badge },
});
