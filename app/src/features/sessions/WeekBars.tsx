import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MAX_BAR_HEIGHT = 62;
const MIN_BAR_HEIGHT = 3;

interface WeekBarsProps {
  /** Monday to Sunday. */
  shotCounts: number[];
  todayIndex: number;
}

export function WeekBars({ shotCounts, todayIndex }: WeekBarsProps): ReactNode {
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...shotCounts);
  const description = DAY_NAMES.map((day, index) => `${day} ${shotCounts[index]}`).join(', ');
  return (
    <Row
      role="img"
      accessible
      aria-label={`Shots by day: ${description}`}
      align="flex-end"
      style={styles.chart}
    >
      {shotCounts.map((shotCount, index) => {
        const isToday = index === todayIndex;
        const barColor = isToday ? colors.accent : colors.border;
        return (
          <Column key={DAY_NAMES[index]} align="center" gap={3} style={styles.day}>
            {shotCount > 0 && (
              <Text
                variant="overline"
                color={isToday ? 'accent' : 'textSecondary'}
                allowFontScaling={false}
                style={styles.count}
              >
                {shotCount}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * shotCount) / maxCount),
                  backgroundColor: shotCount > 0 ? barColor : colors.divider,
                },
              ]}
            />
            <Text
              variant="labelStrong"
              color={isToday ? 'textPrimary' : 'textSecondary'}
              allowFontScaling={false}
            >
              {DAY_NAMES[index][0]}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { width: 24, flexShrink: 1 },
  chart: { flexShrink: 1 },
  count: { letterSpacing: 0 },
  bar: { width: 15, borderRadius: 4 },
});
