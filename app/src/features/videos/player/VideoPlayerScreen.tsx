import type { ReactNode } from 'react';
import { FallbackScreen } from '../../../navigation/FallbackScreen';
import type { ScreenProps } from '../../../navigation/routes';
import { NotUploadedScreen } from '../../sharing/viewing/NotUploadedScreen';
import { useSessionFootage } from '../useSessionFootage';
import { ClipPlayer } from './ClipPlayer';
import { createPlaylist } from './playlist';

export function VideoPlayerScreen({ route }: ScreenProps<'VideoPlayer'>): ReactNode {
  const query = useSessionFootage(route.params);
  const playlist = query.data && createPlaylist(query.data, route.params);
  if (query.data && !playlist && route.params.playerId) return <NotUploadedScreen />;
  if (!playlist) return <FallbackScreen title="Video" query={query} />;

  // A shot that arrives late or is deleted changes the clips, and the player then starts again.
  const rangesKey = playlist.clips.map(({ startMs, endMs }) => `${startMs}-${endMs}`).join();
  return <ClipPlayer key={rangesKey} playlist={playlist} />;
}
