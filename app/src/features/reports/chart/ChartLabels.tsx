import { clamp } from '@cricket/core/math/scalar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { AXIS_WIDTH, type ChartLayout } from './chartLayout';

export const LABEL_HEIGHT = 16;
const LABEL_WIDTH = 44;
const MIN_LABEL_SPACING = 48;

interface PeriodTextProps extends TextProps {
  layout: ChartLayout;
  periodIndex: number;
  width?: number;
}

/** A line of text that is centred on a period, as far as the chart's width allows. */
export function PeriodText({
  layout,
  periodIndex,
  width = LABEL_WIDTH,
  style,
  ...props
}: PeriodTextProps): ReactNode {
  const left = clamp(layout.getX(periodIndex) - width / 2, 0, layout.width - width + SPACING.sm);
  return (
    <Text
      variant="label"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.periodText, { left, width }, style]}
      {...props}
    />
  );
}

export function ValueLabels({ layout }: { layout: ChartLayout }): ReactNode {
  return layout.ticks.map((tick) => (
    <Text
      key={tick}
      variant="label"
      color="textSecondary"
      allowFontScaling={false}
      style={[styles.valueLabel, { top: layout.getY(tick) - LABEL_HEIGHT / 2 }]}
    >
      {String(tick).replace('-', '−')}
    </Text>
  ));
}

interface PeriodLabelsProps {
  layout: ChartLayout;
  labels: string[];
  selectedIndex: number;
}

/** Labels as many periods as fit, counting back from the last. */
export function PeriodLabels({ layout, labels, selectedIndex }: PeriodLabelsProps): ReactNode {
  const stride = Math.ceil(MIN_LABEL_SPACING / layout.periodWidth);
  return (
    <View style={styles.periodLabels}>
      {labels.map(
        (label, index) =>
          (labels.length - 1 - index) % stride === 0 && (
            <PeriodText
              key={index}
              layout={layout}
              periodIndex={index}
              variant={index === selectedIndex ? 'labelStrong' : 'label'}
              color={index === selectedIndex ? 'textPrimary' : 'textSecondary'}
            >
              {label}
            </PeriodText>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  periodText: { position: 'absolute' },
  valueLabel: { position: 'absolute', width: AXIS_WIDTH },
  periodLabels: { height: LABEL_HEIGHT },
});
