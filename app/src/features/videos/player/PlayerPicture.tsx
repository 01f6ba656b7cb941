import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { formatClock } from '../../../ui/format';
import type { ClipShot } from '../clips';
import type { PlaybackController } from '../playback/PlaybackController';
import { PictureTag } from '../playback/PictureTag';
import { TrackView } from '../playback/TrackView';
import type { PlayableClip } from '../useSessionFootage';
import { formatImpactOffset } from '../videoText';

/** Leaves the controls in view under a portrait video. */
const MAX_HEIGHT_FRACTION = 0.5;
const INITIAL_ASPECT_RATIO = 4 / 3;

interface PlayerPictureProps {
  controller: PlaybackController;
  clip: PlayableClip;
  /** The shot from whose impact the time counts. Without one, it counts from the video's start. */
  clipShot: ClipShot | undefined;
}

export function PlayerPicture(props: PlayerPictureProps): ReactNode {
  const { controller, clip, clipShot } = props;
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  return (
    <View style={{ height: Math.min(width / aspectRatio, MAX_HEIGHT_FRACTION * height) }}>
      <TrackView
        key={clip.video.id}
        controller={controller}
        trackIndex={0}
        label={clipShot ? `Video of shot ${clipShot.shotNumber}` : 'Video of the session'}
        uri={clip.video.uri}
        renewUri={clip.video.renewUri}
        resizeMode="contain"
        isMuted={false}
        onAspectRatio={setAspectRatio}
      >
        <TimeTag {...props} />
      </TrackView>
    </View>
  );
}

function TimeTag({ controller, clip, clipShot }: PlayerPictureProps): ReactNode {
  const timeMs = useStore(controller.store, (state) => state.timeMs);
  if (!clipShot) return <PictureTag text={formatClock(timeMs)} />;
  const offsetMs = timeMs - clipShot.offsetMs;
  const halfFrameMs = 1000 / clip.video.fps / 2;
  if (Math.abs(offsetMs) <= halfFrameMs) return <PictureTag text="Impact" color="accent" />;
  return <PictureTag text={formatImpactOffset(offsetMs, 2)} />;
}
