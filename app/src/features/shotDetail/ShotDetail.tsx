import type { ShotMotion } from '@cricket/core/contracts/shot';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { GUTTER, SPACING } from '../../ui/theme';
import { useGoalVerdicts } from '../goals/useGoalVerdicts';
import { DifferenceTable } from '../shots/DifferenceTable';
import { ParameterGrid } from '../shots/ParameterGrid';
import { SwingControls } from '../swing/SwingControls';
import { useOrbit } from '../swing/useOrbit';
import { usePlayback } from '../swing/usePlayback';
import { useScene } from '../swing/useScene';
import { CompareShotRow } from './CompareShotRow';
import { OtherFields } from './OtherFields';
import { ShotHeader } from './ShotHeader';
import { ShotScene } from './ShotScene';
import { ShotToolbar } from './ShotToolbar';
import { TimingRow } from './TimingRow';
import { useComparison, type ComparisonSource } from './useComparison';
import { useSceneLayout } from './useSceneLayout';

/** Beyond this scroll offset, the toolbar's button scrolls to the top. */
const SCROLLED_OFFSET = 48;

interface ShotDetailProps extends ComparisonSource {
  motion: ShotMotion;
  shotIndex: number;
  onSelectShot: (shotId: string) => void;
  /** Actions, shown last. */
  children?: ReactNode;
}

export function ShotDetail(props: ShotDetailProps): ReactNode {
  const { session, shots, shot, motion, shotIndex, personalBest, onSelectShot, children } = props;
  const scene = useScene({ ...session, motion, hasContact: shot.hasContact });
  const playback = usePlayback(scene);
  const orbitControl = useOrbit(scene);
  const { comparison, compareWith, comparisonQuery } = useComparison(props);
  const verdicts = useGoalVerdicts(session, shot);
  const { sceneSize, gridOffset, onScrollViewLayout } = useSceneLayout(Boolean(comparison));
  const scrollViewRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const isMotionReduced = useReducedMotion();

  function scrollToOffset(y: number): void {
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function showComparison(shotId: string): void {
    compareWith(shotId);
    // Waits for the list to close, which returns the focus to its row.
    requestAnimationFrame(() => scrollToOffset(0));
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ShotHeader
          session={session}
          shot={shot}
          shotNumber={shotIndex + 1}
          bestShotId={personalBest?.shot.id}
          comparison={comparison}
          compareWith={compareWith}
        />
      }
    >
      {comparisonQuery.error && (
        <View style={styles.banner}>
          <Banner
            icon={CloudOff}
            title="Couldn’t load the other shot"
            action={{ title: 'Retry', onPress: comparisonQuery.refetch }}
          />
        </View>
      )}
      <ScrollView
        ref={scrollViewRef}
        onLayout={onScrollViewLayout}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
      >
        <ShotScene
          {...sceneSize}
          scene={scene}
          params={shot.params}
          comparison={comparison}
          orbitControl={orbitControl}
          timeMs={playback.timeMs}
        />
        <View style={styles.content}>
          <SwingControls
            scene={scene}
            maxBatSpeed={shot.params.maxBatSpeed}
            comparison={
              comparison && { scene: comparison.scene, maxBatSpeed: comparison.params.maxBatSpeed }
            }
            orbitControl={orbitControl}
            playback={playback}
          />
          <ParameterGrid
            params={shot.params}
            battingHand={session.battingHand}
            comparison={comparison}
            verdicts={verdicts}
          />
          <Text variant="caption" color="textSecondary" style={styles.note}>
            Only the bat is measured. The batter and ball illustrate it.
          </Text>
          {comparison && (
            <DifferenceTable
              shots={[{ title: `Shot ${shotIndex + 1}`, params: shot.params }, comparison]}
            />
          )}
          <TimingRow shot={shot} />
          <CompareShotRow
            session={session}
            shots={shots}
            currentShotId={shot.id}
            onSelectShot={showComparison}
          />
          {session.scoringOn && <OtherFields session={session} shot={shot} />}
          {children}
        </View>
      </ScrollView>
      <ShotToolbar
        isScrolled={isScrolled}
        onToggleScroll={() => scrollToOffset(isScrolled ? 0 : gridOffset)}
        shots={shots}
        shotIndex={shotIndex}
        onSelectShot={onSelectShot}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  note: { paddingVertical: SPACING.sm },
});
