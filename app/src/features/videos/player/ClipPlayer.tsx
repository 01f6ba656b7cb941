import { findShotIndex } from '@cricket/core/clips/cutClips';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { formatClock } from '../../../ui/format';
import { StackHeader } from '../../../ui/Header';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { GUTTER, SPACING } from '../../../ui/theme';
import { getSessionTitle } from '../../sessions/sessionText';
import { ShareStatus } from '../../sharing/ShareStatus';
import { ShareVideoButton } from '../../sharing/ShareVideoButton';
import { ParameterGrid } from '../../shots/ParameterGrid';
import { Scrubber } from '../playback/Scrubber';
import { TransportControls } from '../playback/TransportControls';
import { usePlaybackController } from '../playback/usePlaybackController';
import { formatImpactOffset, NO_SHOTS_MESSAGE } from '../videoText';
import { PlayerPicture } from './PlayerPicture';
import { findAdjacentShot, getPlaybackOptions, getShotPosition, type Playlist } from './playlist';
import { ShotSwitcher } from './ShotSwitcher';

export function ClipPlayer({ playlist }: { playlist: Playlist }): ReactNode {
  const { session, clips, isFullRecording } = playlist;
  const isMotionReduced = useReducedMotion();
  const controller = usePlaybackController(() => getPlaybackOptions(playlist, isMotionReduced));
  const clipIndex = useStore(controller.store, (state) => state.timelineIndex);
  const clip = clips[clipIndex];
  const shotIndex = useStore(controller.store, ({ timeMs }) => findShotIndex(clip.shots, timeMs));
  const clipShot = clip.shots.at(shotIndex);

  function formatTime(timeMs: number): string {
    return !isFullRecording && clip.shots.length === 1
      ? formatImpactOffset(timeMs - clip.shots[0].offsetMs, 1)
      : formatClock(timeMs - clip.startMs);
  }

  function getShotOpener(step: 1 | -1): (() => void) | null {
    const location = findAdjacentShot(clips, { clipIndex, shotIndex }, step);
    if (!location) return null;
    return () =>
      controller.jumpTo(getShotPosition(clips, location, controller.store.getState().isPlaying));
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={isFullRecording ? 'Full recording' : `Clip ${clipIndex + 1} of ${clips.length}`}
          subtitle={getSessionTitle(session)}
        >
          <ShareVideoButton videoId={clip.video.id} label="Share with coach" />
        </StackHeader>
      }
    >
      <PlayerPicture
        controller={controller}
        clip={clip}
        clipShot={isFullRecording ? undefined : clipShot}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <Scrubber
          controller={controller}
          range={clip}
          impactTimesMs={clip.shots.map(({ offsetMs }) => offsetMs)}
          curveSources={clipShot && !isFullRecording ? [{ ...clipShot, session }] : []}
          formatTime={formatTime}
        />
        <TransportControls controller={controller} />
        <ShareStatus videoId={clip.video.id} />
        {clipShot ? (
          <>
            <ShotSwitcher
              session={session}
              clipShot={clipShot}
              onPrevious={getShotOpener(-1)}
              onNext={getShotOpener(1)}
            />
            <ParameterGrid params={clipShot.shot.params} battingHand={session.battingHand} />
          </>
        ) : (
          <ListRow
            icon={SearchX}
            title={NO_SHOTS_MESSAGE}
            subtitle="The sensor saw no swing during it."
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm, gap: SPACING.sm },
});
