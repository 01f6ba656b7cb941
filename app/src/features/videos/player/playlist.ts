import { getShotStartMs } from '@cricket/core/clips/cutClips';
import type { Session } from '@cricket/core/contracts/session';
import { locateShot, type ShotLocation } from '../clips';
import type { PlaybackOptions, PlaybackPosition } from '../playback/PlaybackController';
import type { PlayableClip, SessionFootage } from '../useSessionFootage';
import type { VideoRoutes } from '../videoRoutes';

export interface Playlist {
  session: Session;
  clips: PlayableClip[];
  /** The shot whose clip repeats. Null plays `clips` once, from the start. */
  openedShot: ShotLocation | null;
  isFullRecording: boolean;
}

/** Returns null when `footage` does not hold what is asked for. */
export function createPlaylist(
  { session, recordings, clips: autoCutClips }: SessionFootage,
  { shotId, videoId }: VideoRoutes['VideoPlayer'],
): Playlist | null {
  const clips = videoId ? recordings.filter(({ video }) => video.id === videoId) : autoCutClips;
  const openedShot = shotId ? locateShot(clips, shotId) : null;
  if (clips.length === 0 || (shotId && !openedShot)) return null;
  return { session, clips, openedShot, isFullRecording: videoId !== undefined };
}

/** A shot plays from its lead-in, and rests on its impact. */
export function getShotPosition(
  clips: PlayableClip[],
  { clipIndex, shotIndex }: ShotLocation,
  isPlaying: boolean,
): PlaybackPosition {
  const { shots } = clips[clipIndex];
  return {
    timelineIndex: clipIndex,
    timeMs: isPlaying ? getShotStartMs(shots, shotIndex) : shots[shotIndex].offsetMs,
  };
}

export function getPlaybackOptions(
  { clips, openedShot }: Playlist,
  isMotionReduced: boolean,
): PlaybackOptions {
  const timelines = clips.map(({ video, startMs, endMs }) => ({
    startMs,
    endMs,
    tracks: [{ video, offsetMs: 0 }],
  }));
  const isPlaying = !isMotionReduced;
  return openedShot
    ? { timelines, isPlaying, endAction: 'loop', ...getShotPosition(clips, openedShot, isPlaying) }
    : { timelines, isPlaying, endAction: 'advance', timelineIndex: 0, timeMs: clips[0].startMs };
}

/** Returns the shot that is `step` positions after `location`, across clips. */
export function findAdjacentShot(
  clips: PlayableClip[],
  location: ShotLocation,
  step: 1 | -1,
): ShotLocation | null {
  const shots = clips.flatMap((clip) => clip.shots);
  const index = shots.indexOf(clips[location.clipIndex].shots[location.shotIndex]) + step;
  return index in shots ? locateShot(clips, shots[index].shot.id) : null;
}
