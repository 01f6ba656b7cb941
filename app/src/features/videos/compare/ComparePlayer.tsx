import { getAlignedRange } from '@cricket/core/clips/cutClips';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '../../../ui/theme';
import { DifferenceTable } from '../../shots/DifferenceTable';
import { Scrubber } from '../playback/Scrubber';
import { TransportControls } from '../playback/TransportControls';
import { usePlaybackController } from '../playback/usePlaybackController';
import { formatImpactOffset } from '../videoText';
import type { ComparedShots } from './comparedShots';
import { ComparePictures } from './ComparePictures';

/** Plays two shots on one timeline, whose time 0 is the impact of both. */
export function ComparePlayer({ shots }: { shots: ComparedShots }): ReactNode {
  const range = getAlignedRange(shots.map(({ clip, offsetMs }) => ({ ...clip, offsetMs })));
  const controller = usePlaybackController(() => ({
    timelines: [
      { ...range, tracks: shots.map(({ clip, offsetMs }) => ({ video: clip.video, offsetMs })) },
    ],
    timelineIndex: 0,
    timeMs: 0,
    isPlaying: false,
    endAction: 'loop',
  }));
  const [firstColumn, secondColumn] = shots.map(({ shot, shotNumber }) => ({
    title: `Shot ${shotNumber}`,
    params: shot.params,
  }));

  return (
    <>
      <ComparePictures controller={controller} shots={shots} />
      <ScrollView contentContainerStyle={styles.content}>
        <Scrubber
          controller={controller}
          range={range}
          impactTimesMs={[0]}
          curveSources={shots.map((shot) => ({ ...shot, offsetMs: 0 }))}
          formatTime={(timeMs) => formatImpactOffset(timeMs, 1)}
        />
        <TransportControls controller={controller} />
        <DifferenceTable shots={[firstColumn, secondColumn]} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, gap: SPACING.xs },
});
