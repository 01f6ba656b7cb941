import type { JudgedGoal } from '@cricket/core/contracts/goal';
import { isOnTarget } from '@cricket/core/goals/goalProgress';
import { clamp } from '@cricket/core/math/scalar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../ui/ProgressBar';
import { useTheme } from '../../ui/theme';

const TARGET_FRACTION = 0.86;
const MIN_FRACTION = 0.03;
/** The least range of values between the start of the bar and the mark, for a target near zero. */
const MIN_SPAN = 10;

function getFilledFraction(target: number, average: number): number {
  const span = Math.max(Math.abs(target), MIN_SPAN);
  return clamp(TARGET_FRACTION * (1 + (average - target) / span), MIN_FRACTION, 1);
}

/** The latest period's average against a mark at the target. */
export function GoalBar({ judged }: { judged: JudgedGoal }): ReactNode {
  const { colors } = useTheme();
  const period = judged.periods.at(-1);
  return (
    <View aria-hidden style={styles.container}>
      <ProgressBar
        fraction={period ? getFilledFraction(judged.goal.target, period.average) : 0}
        color={isOnTarget(judged) ? 'accent' : 'secondary'}
      />
      <View style={[styles.markGap, { backgroundColor: colors.background }]}>
        <View style={[styles.mark, { backgroundColor: colors.textPrimary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  markGap: {
    position: 'absolute',
    left: `${100 * TARGET_FRACTION}%`,
    marginLeft: -3,
    paddingHorizontal: 2,
  },
  mark: { width: 2, height: 16, borderRadius: 1 },
});
