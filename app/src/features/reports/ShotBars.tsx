import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { LABEL_HEIGHT, PeriodText } from './chart/ChartLabels';
import type { ChartLayout } from './chart/chartLayout';

const BAR_HEIGHT = { minimum: 2, maximum: 22 };
const MAX_BAR_WIDTH = 22;
const BAR_WIDTH_SHARE = 0.7;
/** In narrower periods, only the selected one shows its count. */
const MIN_LABELLED_PERIOD_WIDTH = 22;

interface ShotBarsProps {
  layout: ChartLayout;
  /** At least one must be positive. */
  shotCounts: number[];
  selectedIndex: number;
}

export function ShotBars({ layout, shotCounts, selectedIndex }: ShotBarsProps): ReactNode {
  const { colors } = useTheme();
  const width = Math.min(MAX_BAR_WIDTH, BAR_WIDTH_SHARE * layout.periodWidth);
  const heightPerShot = BAR_HEIGHT.maximum / Math.max(...shotCounts);
  const isEveryBarLabelled = layout.periodWidth >= MIN_LABELLED_PERIOD_WIDTH;
  return (
    <View style={styles.bars}>
      <Text variant="label" color="textSecondary" allowFontScaling={false}>
        Shots
      </Text>
      {shotCounts.map((shotCount, index) => {
        const isSelected = index === selectedIndex;
        const height = Math.max(BAR_HEIGHT.minimum, heightPerShot * shotCount);
        const left = layout.getX(index) - width / 2;
        const backgroundColor = isSelected ? colors.accent : colors.border;
        return (
          <Fragment key={index}>
            <View style={[styles.bar, { left, width, height, backgroundColor }]} />
            {(isSelected || isEveryBarLabelled) && (
              <PeriodText
                layout={layout}
                periodIndex={index}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                style={{ bottom: isEveryBarLabelled ? height : BAR_HEIGHT.maximum }}
              >
                {shotCount}
              </PeriodText>
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    height: BAR_HEIGHT.maximum + LABEL_HEIGHT,
    justifyContent: 'flex-end',
    marginTop: SPACING.sm,
  },
  bar: { position: 'absolute', bottom: 0, borderRadius: 3 },
});
