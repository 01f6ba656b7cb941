import { useQuery } from '@tanstack/react-query';
import VideoIcon from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Video } from '../../../database/videoTables';
import { useServices } from '../../../services/Services';
import { Icon } from '../../../ui/Icon';
import { OVERLAY_COLORS, OverlayTheme } from '../OverlayTheme';

interface ThumbnailProps {
  video: Video;
  timeMs: number;
  style: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** A still frame. Shows an icon until the frame is decoded, or if it cannot be. */
export function Thumbnail({ video, timeMs, style, children }: ThumbnailProps): ReactNode {
  const { files } = useServices().video;
  const { data: uri } = useQuery({
    queryKey: ['thumbnail', video.localPath, timeMs],
    queryFn: ({ signal }) => files.getThumbnailUri(video.localPath, timeMs, signal),
    staleTime: Infinity,
  });
  return (
    <View style={[styles.frame, style]}>
      <OverlayTheme>
        {uri ? (
          <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon source={VideoIcon} color="border" />
        )}
        {children}
      </OverlayTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: OVERLAY_COLORS.surfaceRaised,
  },
});
