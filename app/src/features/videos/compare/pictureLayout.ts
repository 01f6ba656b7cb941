import { Platform } from 'react-native';
import type { PlayerViewProps } from '../../../services/VideoPlayer';

/** A wider video is cropped to its middle, where the batter stands. */
const CROPPED_ASPECT_RATIO = 0.86;
const MAX_HEIGHT_FRACTION = 0.42;

interface PictureLayout {
  isStacked: boolean;
  pictureHeight: number;
  resizeMode: PlayerViewProps['resizeMode'];
}

/**
 * Android does not clip a video's surface, so a cropped video would cover the one beside it. There
 * both are shown whole, and landscape videos are stacked to keep them large.
 */
export function getPictureLayout(
  videoAspectRatio: number,
  { width, height }: { width: number; height: number },
): PictureLayout {
  const canCrop = Platform.OS !== 'android';
  const aspectRatio = canCrop ? Math.min(videoAspectRatio, CROPPED_ASPECT_RATIO) : videoAspectRatio;
  const isStacked = aspectRatio > 1;
  const maxHeight = MAX_HEIGHT_FRACTION * height;
  return {
    isStacked,
    pictureHeight: isStacked
      ? Math.min(width / aspectRatio, maxHeight / 2)
      : Math.min(width / 2 / aspectRatio, maxHeight),
    resizeMode: canCrop ? 'cover' : 'contain',
  };
}
