import { describeChase, getChaseState } from '@cricket/core/chase/chaseState';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import type { SessionWithShots } from '../sessions/useSessionWithShots';

/** "18 needed from 9" above a progress bar. Renders nothing for a session without a chase. */
export function ChaseStatus({ session: { chase }, shots }: SessionWithShots): ReactNode {
  const { colors } = useTheme();
  if (!chase) return null;
  const state = getChaseState(chase, shots);
  const progressPercent = Math.min(100, (100 * state.runs) / chase.targetRuns);
  return (
    <Column accessible gap={SPACING.xs} style={styles.status}>
      <Row isWrapping align="baseline" justify="space-between">
        <Text
          variant="headline"
          color={state.outcome === 'won' ? 'accent' : 'textPrimary'}
          maxFontSizeMultiplier={1.25}
        >
          {describeChase(state)}
        </Text>
        <Text variant="captionStrong" color="textSecondary">
          {state.outcome === 'inProgress'
            ? `${formatCount(state.wicketsLeft, 'wicket')} left`
            : `Target ${chase.targetRuns}`}
        </Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
        <View
          style={[styles.bar, { width: `${progressPercent}%`, backgroundColor: colors.accent }]}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: SPACING.md },
  bar: { height: 6, borderRadius: RADII.full },
});
