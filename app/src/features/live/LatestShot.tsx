import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { useGoalVerdicts } from '../goals/useGoalVerdicts';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { ParameterGrid } from '../shots/ParameterGrid';
import { Scoreboard } from './Scoreboard';
import { getMinScoreboardHeight, selectScoreboardLayout } from './scoreboardLayout';

/**
 * A batter cannot scroll from the crease, so the scoreboard takes only the height that the 11 values
 * leave. `shots` must not be empty.
 */
export function LatestShot({ session, shots }: SessionWithShots): ReactNode {
  const [size, onLayout] = useLayoutSize();
  const layout = selectScoreboardLayout(size?.height ?? Infinity);
  const minHeight = getMinScoreboardHeight(useHasLargeText());
  const shot = shots[shots.length - 1];
  const verdicts = useGoalVerdicts(session, shot);
  return (
    <View style={styles.latestShot}>
      <View onLayout={onLayout} style={{ flexGrow: 1, minHeight }}>
        <Scoreboard session={session} shots={shots} layout={layout} />
      </View>
      <ParameterGrid params={shot.params} battingHand={session.battingHand} verdicts={verdicts} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The grid's cells and the footer have padding of their own.
  latestShot: { flexGrow: 1, marginBottom: -SPACING.sm },
});
